import { hasRecruiterRights } from '@core/account/access'
import type { User } from '@core/account/user'
import { ApiError } from '@core/api/api-error'
import type { ApiInput } from '@core/api/operations'
import {
	type JobPosting,
	type PostingMetadata,
	getLatestDeadline,
	getPostingPath
} from '@core/jobs/posting'
import { getSeoulDate } from '@core/time/seoul-date'

import { assertNotBanned } from '../moderation/posting-ban'
import type { RequestContext } from '../platform/context'
import { getRecord } from '../platform/documents'
import { commitPostingClosure, findOwnPosting, getOwnPosting, writePosting } from './posting-store'

function assertUnpublished(posting: JobPosting | null): void {
	if (posting && posting.status !== 'draft') {
		throw new ApiError(
			'posting-already-published',
			`postingId=${posting.id} has status=${posting.status}`
		)
	}
}

function assertDeadlineInRange(deadline: string, today: string): void {
	const latestDeadline = getLatestDeadline(today)
	if (deadline < today || deadline > latestDeadline) {
		throw new ApiError(
			'deadline-out-of-range',
			`deadline is ${deadline}; the range is ${today} to ${latestDeadline}`
		)
	}
}

function replaceOwnPosting(
	context: RequestContext,
	postingId: string,
	buildPosting: (previous: JobPosting | null, metadata: PostingMetadata) => JobPosting
): Promise<void> {
	const { caller, firestore } = context
	return firestore.runTransaction(async transaction => {
		// Reading the rights again orders this commit against a suspension, which closes every posting.
		const [recruiter, previous] = await Promise.all([
			getRecord<User>(firestore.doc(`users/${caller.id}`), transaction),
			findOwnPosting(context, postingId, transaction)
		])
		if (!hasRecruiterRights(recruiter) || recruiter.recruiterHospitalName === null)
			throw new ApiError('permission-denied', `userId=${caller.id} recruits for no hospital`)

		const next = buildPosting(previous, {
			id: postingId,
			recruiterId: caller.id,
			hospitalName: recruiter.recruiterHospitalName,
			updatedAt: context.getTime()
		})
		writePosting(firestore, transaction, previous, next)
	})
}

export function savePostingDraft(
	context: RequestContext,
	{ postingId, draft }: ApiInput<'savePostingDraft'>
): Promise<void> {
	return replaceOwnPosting(context, postingId, (previous, metadata) => {
		assertUnpublished(previous)
		return { ...metadata, ...draft, status: 'draft' }
	})
}

export async function publishPosting(
	context: RequestContext,
	{ postingId, details }: ApiInput<'publishPosting'>
): Promise<void> {
	await assertNotBanned(context)
	await replaceOwnPosting(context, postingId, (previous, metadata) => {
		const { updatedAt } = metadata
		if (previous?.status === 'closed')
			throw new ApiError('posting-closed', `postingId=${postingId} has status=closed`)
		assertDeadlineInRange(details.deadline, getSeoulDate(updatedAt))

		// An open posting keeps the hospital that its applicants' consent names.
		return previous?.status === 'open'
			? { ...previous, ...details, updatedAt }
			: { ...metadata, ...details, status: 'open', publishedAt: updatedAt, isRemoved: false }
	})
}

export function deletePostingDraft(
	context: RequestContext,
	{ postingId }: ApiInput<'deletePostingDraft'>
): Promise<void> {
	const { firestore } = context
	return firestore.runTransaction(async transaction => {
		assertUnpublished(await findOwnPosting(context, postingId, transaction))
		transaction.delete(firestore.doc(getPostingPath(postingId)))
	})
}

export async function closePosting(
	context: RequestContext,
	{ postingId }: ApiInput<'closePosting'>
): Promise<void> {
	const { status } = await getOwnPosting(context, postingId)
	if (status === 'draft') throw new ApiError('conflict', `postingId=${postingId} is a draft`)
	await commitPostingClosure(context.firestore, postingId)
}
