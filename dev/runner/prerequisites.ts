import { execFile } from 'node:child_process'
import { once } from 'node:events'
import { createServer } from 'node:net'
import { promisify } from 'node:util'

import { LOOPBACK_HOST, type PortName, getPortOffset, getPorts } from '../ports'

const SUGGESTED_OFFSET_STEP = 100

async function requireTool(executable: string, versionFlag: string, remedy: string): Promise<void> {
	try {
		await promisify(execFile)(executable, [versionFlag], {
			env: { ...process.env, NO_UPDATE_NOTIFIER: '1' }
		})
	} catch (error) {
		throw new Error(`"${executable} ${versionFlag}" failed. ${remedy}`, { cause: error })
	}
}

export async function requireEmulatorTools(): Promise<void> {
	await requireTool('java', '-version', 'The Firestore emulator needs Java 17 or later on PATH.')
	await requireTool(
		'firebase',
		'--version',
		'The emulators need the Firebase CLI on PATH: npm install --global firebase-tools@14'
	)
}

export async function requireFreePorts(portNames: readonly PortName[]): Promise<void> {
	const ports = getPorts()
	for (const name of portNames) {
		const server = createServer().listen(ports[name], LOOPBACK_HOST)
		try {
			await once(server, 'listening')
		} catch (error) {
			throw new Error(
				`Port ${ports[name]} (${name}) is in use. Stop the process that holds it, or shift ` +
					`every port with WARDROOM_PORT_OFFSET=${getPortOffset() + SUGGESTED_OFFSET_STEP}.`,
				{ cause: error }
			)
		}
		await once(server.close(), 'close')
	}
}
