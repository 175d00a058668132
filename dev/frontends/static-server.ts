import type { StdioOptions } from 'node:child_process'

import { LOOPBACK_HOST, type PortName, getLoopbackUrl, getPorts } from '../ports'
import { startProcess } from '../runner/child-process'
import { requireFreePorts } from '../runner/prerequisites'
import type { ServiceGroup } from '../runner/service-group'
import { waitUntilServing } from '../runner/wait-until-serving'

/** Vite exits when its standard input ends, so it gets a pipe that stays open. */
export const VITE_STDIO: StdioOptions = ['pipe', 'ignore', 'inherit']

/** Serves the project's dist/ as a single-page app: an unknown path gets index.html. */
export async function serveProjectBuild(
	services: ServiceGroup,
	projectDirectory: string,
	portName: PortName
): Promise<void> {
	await requireFreePorts([portName])
	startProcess(
		services,
		[
			'vite',
			'preview',
			projectDirectory,
			`--host=${LOOPBACK_HOST}`,
			`--port=${getPorts()[portName]}`
		],
		{ stdio: VITE_STDIO }
	)
	await waitUntilServing(getLoopbackUrl(portName))
}
