import { getLoopbackUrl } from '../ports'
import { DEV_PROJECT_ID } from '../project-id'
import { seedDatabase } from '../seed/seed-database'
import { createDevServerContext } from '../server-context'

async function deleteEmulatorData(emulator: 'auth' | 'firestore', resource: string): Promise<void> {
	const url = `${getLoopbackUrl(emulator)}/emulator/v1/projects/${DEV_PROJECT_ID}/${resource}`
	const response = await fetch(url, { method: 'DELETE' })
	if (!response.ok) throw new Error(`DELETE ${url} returned status ${response.status}`)
}

export async function clearEmulators(): Promise<void> {
	await Promise.all([
		deleteEmulatorData('auth', 'accounts'),
		deleteEmulatorData('firestore', 'databases/(default)/documents')
	])
}

/** Replaces every account and document in the running emulators with the seed. */
export async function resetToSeed(): Promise<void> {
	console.log('Seeding the database...')
	await clearEmulators()
	await seedDatabase(createDevServerContext())
}
