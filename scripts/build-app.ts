import { execFileSync } from 'node:child_process'
import { readFileSync } from 'node:fs'
import path from 'node:path'

import { assertNoDevModules } from './assert-no-dev-modules'
import { EXPO_ENVIRONMENT } from './expo-environment'
import { REPOSITORY_ROOT } from './repository-root'

const PLATFORMS = ['android', 'ios'] as const
const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, 'dist')

interface ExportMetadata {
	fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>
}

function readOutputJson(relativePath: string): unknown {
	return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'))
}

const platformFlags = PLATFORMS.flatMap(platform => ['--platform', platform])
execFileSync(
	'expo',
	['export', ...platformFlags, '--output-dir', OUTPUT_DIRECTORY, '--source-maps'],
	{
		cwd: REPOSITORY_ROOT,
		env: { ...process.env, ...EXPO_ENVIRONMENT },
		stdio: 'inherit'
	}
)

const { fileMetadata } = readOutputJson('metadata.json') as ExportMetadata
for (const platform of PLATFORMS) {
	const { sources } = readOutputJson(`${fileMetadata[platform].bundle}.map`) as {
		sources: string[]
	}
	assertNoDevModules(sources, 'index.ts')
	console.log(`The ${platform} bundle has ${sources.length} modules, none from dev/.`)
}
