import { Query } from 'firebase-admin/firestore'

import { deleteAccount } from '@functions/deletion/delete-account'

import {
	createModerator,
	createRecruiter,
	createVerifiedDoctor,
	signInAgain
} from '@tests/support/accounts'
import { submitCredential } from '@tests/support/credentials'
import {
	createApplication,
	createJobPosting,
	readApplication,
	readPosting
} from '@tests/support/jobs'
import { createServerContext } from '@tests/support/server-context'
import { readAllDocuments } from '@tests/support/stored-documents'

let context, moderator, recruiter, applicant, posting

function requestRecruiterDeletion() {
	return recruiter.callApi('requestDeletion', { shouldEraseContent: false })
}

function reportPosting() {
	return applicant.callApi('createReport', {
		target: { type: 'posting', id: posting.id, parentId: null },
		reason: 'privacy',
		note: '',
		revealedEnvelope: null
	})
}

beforeEach(async () => {
	context = createServerContext()
	moderator = await createModerator(context)
	recruiter = await createRecruiter(context)
	applicant = await createVerifiedDoctor(context)
	posting = await createJobPosting(recruiter, { contactEmail: recruiter.email })
})

describe('a recruiter who asks for deletion', () => {
	it('receives no application while the request is pending', async () => {
		await requestRecruiterDeletion()

		await expect(createApplication(applicant, posting)).rejects.toMatchObject({
			code: 'recruiter-unavailable'
		})
	})

	it('receives applications again after cancelling', async () => {
		await requestRecruiterDeletion()

		await (await signInAgain(recruiter)).callApi('cancelDeletion', {})

		expect(await createApplication(applicant, posting)).toMatchObject({ status: 'submitted' })
	})

	it('deletion: leaves no address in an open report on their posting', async () => {
		await reportPosting()
		context.setTime((await requestRecruiterDeletion()).dueAt)

		await deleteAccount(context, recruiter.id)

		const documents = await readAllDocuments(context.firestore)
		expect(JSON.stringify(documents)).not.toContain(recruiter.email)
	})
})

describe('a recruiter who is verified again', () => {
	const STUDENT_DETAILS = { role: 'student', specialty: null, school: 'Hanbit University' }

	async function approveNewCredential(details) {
		const { credentialId } = await submitCredential(recruiter, details)
		await moderator.callApi('approveCredential', { credentialId })
	}

	it('loses the rights and the open postings as a student', async () => {
		await approveNewCredential(STUDENT_DETAILS)

		expect(await recruiter.readUser()).toMatchObject({ isRecruiter: false })
		expect(await readPosting(context, posting.id)).toMatchObject({ status: 'closed' })
	})

	it('loses the open postings when an approval that failed to close them is retried', async () => {
		const { credentialId } = await submitCredential(recruiter, STUDENT_DETAILS)
		const approveCredential = () => moderator.callApi('approveCredential', { credentialId })
		jest.spyOn(Query.prototype, 'get').mockRejectedValueOnce(new Error('The query failed'))
		await expect(approveCredential()).rejects.toThrow('The query failed')

		await approveCredential()

		expect(await readPosting(context, posting.id)).toMatchObject({ status: 'closed' })
	})

	it('keeps both with a new specialty', async () => {
		await approveNewCredential({ specialty: 'neurology' })

		expect(await recruiter.readUser()).toMatchObject({ isRecruiter: true })
		expect(await readPosting(context, posting.id)).toMatchObject({ status: 'open' })
	})
})

it('stops a recruiter who is banned for a posting from publishing another', async () => {
	await reportPosting()
	const { items } = await moderator.callApi('listReportCases', { status: 'open' })

	await moderator.callApi('banAuthor', { caseId: items[0].id, dayCount: 7 })

	await expect(createJobPosting(recruiter)).rejects.toMatchObject({ code: 'posting-banned' })
})

describe('an applicant whose verification is revoked', () => {
	function revokeVerification() {
		return moderator.callApi('revokeVerification', {
			userId: applicant.id,
			reason: 'The licence is not theirs'
		})
	}

	beforeEach(async () => {
		await createApplication(applicant, posting)
		await recruiter.callApi('setApplicationStatus', {
			postingId: posting.id,
			applicantId: applicant.id,
			status: 'interview',
			note: ''
		})
	})

	it('no longer shows the recruiter a verified resume', async () => {
		await revokeVerification()

		expect(await readApplication(applicant, posting)).toMatchObject({
			status: 'withdrawn',
			resumeSnapshot: null
		})
	})

	it('is counted as withdrawn once when the revocation is repeated', async () => {
		await revokeVerification()
		await revokeVerification()

		expect(
			await recruiter.callApi('getRecruiterPosting', { postingId: posting.id })
		).toMatchObject({ applicantCounts: { interview: 0, withdrawn: 1 } })
	})
})
