import { DAY_MS } from '@core/time/durations'

import { processDeletionRequests } from '@functions/deletion/delete-account'

import {
	createModerator,
	createPendingDoctor,
	createRejectedDoctor,
	createSuspendedDoctor,
	createVerifiedDoctor,
	readProfile,
	signInAgain
} from '@tests/support/accounts'
import { createServerContext } from '@tests/support/server-context'

async function createRequest(createAccount = createVerifiedDoctor) {
	const context = createServerContext()
	context.setTime('2027-03-01T00:00:00Z')
	const account = await createAccount(context, { biography: 'Night float' })
	const { dueAt } = await account.callApi('requestDeletion', { shouldEraseContent: false })
	return { context, account, dueAt }
}

describe('requestDeletion', () => {
	it('is due after seven days', async () => {
		const { dueAt } = await createRequest()

		expect(dueAt).toBe(Date.parse('2027-03-08T00:00:00Z'))
	})

	it('shows its due date at the next sign-in', async () => {
		const { account, dueAt } = await createRequest()

		const { callApi } = await signInAgain(account)

		expect(await callApi('getDeletionRequest', {})).toMatchObject({ dueAt })
	})

	it('hides the profile at once', async () => {
		const { account } = await createRequest()

		expect(await readProfile(account)).toBeUndefined()
	})

	it('makes the API refuse a token issued before it', async () => {
		const { account } = await createRequest()

		await expect(account.callApi('cancelDeletion', {})).rejects.toMatchObject({
			code: 'session-revoked'
		})
	})

	it('e-mails the due date', async () => {
		const { context, account } = await createRequest()

		expect(context.sentMails).toMatchObject([
			{ to: account.email, text: expect.stringContaining('2027-03-08') }
		])
	})

	it.each([
		['pending', createPendingDoctor],
		['rejected', createRejectedDoctor]
	])('is open to a %s user', async (_, createAccount) => {
		const { account } = await createRequest(createAccount)

		expect(await account.readUser()).toMatchObject({ accountStatus: 'deleting' })
	})

	it('is refused to the last moderator', async () => {
		await expect(createRequest(createModerator)).rejects.toMatchObject({
			code: 'last-moderator'
		})
	})

	it('keeps the due date when repeated', async () => {
		const { context, account, dueAt } = await createRequest()
		context.advanceTime(DAY_MS)
		const { callApi } = await signInAgain(account)

		expect(await callApi('requestDeletion', { shouldEraseContent: true })).toEqual({ dueAt })
	})
})

describe('cancelDeletion', () => {
	it('restores the profile', async () => {
		const { account } = await createRequest()

		await (await signInAgain(account)).callApi('cancelDeletion', {})

		expect(await readProfile(account)).toMatchObject({
			name: account.name,
			biography: 'Night float'
		})
	})

	it('keeps the account past the due date', async () => {
		const { context, account, dueAt } = await createRequest()
		await (await signInAgain(account)).callApi('cancelDeletion', {})
		context.setTime(dueAt)

		await processDeletionRequests(context)

		expect(await account.readUser()).toMatchObject({ accountStatus: 'active' })
	})

	it('does not lift a suspension', async () => {
		const { account } = await createRequest(createSuspendedDoctor)

		await (await signInAgain(account)).callApi('cancelDeletion', {})

		expect(await account.readUser()).toMatchObject({ accountStatus: 'suspended' })
	})

	it('is refused once the deletion has begun', async () => {
		const { context, account, dueAt } = await createRequest()
		context.setTime(dueAt)
		jest.spyOn(context.auth, 'deleteUser').mockRejectedValueOnce(
			new Error('Auth is unavailable')
		)
		await expect(processDeletionRequests(context)).rejects.toThrow('accountCount=1')

		const result = (await signInAgain(account)).callApi('cancelDeletion', {})

		await expect(result).rejects.toMatchObject({ code: 'deletion-started' })
	})
})

describe('the deletion queue', () => {
	it('leaves a request that is not yet due', async () => {
		const { context, account, dueAt } = await createRequest()
		const moderator = await createModerator(context)
		context.setTime(dueAt - 1)

		await processDeletionRequests(context)

		const { items } = await moderator.callApi('listDeletionRequests', { status: 'pending' })
		expect(items).toMatchObject([{ dueAt, account: { email: account.email } }])
	})

	it('completes a request early for a moderator', async () => {
		const { context, account } = await createRequest()
		const moderator = await createModerator(context)

		await moderator.callApi('deleteAccountNow', { userId: account.id })

		const { items } = await moderator.callApi('listDeletionRequests', { status: 'done' })
		expect(items).toMatchObject([{ userId: account.id, account: null }])
	})

	it('does not let a moderator delete an account that made no request', async () => {
		const context = createServerContext()
		const [moderator, doctor] = await Promise.all([
			createModerator(context),
			createVerifiedDoctor(context)
		])

		await expect(
			moderator.callApi('deleteAccountNow', { userId: doctor.id })
		).rejects.toMatchObject({ code: 'not-found' })
	})

	it('sends one confirmation when two runs overlap', async () => {
		const { context, dueAt } = await createRequest()
		context.setTime(dueAt)

		await Promise.all([processDeletionRequests(context), processDeletionRequests(context)])

		expect(
			context.sentMails.filter(({ subject }) => subject.includes('has been deleted'))
		).toHaveLength(1)
	})
})
