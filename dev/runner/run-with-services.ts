import { constants } from 'node:os'

import { type ServiceGroup, createServiceGroup } from './service-group'

const TERMINATION_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const
const SIGNAL_EXIT_CODE_BASE = 128

/** Runs a command, then stops its services and exits: on success, on an error and on a signal. */
export function runWithServices(command: (services: ServiceGroup) => Promise<void>): void {
	const services = createServiceGroup()
	let isExiting = false

	async function exitProcess(exitCode: number, error?: unknown): Promise<void> {
		if (isExiting) return
		isExiting = true
		if (error) console.error(error)
		await services.stop()
		process.exit(exitCode)
	}

	for (const signal of TERMINATION_SIGNALS) {
		process.on(signal, () => exitProcess(SIGNAL_EXIT_CODE_BASE + constants.signals[signal]))
	}
	process.on('uncaughtException', error => exitProcess(1, error))
	command(services).then(
		() => exitProcess(0),
		(error: Error) => exitProcess(1, `\n${error.message}`)
	)
}
