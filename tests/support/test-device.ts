import { deleteApp } from 'firebase/app'
import { inMemoryPersistence, signInWithCustomToken } from 'firebase/auth'
import { setLogLevel } from 'firebase/firestore'
import { setImmediate as waitForMicrotasks } from 'node:timers/promises'
import { encodeBase64 } from 'tweetnacl-util'

import { createId } from '@core/id'

import type { AppDependencies } from '@/libs/dependencies'
import { getDeviceKeyName } from '@/libs/device/key-store'

import { createEmulatorClients } from '@dev/emulator-clients'
import type { FakePushGateway } from '@dev/fakes/fake-push-gateway'
import { webCryptoCipher } from '@dev/fakes/web-crypto-cipher'
import { LOOPBACK_HOST, getPorts } from '@dev/ports'
import { DEV_PROJECT_ID } from '@dev/project-id'

import type { TestAccount } from './accounts'
import { registerCleanup } from './cleanup'
import { type DeviceNetwork, startDeviceNetwork } from './device/device-network'
import { createDeviceStorage, createFakeDependencies } from './device/fake-dependencies'
import { waitUntil } from './wait-until'

/** One phone. Its storage and its network outlive a restart of the app. */
export interface TestDevice {
	network: DeviceNetwork
	/** Those of the running process: `restart` replaces the Firebase clients and the push gateway. */
	dependencies: AppDependencies & { pushGateway: FakePushGateway }
	/** Aborts when the running process ends. */
	signal: AbortSignal
	storeDeviceKey(account: TestAccount): Promise<void>
	/** Signs in as `account`, and stores its device key unless `hasDeviceKey` is false. */
	signIn(account: TestAccount, options?: { hasDeviceKey: boolean }): Promise<void>
	/** Ends the process and starts another, with the same storage and the persisted sign-in. */
	restart(): Promise<void>
}

export async function createTestDevice(
	backend = { projectId: DEV_PROJECT_ID, ports: getPorts() }
): Promise<TestDevice> {
	// The SDK logs each failed connection and refused write, which tests cause on purpose.
	setLogLevel('silent')
	const network = await startDeviceNetwork(backend.ports)
	const storage = createDeviceStorage()
	// Auth keeps its in-memory sign-in under the app's name, so the next process finds it.
	const appName = createId()
	let controller: AbortController
	let pendingEncryptionCount = 0

	async function importKey(keyBytes: Uint8Array) {
		const cipherKey = await webCryptoCipher.importKey(keyBytes)
		return {
			...cipherKey,
			encryptBytes(plaintext: Uint8Array) {
				pendingEncryptionCount++
				return cipherKey.encryptBytes(plaintext).finally(() => pendingEncryptionCount--)
			}
		}
	}

	function startProcess() {
		controller = new AbortController()
		const firebase = createEmulatorClients({
			host: LOOPBACK_HOST,
			ports: network.ports,
			projectId: backend.projectId,
			persistence: inMemoryPersistence,
			appName
		})
		return {
			signal: controller.signal,
			dependencies: {
				...createFakeDependencies(firebase, storage, network.monitor),
				cipher: { ...webCryptoCipher, importKey }
			}
		}
	}

	async function stopProcess() {
		const { auth } = device.dependencies.firebase
		controller.abort()
		// No user closes an app within the milliseconds that a cache write takes, but a test does.
		await waitForMicrotasks()
		await waitUntil(() => pendingEncryptionCount === 0)
		await auth.authStateReady()
		await deleteApp(auth.app)
		// The SDK's closing request makes the proxy remove this device's listeners from the emulator.
		await network.firestore.waitForIdle()
	}

	const device: TestDevice = {
		...startProcess(),
		network,
		storeDeviceKey: ({ id, keyPair }) =>
			storage.keyStore.setSecret(getDeviceKeyName(id), encodeBase64(keyPair.secretKey)),
		async signIn(account, { hasDeviceKey } = { hasDeviceKey: true }) {
			const { context, id, publicKey, token } = account
			const { projectId } = context.auth.app.options
			if (projectId !== DEV_PROJECT_ID) {
				throw new Error(
					`The account has projectId=${projectId}; a device needs createSharedServerContext`
				)
			}
			if (hasDeviceKey && publicKey) await device.storeDeviceKey(account)
			const customToken = await context.auth.createCustomToken(id, {
				sessionNumber: token.sessionNumber
			})
			await signInWithCustomToken(device.dependencies.firebase.auth, customToken)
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
