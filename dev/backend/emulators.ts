import type { ChildProcess } from 'node:child_process'
import { createWriteStream } from 'node:fs'
import path from 'node:path'
import { type Interface, createInterface } from 'node:readline'
import { PassThrough } from 'node:stream'

import { getMetadataEnvironment } from '../emulator-environment'
import { DEV_PROJECT_ID } from '../project-id'
import { startProcess } from '../runner/child-process'
import type { ServiceGroup } from '../runner/service-group'
import { getRuntimeDirectory } from '../runtime-directory'
import { writeEmulatorConfig } from './emulator-config'

const READY_PATTERN = /All emulators ready/
const LOAD_FAILURE_PATTERN = /Failed to load function definition/
/** The CLI logs several lines for every call; only these reach the terminal. */
const FORWARDED_LINE_PATTERN = /Error:|Failed to|ERROR|downloading/

const CLI_ENVIRONMENT = {
	// Without a limit the emulator starts one worker process for each concurrent call.
	FUNCTIONS_EMULATOR_PARALLEL: '4',
	FUNCTIONS_DISCOVERY_TIMEOUT: '60',
	// Discovery otherwise listens on a random port from 8000 to 9000, which includes ours.
	FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
	NO_UPDATE_NOTIFIER: '1',
	// The CLI blocks on `npm show firebase-functions` at each reload, for 10 s without a network.
	npm_config_offline: 'true'
}

const JAVA_OPTIONS = {
	// In a run of minutes, the optimizing compiler takes half of the JVM's CPU time.
	startup: '-Xmx2g -Xmn256m -XX:+UseSerialGC -XX:TieredStopAtLevel=1',
	throughput: '-Xmx2g'
}

export type JvmProfile = keyof typeof JAVA_OPTIONS

export function getEmulatorLogPath(): string {
	return path.join(getRuntimeDirectory(), 'emulators.log')
}

function waitUntilReady(cli: ChildProcess, lines: Interface): Promise<void> {
	return new Promise((resolve, reject) => {
		const failure = new Error(`The emulators failed to start; see ${getEmulatorLogPath()}`)
		cli.once('close', () => reject(failure))
		lines.on('line', line => {
			if (LOAD_FAILURE_PATTERN.test(line)) reject(failure)
			if (READY_PATTERN.test(line)) resolve()
		})
	})
}

/** Resolves once Auth, Firestore and Functions accept requests on `host`. */
export async function startEmulators(
	services: ServiceGroup,
	host: string,
	jvmProfile: JvmProfile
): Promise<void> {
	await writeEmulatorConfig(getRuntimeDirectory(), host)
	const cli = startProcess(
		services,
		[
			'firebase',
			'emulators:start',
			'--only=auth,firestore,functions',
			`--project=${DEV_PROJECT_ID}`
		],
		{
			cwd: getRuntimeDirectory(),
			environment: {
				...CLI_ENVIRONMENT,
				...getMetadataEnvironment(),
				JAVA_TOOL_OPTIONS: JAVA_OPTIONS[jvmProfile]
			},
			stdio: ['ignore', 'pipe', 'pipe'],
			// A second SIGINT, from the terminal, would make the CLI exit with Java still running.
			detached: true
		}
	)

	const output = new PassThrough()
	cli.stdout?.pipe(output, { end: false })
	cli.stderr?.pipe(output, { end: false })
	output.pipe(createWriteStream(getEmulatorLogPath()))
	const lines = createInterface({ input: output })
	lines.on('line', line => {
		if (FORWARDED_LINE_PATTERN.test(line)) console.error(`[emulators] ${line}`)
	})
	await waitUntilReady(cli, lines)
}
