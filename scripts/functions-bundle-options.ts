import type { BuildOptions } from 'esbuild'

import { REPOSITORY_ROOT } from './repository-root'

/**
 * One file loads faster on a cold start than a tree of packages. The Firebase SDKs stay external
 * because the runtime loads its own instances of them.
 */
export const FUNCTIONS_BUNDLE_OPTIONS = {
	absWorkingDir: REPOSITORY_ROOT,
	bundle: true,
	external: ['firebase-admin', 'firebase-functions'],
	platform: 'node',
	target: 'node20',
	format: 'cjs',
	logLevel: 'warning'
} satisfies BuildOptions
