import { existsSync } from 'node:fs'
import path from 'node:path'

/** In order of preference. The full browser draws a window for each context, at twice the CPU time. */
const CHROMIUM_EXECUTABLE_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser']

function findChromiumPath() {
	const directories = (process.env.PATH ?? '').split(path.delimiter)
	const chromiumPath = CHROMIUM_EXECUTABLE_NAMES.flatMap(name =>
		directories.map(directory => path.join(directory, name))
	).find(candidatePath => existsSync(candidatePath))
	if (!chromiumPath) throw new Error('Chromium is not on PATH, and CHROMIUM_PATH is not set')
	return chromiumPath
}

export const LAUNCH_OPTIONS = {
	executablePath: process.env.CHROMIUM_PATH ?? findChromiumPath(),
	args: [
		'--disable-background-networking',
		'--disable-component-update',
		'--disable-gpu',
		'--disable-quic',
		'--disable-sync',
		'--no-first-run',
		// A link or an image in test data must not reach any host except loopback.
		'--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost'
	]
}
