import { encodeBase64 } from 'tweetnacl-util'

import { listRecords } from '@functions/platform/documents'

import {
	createAccount,
	createKeyPair,
	createVerifiedDoctor,
	replaceDevice,
	signInAgain
} from '@tests/support/accounts'
import { createServerContext } from '@tests/support/server-context'

let context

beforeEach(() => {
	context = createServerContext()
})

function registerDevice(
	account,
	{ publicKey = createKeyPair().publicKey, shouldReplaceDevice = false } = {}
) {
	return account.callApi('registerDevice', { publicKey, shouldReplaceDevice })
}

describe('the first device', () => {
	it('gets key version 1, without an e-mail', async () => {
		const account = await createAccount(context)

		expect(await registerDevice(account)).toEqual({ keyVersion: 1 })
		expect(context.sentMails).toEqual([])
	})

	it('cannot publish a low-order key', async () => {
		const account = await createAccount(context)

		const result = registerDevice(account, { publicKey: encodeBase64(new Uint8Array(32)) })

		await expect(result).rejects.toMatchObject({ code: 'invalid-input' })
	})
})

describe('another device', () => {
	let doctor

	beforeEach(async () => {
		doctor = await createVerifiedDoctor(context)
	})

	it('is refused until the user agrees to replace the first', async () => {
		const result = registerDevice(await signInAgain(doctor))

		await expect(result).rejects.toMatchObject({ code: 'device-already-registered' })
	})

	it('leaves the first its access when it only signs in', async () => {
		await signInAgain(doctor)

		await expect(doctor.callApi('checkSession', {})).resolves.toBeNull()
	})

	it('takes access from the first at once', async () => {
		await replaceDevice(doctor)

		await expect(doctor.callApi('checkSession', {})).rejects.toMatchObject({
			code: 'device-replaced'
		})
	})

	it('publishes its key in the profile', async () => {
		const { keyPair } = await replaceDevice(doctor)

		const profile = await context.firestore.doc(`profiles/${doctor.id}`).get()
		expect(profile.data()).toMatchObject({ publicKey: keyPair.publicKey, keyVersion: 2 })
	})

	it('keeps the earlier key, which colleagues need for their history', async () => {
		const { keyPair } = await replaceDevice(doctor)

		expect(
			await listRecords(context.firestore.collection(`profiles/${doctor.id}/publicKeys`))
		).toMatchObject([
			{ id: '1', publicKey: doctor.publicKey },
			{ id: '2', publicKey: keyPair.publicKey }
		])
	})

	it('adds one key version and sends one e-mail when its request is repeated', async () => {
		const newDevice = await replaceDevice(doctor)

		const result = await registerDevice(newDevice, {
			publicKey: newDevice.publicKey,
			shouldReplaceDevice: true
		})

		expect(result).toEqual({ keyVersion: 2 })
		expect(context.sentMails).toMatchObject([
			{ to: doctor.email, subject: 'A new device is using your Wardroom account' }
		])
	})

	it('is registered even when the SMTP server fails', async () => {
		jest.spyOn(console, 'error').mockImplementation()
		jest.spyOn(context.mailer, 'sendMail').mockRejectedValue(new Error('ECONNREFUSED'))

		expect(await replaceDevice(doctor)).toMatchObject({ keyVersion: 2 })
	})

	it('must hold the latest sign-in, since it cannot revoke a later one', async () => {
		const earlierSignIn = await signInAgain(doctor)
		await signInAgain(doctor)

		const result = registerDevice(earlierSignIn, { shouldReplaceDevice: true })

		await expect(result).rejects.toMatchObject({ code: 'session-revoked' })
	})
})
