import { runProcess, startProcess } from '../runner/child-process'
import type { ServiceGroup } from '../runner/service-group'
import { serveProjectBuild } from './static-server'

const VITE_FLAGS = ['--config=dev/console/vite.config.ts', '--logLevel=error']

export function startConsole(services: ServiceGroup): void {
	// Vite exits when its standard input ends, so it gets a pipe that stays open.
	startProcess(services, ['vite', ...VITE_FLAGS], { stdio: ['pipe', 'ignore', 'inherit'] })
}

export async function serveConsoleBuild(services: ServiceGroup): Promise<void> {
	await runProcess(services, ['vite', 'build', ...VITE_FLAGS])
	await serveProjectBuild(services, 'dev/console', 'console')
}
