import { type Persistence, signInWithCustomToken } from 'firebase/auth'

import type { FirebaseClients } from '@/libs/firebase/firebase-clients'

import { createEmulatorClients } from '../emulator-clients'
import { getBackendAddress } from '../ports'
import { SIGN_IN_TOKEN_PARAMETER } from './sign-in-token-parameter'

/** Connects a page to its backend, and signs in first when its URL carries a custom token. */
export async function createBrowserClients(
	portName: 'metro' | 'console',
	persistence: Persistence
): Promise<FirebaseClients> {
	const url = new URL(location.href)
	const clients = createEmulatorClients({ ...getBackendAddress(url, portName), persistence })

	const token = url.searchParams.get(SIGN_IN_TOKEN_PARAMETER)
	if (token !== null) {
		await signInWithCustomToken(clients.auth, token)
		url.searchParams.delete(SIGN_IN_TOKEN_PARAMETER)
		history.replaceState(null, '', url)
	}
	return clients
}
