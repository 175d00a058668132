import { writeFile } from 'node:fs/promises'
import path from 'node:path'

import devConfig from '../../firebase.dev.json'
import { REPOSITORY_ROOT } from '../../scripts/repository-root'
import { LOOPBACK_HOST, getPorts } from '../ports'

/**
 * The Firebase CLI reads ports only from its config file, so each run gets a copy of
 * firebase.dev.json in `outputDirectory`, with the addresses added and the paths rebased.
 */
export async function writeEmulatorConfig(outputDirectory: string, host: string): Promise<void> {
	const ports = getPorts()
	const functionsDirectory = path.join(REPOSITORY_ROOT, devConfig.functions.source)
	const config = {
		firestore: { rules: path.join(REPOSITORY_ROOT, devConfig.firestore.rules) },
		functions: {
			...devConfig.functions,
			source: path.relative(outputDirectory, functionsDirectory)
		},
		emulators: {
			...devConfig.emulators,
			auth: { host, port: ports.auth },
			firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
			functions: { host, port: ports.functions },
			hub: { host: LOOPBACK_HOST, port: ports.hub },
			logging: { host: LOOPBACK_HOST, port: ports.logging },
			eventarc: { host: LOOPBACK_HOST, port: ports.eventarc },
			tasks: { host: LOOPBACK_HOST, port: ports.tasks }
		}
	}
	await writeFile(path.join(outputDirectory, 'firebase.json'), JSON.stringify(config, null, '\t'))
}
