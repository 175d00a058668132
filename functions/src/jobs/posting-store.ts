import type { Firestore, Query, Transaction } from 'firebase-admin/firestore'

import { ApiError } from '@core/api/api-error'
import {
	type JobPosting,
	type PublishedPosting,
	getPostingPath,
	isPostingVisible
} from '@core/jobs/posting'

import { writeJobEvent } from '../calendar/job-event'
import type { RequestContext } from '../platform/context'
import { findRecord } from '../platform/documents'

const REMOVED_FIELDS = {
	isRemoved: true,
	body: '',
	salaryText: '',
	contactEmail: '',
	contactPhone: ''
}

function createNotFoundError(postingId: string): ApiError {
	return new ApiError('not-found', `The caller has no access to a posting with id=${postingId}`)
}

export function queryRecruiterPostings(firestore: Firestore, recruiterId: string): Query {
	return firestore.collection('jobPostings').where('recruiterId', '==', recruiterId)
}

/** Throws `not-found` unless members can see the posting. */
export async function getPublishedPosting(
	firestore: Firestore,
	postingId: string
): Promise<PublishedPosting> {
	const posting = await findRecord<JobPosting>(firestore.doc(getPostingPath(postingId)))
	if (!isPostingVisible(posting)) throw createNotFoundError(postingId)
	return posting
}

/** Resolves to null when `postingId` is unused, and throws `not-found` when it is another recruiter's. */
export async function findOwnPosting(
	{ caller, firestore }: RequestContext,
	postingId: string,
	transaction?: Transaction
): Promise<JobPosting | null> {
	const reference = firestore.doc(getPostingPath(postingId))
	const posting = await findRecord<JobPosting>(reference, transaction)
	if (posting && posting.recruiterId !== caller.id) throw createNotFoundError(postingId)
	return posting
}

export async function getOwnPosting(
	context: RequestContext,
	postingId: string
): Promise<JobPosting> {
	const posting = await findOwnPosting(context, postingId)
	if (!posting) throw createNotFoundError(postingId)
	return posting
}

/** Stores `next`, and brings its calendar event into line in the same commit. */
export function writePosting(
	firestore: Firestore,
	transaction: Transaction,
	previous: JobPosting | null,
	next: JobPosting
): void {
	transaction.set(firestore.doc(getPostingPath(next.id)), next)
	writeJobEvent(
		firestore,
		transaction,
		previous?.status === 'open' ? previous : null,
		next.status === 'open' ? next : null
	)
}

/** Does nothing to a draft or an absent posting. */
export function commitPostingClosure(
	firestore: Firestore,
	postingId: string,
	changes: Partial<PublishedPosting> = {}
): Promise<void> {
	const reference = firestore.doc(getPostingPath(postingId))
	return firestore.runTransaction(async transaction => {
		const posting = await findRecord<JobPosting>(reference, transaction)
		if (!posting || posting.status === 'draft') return
		writePosting(firestore, transaction, posting, { ...posting, ...changes, status: 'closed' })
	})
}

/** Closes the posting and erases its text. The record stays, since applications refer to it. */
export function removePosting(firestore: Firestore, postingId: string): Promise<void> {
	return commitPostingClosure(firestore, postingId, REMOVED_FIELDS)
}
