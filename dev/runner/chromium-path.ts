import { existsSync } from 'node:fs'
import path from 'node:path'

/** In order of preference. The full browser draws a window for each context, at twice the CPU time. */
const CHROMIUM_EXECUTABLE_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser']

export const MISSING_CHROMIUM_MESSAGE =
	'Chromium is not on PATH, and CHROMIUM_PATH is not set. Browser tests and screenshots need it.'

export function findChromiumPath(): string | undefined {
	const directories = (process.env.PATH ?? '').split(path.delimiter)
	const candidatePaths = CHROMIUM_EXECUTABLE_NAMES.flatMap(name =>
		directories.map(directory => path.join(directory, name))
	)
	return (
		process.env.CHROMIUM_PATH ?? candidatePaths.find(candidatePath => existsSync(candidatePath))
	)
}
