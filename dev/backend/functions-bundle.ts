import { type BuildOptions, type Plugin, build, context } from 'esbuild'
import { existsSync } from 'node:fs'
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises'
import path from 'node:path'

import { FUNCTIONS_BUNDLE_OPTIONS } from '../../scripts/functions-bundle-options'
import type { Service } from '../runner/service-group'

/**
 * The emulator restarts every worker when the bundle is written, so identical output is skipped.
 * The rename keeps a starting worker from reading a partial file.
 */
async function writeChangedFile(filePath: string, contents: Uint8Array): Promise<void> {
	if (existsSync(filePath) && (await readFile(filePath)).equals(contents)) return
	const temporaryPath = path.join(path.dirname(filePath), `.${process.pid}.tmp`)
	await mkdir(path.dirname(filePath), { recursive: true })
	await writeFile(temporaryPath, contents)
	await rename(temporaryPath, filePath)
}

/** A failed build has no output files, which leaves the last good bundle in use. */
const writeChangedOutputPlugin: Plugin = {
	name: 'write-changed-output',
	setup(pluginBuild) {
		pluginBuild.onEnd(async ({ outputFiles = [] }) => {
			await Promise.all(outputFiles.map(file => writeChangedFile(file.path, file.contents)))
		})
	}
}

const DEV_BUNDLE_OPTIONS = {
	...FUNCTIONS_BUNDLE_OPTIONS,
	entryPoints: ['dev/functions/index.ts'],
	outfile: 'dev/functions/lib/index.js',
	write: false,
	plugins: [writeChangedOutputPlugin]
} satisfies BuildOptions

export async function buildDevFunctions(): Promise<void> {
	await build(DEV_BUNDLE_OPTIONS)
}

export async function watchDevFunctions(): Promise<Service> {
	const buildContext = await context(DEV_BUNDLE_OPTIONS)
	await buildContext.watch({ delay: 300 })
	return { stop: () => buildContext.dispose() }
}
