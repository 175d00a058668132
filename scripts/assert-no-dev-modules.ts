import path from 'node:path'

import { REPOSITORY_ROOT } from './repository-root'

const DEV_DIRECTORY = path.join(REPOSITORY_ROOT, 'dev', path.sep)

/**
 * `modulePaths` and `entryPath` are relative to the repository root. Requiring the entry proves
 * that the paths have that form, so the check cannot pass by matching nothing.
 */
export function assertNoDevModules(modulePaths: string[], entryPath: string): void {
	const absolutePaths = modulePaths.map(modulePath => path.join(REPOSITORY_ROOT, modulePath))
	if (!absolutePaths.includes(path.join(REPOSITORY_ROOT, entryPath))) {
		throw new Error(`modulePaths does not list entryPath "${entryPath}"`)
	}
	const devPaths = absolutePaths.filter(modulePath => modulePath.startsWith(DEV_DIRECTORY))
	if (devPaths.length > 0) {
		throw new Error(`The bundle of ${entryPath} contains dev modules: ${devPaths.join(', ')}`)
	}
}
