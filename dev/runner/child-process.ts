import { type ChildProcess, type SpawnOptions, spawn } from 'node:child_process'
import { once } from 'node:events'

import { REPOSITORY_ROOT } from '../../scripts/repository-root'
import type { ServiceGroup } from './service-group'

type CommandLine = [executable: string, ...commandArguments: string[]]

interface ProcessOptions extends Pick<SpawnOptions, 'cwd' | 'detached' | 'stdio'> {
	/** Added to this process's own environment. */
	environment?: Record<string, string>
}

function isRunning(child: ChildProcess): boolean {
	return child.exitCode === null && child.signalCode === null
}

/** Starts a process that `services` interrupts and waits for when it stops. */
export function startProcess(
	services: ServiceGroup,
	[executable, ...commandArguments]: CommandLine,
	{ environment, ...spawnOptions }: ProcessOptions = {}
): ChildProcess {
	const child = spawn(executable, commandArguments, {
		cwd: REPOSITORY_ROOT,
		stdio: 'inherit',
		env: { ...process.env, ...environment },
		...spawnOptions
	})
	services.add({
		async stop() {
			if (!isRunning(child)) return
			child.kill('SIGINT')
			await once(child, 'exit')
		}
	})
	return child
}

/** Rejects unless the exit code is 0. */
async function waitForExit(child: ChildProcess): Promise<void> {
	if (isRunning(child)) await once(child, 'exit')
	if (child.exitCode !== 0) {
		throw new Error(
			`${child.spawnfile} exited with status ${child.exitCode ?? child.signalCode}`
		)
	}
}

export function runProcess(
	services: ServiceGroup,
	commandLine: CommandLine,
	options?: ProcessOptions
): Promise<void> {
	return waitForExit(startProcess(services, commandLine, options))
}
