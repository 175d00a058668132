import { setMaxListeners } from 'node:events'
import { format } from 'node:util'

import { countCleanups, runCleanups } from '../cleanup'

// Node warns at 11 listeners, and each service of a session listens to its AbortSignal.
setMaxListeners(100)

// Jest sets 100. React captures a stack for each element, and Firestore for each request.
Error.stackTraceLimit = 10

const unexpectedLogs: string[] = []
let suiteCleanupCount = 0

function recordUnexpectedLog(...values: unknown[]) {
	unexpectedLogs.push(format(...values))
}

beforeEach(() => {
	// What `beforeAll` created lives until the end of the file.
	suiteCleanupCount = countCleanups()
	// Assigning also discards the spy of a previous test that expected a log.
	console.error = recordUnexpectedLog
	console.warn = recordUnexpectedLog
})

afterEach(async () => {
	jest.useRealTimers()
	await runCleanups(suiteCleanupCount)
	const logs = unexpectedLogs.splice(0)
	if (logs.length > 0) throw new Error(`Unexpected console output:\n${logs.join('\n')}`)
})

afterAll(() => runCleanups())
