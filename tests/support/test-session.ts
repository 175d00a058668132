import { startAppServices } from '@/services/app-services'
import { startSessionManager } from '@/services/session/session-manager'

import type { TestAccount } from './accounts'
import { type TestDevice, createSignedInDevice } from './test-device'
import { waitUntil } from './wait-until'

/** Starts what `App` starts, without React. It runs until the device restarts. */
export function startDeviceServices({ dependencies, signal }: TestDevice) {
	const services = startAppServices(dependencies, signal)
	return { services, sessionStore: startSessionManager(services, signal) }
}

/** Resolves once the session has the user's record, from the disk cache or the server. */
export function waitForSession(sessionStore: ReturnType<typeof startSessionManager>) {
	return waitUntil(() => {
		const state = sessionStore.getState()
		return state.status === 'signedIn' && state.session.account.getState().user && state.session
	})
}

export function openDeviceSession(device: TestDevice) {
	return waitForSession(startDeviceServices(device).sessionStore)
}

/** Signs `account` in on a device of its own, and opens the app's real session there. */
export async function openTestSession(account: TestAccount) {
	const device = await createSignedInDevice(account)
	const { sessionStore } = startDeviceServices(device)
	return { device, sessionStore, session: await waitForSession(sessionStore) }
}
