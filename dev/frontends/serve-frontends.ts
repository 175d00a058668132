import type { ServiceGroup } from '../runner/service-group'
import { serveAppExport } from './app-server'
import { serveConsoleBuild } from './console-server'

/** Builds and serves everything that Playwright opens. */
export async function serveFrontends(services: ServiceGroup): Promise<void> {
	await Promise.all([serveAppExport(services), serveConsoleBuild(services)])
}
