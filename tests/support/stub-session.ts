import { deleteApp } from 'firebase/app'
import { inMemoryPersistence } from 'firebase/auth'
import { disableNetwork } from 'firebase/firestore'

import { type User, createUserRecord } from '@core/account/user'
import type { OperationName } from '@core/api/operations'
import { createId } from '@core/id'

import { startAppServices } from '@/services/app-services'
import { assertNetworkConnected } from '@/services/connection/connection.service'
import { openSession } from '@/services/session/open-session'

import { createEmulatorClients } from '@dev/emulator-clients'
import { createFakeNetworkMonitor } from '@dev/fakes/fake-network-monitor'
import { LOOPBACK_HOST, getPorts } from '@dev/ports'

import { registerCleanup } from './cleanup'
import { createDeviceStorage, createFakeDependencies } from './device/fake-dependencies'

export interface StubSessionOptions {
	/** Overrides of a verified internist. */
	user?: Partial<User>
	/** Answers `callApi`. A call without a handler fails the test. */
	api?: Partial<Record<OperationName, (input: never) => unknown>>
	isOffline?: boolean
}

function buildUser(overrides: Partial<User> = {}): User {
	return {
		...createUserRecord({
			id: createId(),
			email: 'kim@wardroom.test',
			language: 'en',
			createdAt: Date.now()
		}),
		name: 'Kim Minjun',
		role: 'doctor',
		specialty: 'internalMedicine',
		verification: 'verified',
		...overrides
	}
}

/** Their network is disabled, so a Firestore read rejects with `unavailable`. */
async function createDisconnectedClients() {
	const firebase = createEmulatorClients({
		host: LOOPBACK_HOST,
		ports: getPorts(),
		persistence: inMemoryPersistence,
		appName: createId()
	})
	registerCleanup(() => deleteApp(firebase.auth.app))
	await disableNetwork(firebase.firestore)
	return firebase
}

/** A session with real storage and no server. A test sets the state of its stores itself. */
export async function openStubSession({
	user: overrides,
	api = {},
	isOffline = false
}: StubSessionOptions = {}) {
	const user = buildUser(overrides)
	const dependencies = createFakeDependencies(
		await createDisconnectedClients(),
		createDeviceStorage(),
		createFakeNetworkMonitor()
	)
	const controller = new AbortController()
	registerCleanup(() => controller.abort())
	const services = startAppServices(dependencies, controller.signal)
	services.connection.setState({ isNetworkConnected: !isOffline })

	async function callApi(operation: OperationName, input: never) {
		assertNetworkConnected(services.connection)
		if (!api[operation]) console.error(`api has no handler for operation=${operation}`)
		return api[operation](input)
	}

	// Under an aborted signal the session starts none of its Firestore listeners.
	const session = await openSession(
		{ ...services, callApi },
		{ userId: user.id, signal: AbortSignal.abort(), endSession: async () => controller.abort() }
	)
	session.account.setState({ user, hasVerifiedClaim: user.verification === 'verified' })
	session.blocks.setState({ value: [] })
	session.recentNotifications.setState({ value: [] })
	session.preferences.setState({ value: null })
	return { ...session, signal: controller.signal }
}
