import {
	createAccount,
	createDeletingDoctor,
	createModerator,
	createRecruiter,
	createStaff,
	readProfile
} from '@tests/support/accounts'
import { submitCredential } from '@tests/support/credentials'
import { createJobPosting, readPosting } from '@tests/support/jobs'
import { createServerContext } from '@tests/support/server-context'

const reason = 'Confirmed with the hospital.'

let context
let moderator
let doctor

beforeEach(async () => {
	context = createServerContext()
	moderator = await createModerator(context)
	doctor = await createRecruiter(context, { biography: 'Hospitalist' })
})

describe.each(['suspendMember', 'revokeVerification'])('%s', operation => {
	function runOperation(account = doctor) {
		return moderator.callApi(operation, { userId: account.id, reason })
	}

	it('refuses the member’s existing token at once', async () => {
		await runOperation()

		await expect(doctor.callApi('getOwnRecruiterRequest', {})).rejects.toMatchObject({
			code: 'permission-denied'
		})
	})

	it('hides the profile', async () => {
		await runOperation()

		expect(await readProfile(doctor)).toBeUndefined()
	})

	it('closes a recruiter’s postings', async () => {
		const posting = await createJobPosting(doctor)

		await runOperation()

		expect(await readPosting(context, posting.id)).toMatchObject({ status: 'closed' })
	})

	it('mails the reason once when it is retried', async () => {
		await runOperation()
		await runOperation()

		expect(context.sentMails).toMatchObject([
			{ to: doctor.email, text: expect.stringContaining(reason) }
		])
	})

	it('is audited once when it is retried', async () => {
		await runOperation()
		await runOperation()

		const { history } = await moderator.callApi('getMemberDetail', { userId: doctor.id })
		expect(history).toMatchObject([{ action: operation, moderatorId: moderator.id, reason }])
	})

	it('leaves an account that is being deleted alone', async () => {
		await expect(runOperation(await createDeletingDoctor(context))).rejects.toMatchObject({
			code: 'conflict'
		})
	})
})

describe('restoreMember', () => {
	async function suspendAndRestore({ id: userId }) {
		await moderator.callApi('suspendMember', { userId, reason })
		await moderator.callApi('restoreMember', { userId })
	}

	it('admits the member’s existing token again', async () => {
		await suspendAndRestore(doctor)

		await expect(doctor.callApi('getOwnRecruiterRequest', {})).resolves.toEqual({
			request: null
		})
	})

	it('publishes the same profile again', async () => {
		const profile = await readProfile(doctor)

		await suspendAndRestore(doctor)

		expect(await readProfile(doctor)).toEqual(profile)
	})

	it('gives staff no profile', async () => {
		const staff = await createStaff(context)

		await suspendAndRestore(staff)

		expect(await readProfile(staff)).toBeUndefined()
	})

	it('does not cancel a deletion', async () => {
		const { id: userId } = await createDeletingDoctor(context)

		await expect(moderator.callApi('restoreMember', { userId })).rejects.toMatchObject({
			code: 'conflict'
		})
	})
})

describe('after revokeVerification', () => {
	function revokeVerification() {
		return moderator.callApi('revokeVerification', { userId: doctor.id, reason })
	}

	it('the user is rejected with the reason', async () => {
		await revokeVerification()

		expect(await doctor.readUser()).toMatchObject({
			verification: 'rejected',
			rejectReason: reason,
			latestCredential: { decision: 'rejected' }
		})
	})

	it('new tokens lack the verified claim', async () => {
		await revokeVerification()

		expect((await context.auth.getUser(doctor.id)).customClaims).toEqual({ verified: false })
	})

	it('the real holder of the number is not flagged as a duplicate', async () => {
		const { credentialId } = await submitCredential(await createAccount(context), {
			number: doctor.latestCredential.number
		})
		const reviewBefore = await moderator.callApi('getCredentialReview', { credentialId })

		await revokeVerification()

		const reviewAfter = await moderator.callApi('getCredentialReview', { credentialId })
		expect([reviewBefore.duplicate, reviewAfter.duplicate]).toEqual(['approved', null])
	})

	it('a credential that was waiting leaves the queue, and its photo is deleted', async () => {
		const { imagePath } = await submitCredential(doctor)

		await revokeVerification()

		expect((await moderator.callApi('listCredentials', { decision: null })).items).toEqual([])
		expect(await context.mediaStore.hasObject(imagePath)).toBe(false)
	})

	it('a new approval restores membership without recruiter rights', async () => {
		await revokeVerification()

		const { credentialId } = await submitCredential(doctor)
		await moderator.callApi('approveCredential', { credentialId })

		expect(await doctor.readUser()).toMatchObject({
			verification: 'verified',
			isRecruiter: false
		})
	})
})
