import { type ReactElement, use } from 'react'
import { Platform } from 'react-native'

import { App } from '@/App'
import type { AppDependencies } from '@/libs/dependencies'

import { SEED_ACCOUNTS } from '../seed/seed-accounts'
import { createSeededKeyStore } from './seeded-key-store'

const CONTACT_EMAIL = 'support@example.com'

/** Imports lazily because each platform's adapters fail to load on the other. */
async function loadPlatformDependencies(): Promise<AppDependencies> {
	if (Platform.OS === 'web') {
		const { createPreviewDependencies } = await import('./preview-dependencies')
		return createPreviewDependencies(CONTACT_EMAIL)
	}
	const { createPhoneDependencies } = await import('./phone-dependencies')
	return createPhoneDependencies(CONTACT_EMAIL)
}

const dependenciesPromise = loadPlatformDependencies().then(dependencies => ({
	...dependencies,
	keyStore: createSeededKeyStore(dependencies.keyStore, Object.values(SEED_ACCOUNTS))
}))

export function DevApp(): ReactElement {
	return <App dependencies={use(dependenciesPromise)} />
}
