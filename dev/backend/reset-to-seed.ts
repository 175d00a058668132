import { getLoopbackUrl } from '../ports'
import { DEV_PROJECT_ID } from '../project-id'
import { seedDatabase } from '../seed/seed-database'
import { createDevServerContext } from '../server-context'

async function deleteEmulatorData(
	emulator: 'auth' | 'firestore',
	projectId: string,
	resource: string
): Promise<void> {
	const url = `${getLoopbackUrl(emulator)}/emulator/v1/projects/${projectId}/${resource}`
	const response = await fetch(url, { method: 'DELETE' })
	if (!response.ok) throw new Error(`DELETE ${url} returned status ${response.status}`)
}

export async function clearEmulators(projectId = DEV_PROJECT_ID): Promise<void> {
	await Promise.all([
		deleteEmulatorData('auth', projectId, 'accounts'),
		deleteEmulatorData('firestore', projectId, 'databases/(default)/documents')
	])
}

/** Replaces every account and document in the running emulators with the seed. */
export async function resetToSeed(): Promise<void> {
	console.log('Seeding the database...')
	await clearEmulators()
	await seedDatabase(createDevServerContext())
}
