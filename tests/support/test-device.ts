import { deleteApp } from 'firebase/app'
import { inMemoryPersistence, signInWithCustomToken } from 'firebase/auth'
import { setLogLevel } from 'firebase/firestore'
import { encodeBase64 } from 'tweetnacl-util'

import { createId } from '@core/id'

import type { AppDependencies } from '@/libs/dependencies'
import { getDeviceKeyName } from '@/libs/device/key-store'

import { createEmulatorClients } from '@dev/emulator-clients'
import type { FakePushGateway } from '@dev/fakes/fake-push-gateway'
import { LOOPBACK_HOST } from '@dev/ports'
import { DEV_PROJECT_ID } from '@dev/project-id'

import type { TestAccount } from './accounts'
import { registerCleanup } from './cleanup'
import { type DeviceNetwork, startDeviceNetwork } from './device/device-network'
import { createDeviceStorage, createFakeDependencies } from './device/fake-dependencies'

/** One phone. Its storage and its network outlive a restart of the app. */
export interface TestDevice {
	network: DeviceNetwork
	/** Those of the running process: `restart` replaces the Firebase clients and the push gateway. */
	dependencies: AppDependencies & { pushGateway: FakePushGateway }
	/** Aborts when the running process ends. */
	signal: AbortSignal
	/** Signs in as `account`, and stores its device key unless `hasDeviceKey` is false. */
	signIn(account: TestAccount, options?: { hasDeviceKey: boolean }): Promise<void>
	/** Ends the process and starts another, with the same storage and the persisted sign-in. */
	restart(): Promise<void>
}

export async function createTestDevice(): Promise<TestDevice> {
	// The SDK logs each failed connection and refused write, which tests cause on purpose.
	setLogLevel('silent')
	const network = await startDeviceNetwork()
	const storage = createDeviceStorage()
	// Auth keeps its in-memory sign-in under the app's name, so the next process finds it.
	const appName = createId()
	let controller: AbortController

	function startProcess() {
		controller = new AbortController()
		const firebase = createEmulatorClients({
			host: LOOPBACK_HOST,
			ports: network.ports,
			persistence: inMemoryPersistence,
			appName
		})
		return {
			signal: controller.signal,
			dependencies: createFakeDependencies(firebase, storage, network.monitor)
		}
	}

	async function stopProcess() {
		const { auth } = device.dependencies.firebase
		controller.abort()
		await auth.authStateReady()
		await deleteApp(auth.app)
	}

	const device: TestDevice = {
		...startProcess(),
		network,
		async signIn(
			{ context, id, keyPair, publicKey, token },
			{ hasDeviceKey } = { hasDeviceKey: true }
		) {
			const { projectId } = context.auth.app.options
			if (projectId !== DEV_PROJECT_ID) {
				throw new Error(
					`The account has projectId=${projectId}; a device needs createSharedServerContext`
				)
			}
			const { firebase, keyStore } = device.dependencies
			if (hasDeviceKey && publicKey)
				await keyStore.setSecret(getDeviceKeyName(id), encodeBase64(keyPair.secretKey))
			const customToken = await context.auth.createCustomToken(id, {
				sessionNumber: token.sessionNumber
			})
			await signInWithCustomToken(firebase.auth, customToken)
		},
		async restart() {
			await stopProcess()
			Object.assign(device, startProcess())
		}
	}
	registerCleanup(stopProcess)
	return device
}

export async function createSignedInDevice(account: TestAccount) {
	const device = await createTestDevice()
	await device.signIn(account)
	return device
}
