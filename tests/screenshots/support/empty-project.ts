import { execFile } from 'node:child_process'
import { promisify } from 'node:util'

import { getEmulatorEnvironment } from '@dev/emulator-environment'
import { DEV_PROJECT_ID } from '@dev/project-id'

export function runGrantModerator(email: string) {
	return promisify(execFile)('npm', ['run', 'grant-moderator', '--', email], {
		env: { ...process.env, ...getEmulatorEnvironment(), GOOGLE_CLOUD_PROJECT: DEV_PROJECT_ID }
	})
}

/** Uses a child process, because Playwright's loader cannot run the seed's dynamic imports. */
export async function restoreSeed() {
	await promisify(execFile)('node', ['--import', 'tsx', require.resolve('./reseed')])
}
