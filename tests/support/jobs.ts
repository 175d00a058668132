import { createId } from '@core/id'
import { type Application, getApplicationPath } from '@core/jobs/application'
import { type PublishedPosting, getPostingPath } from '@core/jobs/posting'
import type { PostingDetails } from '@core/jobs/posting.schema'
import { type Resume, getResumePath } from '@core/jobs/resume'
import { addDays, getSeoulDate } from '@core/time/seoul-date'

import type { ServerContext } from '@functions/platform/context'
import { findRecord } from '@functions/platform/documents'

import type { TestAccount } from './accounts'

export function buildPostingDetails(
	context: ServerContext,
	overrides: Partial<PostingDetails> = {}
): PostingDetails {
	return {
		title: `Hospitalist ${createId()}`,
		department: 'internalMedicine',
		region: 'KR-11',
		hospitalSize: 'tertiary',
		salaryText: '₩15M a month, net',
		body: 'Ward care on weekdays.',
		deadline: addDays(getSeoulDate(context.getTime()), 14),
		contactEmail: 'careers@hospital.test',
		contactPhone: '02-000-0140',
		...overrides
	}
}

export function readPosting({ firestore }: ServerContext, postingId: string) {
	return findRecord<PublishedPosting>(firestore.doc(getPostingPath(postingId)))
}

export async function createJobPosting(
	recruiter: TestAccount,
	overrides: Partial<PostingDetails> = {}
) {
	const postingId = createId()
	await recruiter.callApi('publishPosting', {
		postingId,
		details: buildPostingDetails(recruiter.context, overrides)
	})
	return readPosting(recruiter.context, postingId)
}

/** Resolves to the draft's id. */
export async function createPostingDraft(recruiter: TestAccount) {
	const postingId = createId()
	await recruiter.callApi('savePostingDraft', {
		postingId,
		draft: buildPostingDetails(recruiter.context)
	})
	return postingId
}

export function buildResume(
	{ id, email }: { id: string; email: string },
	overrides: Partial<Resume> = {}
): Resume {
	return {
		userId: id,
		contactEmail: email,
		contactPhone: '010-0000-4821',
		introduction: 'Five years of ward care.',
		entries: [
			{
				type: 'experience',
				org: 'Daon Hospital',
				from: '2022-03',
				to: null,
				note: 'Hospitalist'
			}
		],
		updatedAt: 1,
		...overrides
	}
}

export function storeResume(account: TestAccount, overrides: Partial<Resume> = {}) {
	return account.context.firestore
		.doc(getResumePath(account.id))
		.set(buildResume(account, overrides))
}

export function readApplication({ context, id }: TestAccount, posting: { id: string }) {
	return findRecord<Application>(
		context.firestore.doc(getApplicationPath({ postingId: posting.id, applicantId: id }))
	)
}

/** Stores a resume and applies with it. */
export async function createApplication(applicant: TestAccount, posting: { id: string }) {
	await storeResume(applicant)
	await applicant.callApi('submitApplication', { postingId: posting.id })
	return readApplication(applicant, posting)
}

/** Resolves to the request's id. */
export async function createRecruiterRequest(doctor: TestAccount, requestId = createId()) {
	await doctor.callApi('requestRecruiterRights', {
		requestId,
		hospitalName: 'Daon Hospital',
		note: 'Head of medicine'
	})
	return requestId
}
