import { appendFile, readFile } from 'node:fs/promises'
import path from 'node:path'

import type { PushPayload } from '@core/notifications/notification'

import type { PushSender } from '@functions/platform/context'

import { getRuntimeDirectory } from '../runtime-directory'

interface PushRecord {
	userId: string
	payload: PushPayload
}

function getPushLogPath(): string {
	return path.join(getRuntimeDirectory(), 'pushes.jsonl')
}

/** Records to a file, since the function workers and the tests are separate processes. */
export function createRecordingPushSender(delegate: PushSender): PushSender {
	return {
		async send(userId, payload) {
			const record: PushRecord = { userId, payload }
			await appendFile(getPushLogPath(), `${JSON.stringify(record)}\n`)
			await delegate.send(userId, payload)
		}
	}
}

/** Lists every payload sent to `userId` since the backend started, oldest first. */
export async function listRecordedPushes(userId: string): Promise<PushPayload[]> {
	// The `a+` flag creates the file when nothing has been sent yet.
	const content = await readFile(getPushLogPath(), { encoding: 'utf8', flag: 'a+' })
	const completeLines = content.split('\n').slice(0, -1)
	return completeLines
		.map(line => JSON.parse(line) as PushRecord)
		.filter(record => record.userId === userId)
		.map(record => record.payload)
}
