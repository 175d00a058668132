import { randomBytes } from 'node:crypto'
import { appendFileSync, readFileSync } from 'node:fs'
import path from 'node:path'

import { getRuntimeDirectory } from '../runtime-directory'

function getProjectLogPath(): string {
	return path.join(getRuntimeDirectory(), 'test-projects.txt')
}

/** The emulator cannot list its projects, so each id is logged for `checkIndexCoverage`. */
export function createTestProjectId(): string {
	const projectId = `demo-test-${randomBytes(6).toString('hex')}`
	appendFileSync(getProjectLogPath(), `${projectId}\n`)
	return projectId
}

export function listTestProjectIds(): string[] {
	// The `a+` flag creates the file when no test has run.
	return readFileSync(getProjectLogPath(), { encoding: 'utf8', flag: 'a+' })
		.split('\n')
		.slice(0, -1)
}
