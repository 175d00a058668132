import { MISSING_CHROMIUM_MESSAGE, findChromiumPath } from '../../../dev/runner/chromium-path'

const executablePath = findChromiumPath()
if (!executablePath) throw new Error(MISSING_CHROMIUM_MESSAGE)

export const LAUNCH_OPTIONS = {
	executablePath,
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
