import type { ServiceGroup } from '../runner/service-group'
import { serveAppExport } from './app-server'

/** Builds and serves everything that Playwright opens. */
export async function serveFrontends(services: ServiceGroup): Promise<void> {
	await serveAppExport(services)
}
