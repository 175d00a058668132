import type { BuildOptions } from 'esbuild'

import { REPOSITORY_ROOT } from './repository-root'

/** Only the news import loads these. Bundled, they would double the code that every function parses. */
const FEED_PACKAGES = [
	'axios',
	'encoding-sniffer',
	'feedsmith',
	'html-to-text',
	'luxon',
	'request-filtering-agent'
]

/**
 * One file loads faster on a cold start than a tree of packages. The Firebase SDKs stay external
 * because the runtime loads its own instances of them.
 */
export const FUNCTIONS_BUNDLE_OPTIONS = {
	absWorkingDir: REPOSITORY_ROOT,
	bundle: true,
	external: ['firebase-admin', 'firebase-functions', ...FEED_PACKAGES],
	platform: 'node',
	target: 'node20',
	format: 'cjs',
	logLevel: 'warning'
} satisfies BuildOptions
