import { readFile } from 'node:fs/promises'
import path from 'node:path'

import { REPOSITORY_ROOT } from '../../scripts/repository-root'
import { getLoopbackUrl } from '../ports'
import { DEV_PROJECT_ID } from '../project-id'
import { type Index, type IndexConfig, findMissingIndexes } from './missing-indexes'
import { listTestProjectIds } from './test-projects'

interface IndexUsage {
	/** `name` ends in `/collectionGroups/<id>/indexes/_`. */
	reports?: { index: Omit<Index, 'collectionGroup'> & { name: string } }[]
}

async function fetchUsedIndexes(projectId: string): Promise<Index[]> {
	const project = `projects/${projectId}`
	const response = await fetch(
		`${getLoopbackUrl('firestore')}/emulator/v1/${project}:indexUsage?database=${project}/databases/(default)`
	)
	if (!response.ok)
		throw new Error(`indexUsage of projectId=${projectId} returned status=${response.status}`)

	const { reports = [] } = (await response.json()) as IndexUsage
	return reports.map(({ index: { name, queryScope, fields } }) => ({
		collectionGroup: name.replace(/^.+\/collectionGroups\/|\/indexes\/_$/g, ''),
		queryScope,
		fields
	}))
}

/** Lists the index of each query that the running emulator has served, except for automatic indexes. */
async function listUsedIndexes(): Promise<Index[]> {
	const indexes: Index[] = []
	for (const projectId of [DEV_PROJECT_ID, ...listTestProjectIds()]) {
		indexes.push(...(await fetchUsedIndexes(projectId)))
	}
	return indexes
}

/** The emulator serves a query without its index, and production refuses it. */
export async function checkIndexCoverage(): Promise<void> {
	const configPath = path.join(REPOSITORY_ROOT, 'firestore.indexes.json')
	const config = JSON.parse(await readFile(configPath, 'utf8')) as IndexConfig
	const missing = findMissingIndexes(config, await listUsedIndexes())

	if (missing.indexes.length > 0 || missing.fieldOverrides.length > 0) {
		throw new Error(
			`Tested queries need these entries in firestore.indexes.json:\n${JSON.stringify(missing, null, '\t')}`
		)
	}
}
