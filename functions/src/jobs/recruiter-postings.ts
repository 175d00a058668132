import type { ApiInput } from '@core/api/operations'
import type { Page } from '@core/api/page'
import type { JobPosting, RecruiterPosting } from '@core/jobs/posting'

import type { RequestContext } from '../platform/context'
import { readPage } from '../platform/documents'
import { readApplicantCounts } from './applicant-counts'
import { getOwnPosting, queryRecruiterPostings } from './posting-store'

export async function listRecruiterPostings(
	{ caller, firestore }: RequestContext,
	{ status, cursor }: ApiInput<'listRecruiterPostings'>
): Promise<Page<RecruiterPosting>> {
	const postings = queryRecruiterPostings(firestore, caller.id).where(
		'hospitalName',
		'==',
		caller.recruiterHospitalName
	)
	const { items, nextCursor } = await readPage<JobPosting>(
		status ? postings.where('status', '==', status) : postings,
		{ orderBy: { updatedAt: 'desc' }, cursor }
	)
	const counts = await readApplicantCounts(
		firestore,
		items.map(({ id }) => id)
	)
	return {
		items: items.map((posting, index) => ({
			...posting,
			applicantCounts: counts[index] ?? {}
		})),
		nextCursor
	}
}

export async function getRecruiterPosting(
	context: RequestContext,
	{ postingId }: ApiInput<'getRecruiterPosting'>
): Promise<RecruiterPosting> {
	const [posting, [applicantCounts = {}]] = await Promise.all([
		getOwnPosting(context, postingId),
		readApplicantCounts(context.firestore, [postingId])
	])
	return { ...posting, applicantCounts }
}
