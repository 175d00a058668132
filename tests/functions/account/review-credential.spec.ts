import { listRecords } from '@functions/platform/documents'

import {
	createAccount,
	createModerator,
	createPendingDoctor,
	createRejectedDoctor,
	createVerifiedStudent
} from '@tests/support/accounts'
import { submitCredential } from '@tests/support/credentials'
import { createServerContext } from '@tests/support/server-context'
import { readAuditEntries } from '@tests/support/stored-documents'

const REASON = 'The photo is blurred.'

let context
let moderator

beforeEach(async () => {
	context = createServerContext()
	moderator = await createModerator(context)
})

async function createApplication(details) {
	const applicant = await createAccount(context)
	return { applicant, ...(await submitCredential(applicant, details)) }
}

function listDocuments(collectionPath) {
	return listRecords(context.firestore.collection(collectionPath))
}

describe('the queue', () => {
	it('lists undecided credentials, oldest first', async () => {
		await Promise.all([
			createPendingDoctor(context, { name: 'Second', createdAt: 2 }),
			createPendingDoctor(context, { name: 'First', createdAt: 1 }),
			createRejectedDoctor(context)
		])

		const { items } = await moderator.callApi('listCredentials', { decision: null })

		expect(items.map(({ name }) => name)).toEqual(['First', 'Second'])
	})

	it('lets the moderator download the photo', async () => {
		const { credentialId } = await createApplication()

		const { imageUrls } = await moderator.callApi('getCredentialReview', { credentialId })

		expect((await fetch(imageUrls[0])).status).toBe(200)
	})
})

describe('the duplicate warning', () => {
	async function getDuplicate(details) {
		const { credentialId } = await createApplication(details)
		return (await moderator.callApi('getCredentialReview', { credentialId })).duplicate
	}

	it('reports an applicant who typed the same licence number differently', async () => {
		await createApplication({ number: '12345' })

		expect(await getDuplicate({ number: '제 012345 호' })).toBe('pending')
	})

	it.each([
		['approved', 'approveCredential'],
		[null, 'rejectCredential']
	])('is %p after %s on the other account', async (expected, operation) => {
		const { credentialId } = await createApplication({ number: '12345' })
		await moderator.callApi(operation, { credentialId, reason: REASON })

		expect(await getDuplicate({ number: '12345' })).toBe(expected)
	})

	it('ignores the same student number at another school', async () => {
		await createApplication({ role: 'student', school: '고려대학교' })

		expect(await getDuplicate({ role: 'student', school: '경희대학교' })).toBeNull()
	})
})

describe('approveCredential', () => {
	it('verifies the account and sets its claim', async () => {
		const { applicant, credentialId } = await createApplication()

		await moderator.callApi('approveCredential', { credentialId })

		expect(await applicant.readUser()).toMatchObject({ verification: 'verified' })
		expect((await context.auth.getUser(applicant.id)).customClaims).toEqual({ verified: true })
	})

	it('publishes a profile without the address or the licence number', async () => {
		const { applicant, credentialId } = await createApplication({ number: '98765' })

		await moderator.callApi('approveCredential', { credentialId })

		const profiles = await listDocuments('profiles')
		expect(profiles).toMatchObject([
			{ id: applicant.id, name: '김서연', publicKey: applicant.keyPair.publicKey }
		])
		expect(JSON.stringify(profiles)).not.toMatch(/"98765"|@/)
	})

	it('changes a member’s role and keeps their biography', async () => {
		const student = await createVerifiedStudent(context, { biography: 'Class of 2027' })
		const { credentialId } = await submitCredential(student, { role: 'doctor' })

		await moderator.callApi('approveCredential', { credentialId })

		expect(await listDocuments('profiles')).toMatchObject([
			{ role: 'doctor', school: null, biography: 'Class of 2027' }
		])
	})

	it('publishes no profile for an applicant who has asked for deletion', async () => {
		const { applicant, credentialId } = await createApplication()
		await applicant.updateUser({ accountStatus: 'deleting' })

		await Promise.allSettled([moderator.callApi('approveCredential', { credentialId })])

		expect(await listDocuments('profiles')).toEqual([])
	})
})

describe('rejectCredential', () => {
	it('gives the applicant the reason, in the app and by e-mail', async () => {
		const { applicant, credentialId } = await createApplication()

		await moderator.callApi('rejectCredential', { credentialId, reason: REASON })

		expect(await applicant.readUser()).toMatchObject({
			verification: 'rejected',
			rejectReason: REASON
		})
		expect(context.sentMails[0].text).toContain(REASON)
	})

	it('leaves a member verified under their previous credential', async () => {
		const student = await createVerifiedStudent(context)
		const { credentialId } = await submitCredential(student, { role: 'doctor' })

		await moderator.callApi('rejectCredential', { credentialId, reason: REASON })

		expect(await student.readUser()).toMatchObject({
			verification: 'verified',
			role: 'student'
		})
	})
})

describe.each(['approveCredential', 'rejectCredential'])('a decision by %s', operation => {
	it('deletes the photo', async () => {
		const { credentialId, imagePath } = await createApplication()

		await moderator.callApi(operation, { credentialId, reason: REASON })

		expect(await context.mediaStore.hasObject(imagePath)).toBe(false)
		expect(await moderator.callApi('getCredentialReview', { credentialId })).toMatchObject({
			imageUrls: []
		})
	})

	it('is audited, e-mailed and pushed once when the request is repeated', async () => {
		const { applicant, credentialId } = await createApplication()

		await moderator.callApi(operation, { credentialId, reason: REASON })
		await moderator.callApi(operation, { credentialId, reason: REASON })

		expect(await readAuditEntries(context)).toMatchObject([
			{ action: operation, moderatorId: moderator.id, targetId: credentialId }
		])
		expect(context.sentMails).toMatchObject([{ to: applicant.email }])
		expect(context.sentPushes).toMatchObject([
			{ userId: applicant.id, payload: { kind: 'credentialDecision' } }
		])
	})
})

it('lets only one of two simultaneous moderators decide', async () => {
	const { credentialId } = await createApplication()
	const secondModerator = await createModerator(context)

	const results = await Promise.allSettled([
		moderator.callApi('approveCredential', { credentialId }),
		secondModerator.callApi('rejectCredential', { credentialId, reason: REASON })
	])

	expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
		{ reason: { code: 'credential-already-decided' } }
	])
	expect(await readAuditEntries(context)).toHaveLength(1)
})
