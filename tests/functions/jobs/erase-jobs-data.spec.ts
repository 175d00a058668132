import { eraseJobsData } from '@functions/jobs/erase-jobs-data'

import { createRecruiter, createVerifiedDoctor } from '@tests/support/accounts'
import {
	createApplication,
	createJobPosting,
	createPostingDraft,
	createRecruiterRequest,
	readApplication,
	readPosting
} from '@tests/support/jobs'
import { createServerContext } from '@tests/support/server-context'
import { readAllDocuments } from '@tests/support/stored-documents'

let context, recruiter, applicant, posting

beforeEach(async () => {
	context = createServerContext()
	recruiter = await createRecruiter(context)
	applicant = await createVerifiedDoctor(context)
	posting = await createJobPosting(recruiter, {
		body: 'Ask for Park Jiho.',
		contactEmail: recruiter.email
	})
	await createApplication(applicant, posting)
})

describe('eraseJobsData', () => {
	it('deletes an applicant’s resume, applications, bookmarks and requests', async () => {
		await createRecruiterRequest(applicant)
		await context.firestore
			.doc(`users/${applicant.id}/savedPostings/${posting.id}`)
			.set({ createdAt: 1 })

		await eraseJobsData(context, applicant.id)

		const paths = Object.keys(await readAllDocuments(context.firestore))
		expect(
			paths.filter(path => /resumes|applications|savedPostings|recruiterRequests/.test(path))
		).toEqual([])
	})

	it('lowers the applicant count once when run twice', async () => {
		await Promise.all([
			eraseJobsData(context, applicant.id),
			eraseJobsData(context, applicant.id)
		])

		expect(
			await recruiter.callApi('getRecruiterPosting', { postingId: posting.id })
		).toMatchObject({ applicantCounts: { submitted: 0 } })
	})

	it('closes a recruiter’s postings and deletes their drafts', async () => {
		const draftId = await createPostingDraft(recruiter)

		await eraseJobsData(context, recruiter.id)

		expect(await readPosting(context, posting.id)).toMatchObject({ status: 'closed' })
		expect(await readPosting(context, draftId)).toBeNull()
	})

	it('leaves applicants their applications, without the recruiter’s name or address', async () => {
		await recruiter.callApi('setApplicationStatus', {
			postingId: posting.id,
			applicantId: applicant.id,
			status: 'interview',
			note: 'Call Park Jiho'
		})

		await eraseJobsData(context, recruiter.id)

		const application = await readApplication(applicant, posting)
		expect(application.status).toBe('interview')
		expect(JSON.stringify([application, await readPosting(context, posting.id)])).not.toMatch(
			new RegExp(`Jiho|${recruiter.email}`)
		)
	})
})
