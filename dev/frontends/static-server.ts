import express from 'express'
import path from 'node:path'

import { REPOSITORY_ROOT } from '../../scripts/repository-root'
import { LOOPBACK_HOST, type PortName, getPorts } from '../ports'
import { startHttpServer } from '../runner/http-server'
import { requireFreePorts } from '../runner/prerequisites'
import type { ServiceGroup } from '../runner/service-group'

/** Serves the project's dist/ as a single-page app: an unknown path gets index.html. */
export async function serveProjectBuild(
	services: ServiceGroup,
	projectDirectory: string,
	portName: PortName
): Promise<void> {
	await requireFreePorts([portName])
	const root = path.resolve(REPOSITORY_ROOT, projectDirectory, 'dist')
	// `vite preview` would compress the whole bundle again for each page.
	const server = express()
		.use(express.static(root))
		.use((_, response) => response.sendFile('index.html', { root }))
	services.add(await startHttpServer(server, { host: LOOPBACK_HOST, port: getPorts()[portName] }))
}
