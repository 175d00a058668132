import { doc } from 'firebase/firestore'

import { createId } from '@core/id'

import { findDeviceKeyPair, registerDeviceKey } from '@/services/account/device-key.service'
import { signInWithCode } from '@/services/account/sign-in.service'
import { isOffline } from '@/services/connection/connection.service'
import { searchProfiles } from '@/services/directory/profile.service'
import { fetchRecord } from '@/services/firestore/documents'
import { sendPush } from '@functions/notifications/send-push'

import { getLatestSignInCode } from '@dev/mail/inbox-client'
import { createVerifiedDoctor, replaceDevice, signInAgain } from '@tests/support/accounts'
import { registerCleanup } from '@tests/support/cleanup'
import { createSharedServerContext } from '@tests/support/server-context'
import { createSignedInDevice, createTestDevice } from '@tests/support/test-device'
import {
	openDeviceSession,
	openTestSession,
	startDeviceServices,
	waitForSession
} from '@tests/support/test-session'
import { waitUntil } from '@tests/support/wait-until'

let context
let doctor

beforeEach(async () => {
	context = createSharedServerContext()
	doctor = await createVerifiedDoctor(context)
})

function waitForStatus(sessionStore, status) {
	return waitUntil(() => sessionStore.getState().status === status && sessionStore.getState())
}

describe('signing in', () => {
	it('accepts an address in another case and a code pasted with a space, sent over SMTP', async () => {
		const { services, sessionStore } = startDeviceServices(await createTestDevice())
		const email = ` ${doctor.email.toUpperCase()} `
		await services.requestCode({ email, language: 'en' })
		const code = await getLatestSignInCode(doctor.email)

		await signInWithCode(services, { email, code: `${code.slice(0, 3)} ${code.slice(3)}` })

		expect((await waitForSession(sessionStore)).userId).toBe(doctor.id)
	})

	it('lets a member find a colleague in the directory', async () => {
		const colleague = await createVerifiedDoctor(context, { affiliation: createId() })
		const { session } = await openTestSession(doctor)

		const { items } = await searchProfiles(
			session,
			colleague.latestCredential.affiliation,
			null
		)

		expect(items).toMatchObject([{ id: colleague.id }])
	})
})

describe('an unreachable server', () => {
	it('leaves a restarted app signed in with its cached account, until it reconnects', async () => {
		const { device } = await openTestSession(doctor)
		device.network.setReachable(false)
		await device.restart()

		const { account, connection } = await openDeviceSession(device)
		await waitUntil(() => isOffline(connection.getState()))
		expect(account.getState().user).toMatchObject({ id: doctor.id })

		device.network.setReachable(true)
		await waitUntil(() => !isOffline(connection.getState()))
	})

	it('fails a call as unavailable without ending the session', async () => {
		const { device, session } = await openTestSession(doctor)
		device.network.functions.refuseConnections()

		await expect(session.callApi('checkSession', {})).rejects.toMatchObject({
			code: 'unavailable'
		})

		expect(session.signal.aborted).toBe(false)
	})
})

describe('signing out', () => {
	it('erases the cached data and keeps the device key', async () => {
		const { session } = await openTestSession(doctor)
		await session.storage.writeValue('draft', 'text')

		await session.signOut()

		expect(await session.keyValueStore.getAllKeys()).toEqual([])
		expect(await findDeviceKeyPair(session)).toMatchObject({ publicKey: doctor.publicKey })
	})

	it('holds across a restart', async () => {
		const { device, session } = await openTestSession(doctor)
		device.network.setAirplaneMode(true)
		await session.signOut()

		await device.restart()

		const { auth } = device.dependencies.firebase
		await auth.authStateReady()
		expect(auth.currentUser).toBeNull()
	})

	it('stops the account’s pushes, and the next account receives its own', async () => {
		const colleague = await createVerifiedDoctor(context)
		const { device, session, sessionStore } = await openTestSession(doctor)
		const { pushGateway } = device.dependencies
		registerCleanup(pushGateway.onReceive(() => {}))
		await session.signOut()
		await device.signIn(colleague)
		const { recentNotifications } = await waitForSession(sessionStore)
		await waitUntil(() => recentNotifications.getState().value !== undefined)

		for (const { id } of [doctor, colleague]) {
			await sendPush(context, [id], {
				kind: 'credentialDecision',
				targetId: id,
				createdAt: Date.now()
			})
		}

		await waitUntil(() => pushGateway.receivedPushes.length > 0)
		expect(pushGateway.receivedPushes).toMatchObject([{ targetId: colleague.id }])
	})
})

describe('a replaced device', () => {
	it('is refused by Firestore at once', async () => {
		const { firestore } = (await createSignedInDevice(doctor)).dependencies.firebase

		await replaceDevice(doctor)

		await expect(fetchRecord(doc(firestore, 'users', doctor.id))).rejects.toMatchObject({
			code: 'permission-denied'
		})
	})

	it('signs out by itself and erases its key', async () => {
		const { session, sessionStore } = await openTestSession(doctor)

		await replaceDevice(doctor)

		expect(await waitForStatus(sessionStore, 'signedOut')).toMatchObject({
			reason: 'device-replaced'
		})
		expect(await findDeviceKeyPair(session)).toBeNull()
	})
})

describe('a revoked sign-in', () => {
	it('signs out and keeps the device key', async () => {
		const { session, sessionStore } = await openTestSession(doctor)

		await doctor.updateUser({ minSessionNumber: 2 })

		expect(await waitForStatus(sessionStore, 'signedOut')).toMatchObject({
			reason: 'session-revoked'
		})
		expect(await findDeviceKeyPair(session)).toMatchObject({ publicKey: doctor.publicKey })
	})
})

describe('secure storage', () => {
	it('opens the same data on a retry after it throws once', async () => {
		const { device, session } = await openTestSession(doctor)
		await session.storage.writeValue('draft', 'text')
		await device.restart()
		jest.spyOn(device.dependencies.keyStore, 'getSecret').mockRejectedValueOnce(
			new Error('The keychain is locked')
		)
		const { sessionStore } = startDeviceServices(device)

		const { retryOpening } = await waitForStatus(sessionStore, 'failed')
		await retryOpening()

		const { storage } = await waitForSession(sessionStore)
		expect(await storage.readValue('draft')).toBe('text')
	})

	it('keeps a new key whose registration lost its response, and the retry adds no version', async () => {
		const device = await createTestDevice()
		await device.signIn(await signInAgain(doctor), { hasDeviceKey: false })
		const session = await openDeviceSession(device)
		device.network.functions.loseResponses()
		await expect(
			registerDeviceKey(session, { shouldReplaceDevice: true })
		).rejects.toMatchObject({ code: 'unavailable' })
		const { publicKey } = await doctor.readUser()

		device.network.functions.restoreConnections()
		const keyPair = await registerDeviceKey(session, { shouldReplaceDevice: true })

		expect(keyPair.publicKey).toBe(publicKey)
		expect(await doctor.readUser()).toMatchObject({ keyVersion: 2 })
	})
})
