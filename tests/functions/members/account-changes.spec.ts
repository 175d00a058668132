import { createId } from '@core/id'

import { findOrCreateUser } from '@functions/account/find-or-create-user'

import { createModerator, createVerifiedDoctor, signInAgain } from '@tests/support/accounts'
import { createServerContext } from '@tests/support/server-context'

let context
let moderator
let doctor

beforeEach(async () => {
	context = createServerContext()
	doctor = await createVerifiedDoctor(context)
	moderator = await createModerator(context)
})

describe('changeMemberEmail', () => {
	const NEW_EMAIL = 'new@example.com'

	function changeEmail(email = NEW_EMAIL) {
		return moderator.callApi('changeMemberEmail', {
			userId: doctor.id,
			email,
			reason: 'Changed hospitals'
		})
	}

	it('makes the normalised address sign in to the same account', async () => {
		await changeEmail(' New@Example.COM ')

		expect(await findOrCreateUser(context, { email: NEW_EMAIL, language: 'en' })).toMatchObject(
			{ id: doctor.id }
		)
	})

	it('ends existing sign-ins and admits the next one', async () => {
		await changeEmail()

		await expect(doctor.callApi('checkSession', {})).rejects.toMatchObject({
			code: 'session-revoked'
		})
		await expect((await signInAgain(doctor)).callApi('checkSession', {})).resolves.toBeNull()
	})

	it('tells both addresses', async () => {
		await changeEmail()

		expect(context.sentMails.map(mail => mail.to)).toEqual([doctor.email, NEW_EMAIL])
	})

	it('makes the new address searchable', async () => {
		await changeEmail()

		const { items } = await moderator.callApi('searchMembers', { query: 'new@', filter: 'all' })
		expect(items).toMatchObject([{ id: doctor.id }])
	})

	it('refuses another account’s address', async () => {
		await expect(changeEmail(moderator.email)).rejects.toMatchObject({ code: 'email-in-use' })
	})
})

describe('adjustMemberPoints', () => {
	function adjustPoints(delta: number, entryId = createId()) {
		return moderator.callApi('adjustMemberPoints', {
			userId: doctor.id,
			entryId,
			delta,
			reason: 'Correction'
		})
	}

	it('adds and subtracts', async () => {
		await adjustPoints(500)
		await adjustPoints(-200)

		expect(await doctor.readUser()).toMatchObject({ pointBalance: 300 })
	})

	it('applies and audits a retry once', async () => {
		await adjustPoints(500, 'entry')
		await adjustPoints(500, 'entry')

		expect(await moderator.callApi('getMemberDetail', { userId: doctor.id })).toMatchObject({
			pointBalance: 500,
			history: [{ action: 'adjustMemberPoints', reason: 'Correction' }]
		})
	})

	it('refuses a retry with another amount', async () => {
		await adjustPoints(5000, 'entry')

		await expect(adjustPoints(500, 'entry')).rejects.toMatchObject({ code: 'already-saved' })
	})

	it('refuses to take the balance below 0', async () => {
		await expect(adjustPoints(-1)).rejects.toMatchObject({ code: 'insufficient-points' })
	})

	it.each([0, 1.5, 1_000_001])('refuses delta=%d', async delta => {
		await expect(adjustPoints(delta)).rejects.toMatchObject({ code: 'invalid-input' })
	})
})
