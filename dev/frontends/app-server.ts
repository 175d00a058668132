import { build } from 'esbuild'
import type { ChildProcess } from 'node:child_process'
import path from 'node:path'

import { EXPO_ENVIRONMENT } from '../../scripts/expo-environment'
import { REPOSITORY_ROOT } from '../../scripts/repository-root'
import { getPublicHost } from '../network-host'
import { LOOPBACK_HOST, getPorts } from '../ports'
import { runProcess, startProcess } from '../runner/child-process'
import type { ServiceGroup } from '../runner/service-group'
import { serveProjectBuild } from './static-server'

/** NativeWind injects native styles only when the working directory is the project root. */
const PROJECT_DIRECTORY = path.join(REPOSITORY_ROOT, 'dev')

/** Metro takes over the terminal, where it prints the QR code and handles its key commands. */
export function startMetro(services: ServiceGroup): ChildProcess {
	const host = getPublicHost()
	const hostFlag = host === LOOPBACK_HOST ? '--localhost' : '--lan'
	return startProcess(
		services,
		[
			'expo',
			'start',
			'--dev-client',
			'--scheme',
			'wardroom',
			hostFlag,
			'--port',
			String(getPorts().metro)
		],
		{
			cwd: PROJECT_DIRECTORY,
			environment: {
				...EXPO_ENVIRONMENT,
				EXPO_NO_METRO_LAZY: '1',
				REACT_NATIVE_PACKAGER_HOSTNAME: host
			}
		}
	)
}

/** Halves the code that each page parses, in a second. Metro's minifier is far slower. */
async function removeWhitespace(): Promise<void> {
	const scriptDirectory = path.join(PROJECT_DIRECTORY, 'dist/_expo/static/js/web')
	await build({
		absWorkingDir: scriptDirectory,
		entryPoints: ['*.js'],
		outdir: '.',
		allowOverwrite: true,
		minifyWhitespace: true,
		legalComments: 'none',
		// The repository's tsconfig.json would put every module in strict mode.
		tsconfigRaw: {},
		logLevel: 'error'
	})
}

/** Exports the browser preview and serves it on Metro's port, from which it derives the others. */
export async function serveAppExport(services: ServiceGroup): Promise<void> {
	await runProcess(services, ['expo', 'export', '--platform', 'web', '--no-minify'], {
		cwd: PROJECT_DIRECTORY,
		environment: EXPO_ENVIRONMENT
	})
	await removeWhitespace()
	await serveProjectBuild(services, PROJECT_DIRECTORY, 'metro')
}
