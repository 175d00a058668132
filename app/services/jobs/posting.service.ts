import {
	type CollectionReference,
	type Query,
	collection,
	deleteDoc,
	doc,
	documentId,
	limit,
	query,
	setDoc,
	where
} from 'firebase/firestore'

import { toApiError } from '@core/api/api-error'
import type { Cursor, Page } from '@core/api/page'
import type { Application, ApplicationStatus } from '@core/jobs/application'
import {
	type JobPosting,
	type PostingFilters,
	type PublishedPosting,
	getPostingPath,
	isPostingVisible
} from '@core/jobs/posting'
import { getSeoulDate } from '@core/time/seoul-date'

import {
	commitWrite,
	fetchCount,
	fetchPage,
	fetchRecord,
	fetchRecords
} from '../firestore/documents'
import type { Session } from '../session/session'
import { queryApplications } from './application.service'

/** Firestore bills a count as one read for each 1,000 matches. */
export const MAX_COUNTED_POSTINGS = 1000

/** A posting, with what the signed-in member has done about it. */
export interface PostingListing extends PublishedPosting {
	isSaved: boolean
	applicationStatus: ApplicationStatus | null
}

interface MemberActivity {
	savedPostings: { id: string }[]
	applications: Application[]
}

function getSavedPostings({ firestore, userId }: Session): CollectionReference {
	return collection(firestore, 'users', userId, 'savedPostings')
}

function queryOpenPostings({ firestore }: Session, filters: PostingFilters): Query {
	const constraints = Object.entries(filters)
		.filter(([, value]) => value !== null)
		.map(([field, value]) => where(field, '==', value))
	return query(
		collection(firestore, 'jobPostings'),
		where('status', '==', 'open'),
		...constraints
	)
}

function queryUnexpiredPostings(session: Session, filters: PostingFilters): Query {
	return query(
		queryOpenPostings(session, filters),
		where('deadline', '>=', getSeoulDate(Date.now()))
	)
}

function fetchOwnApplications(session: Session, postingIds: string[]): Promise<Application[]> {
	return fetchRecords(
		queryApplications(session, 'applicant', where('postingId', 'in', postingIds))
	)
}

async function fetchMemberActivity(
	session: Session,
	postingIds: string[]
): Promise<MemberActivity> {
	const [savedPostings, applications] = await Promise.all([
		fetchRecords<{ id: string }>(
			query(getSavedPostings(session), where(documentId(), 'in', postingIds))
		),
		fetchOwnApplications(session, postingIds)
	])
	return { savedPostings, applications }
}

function toListing(
	posting: PublishedPosting,
	{ savedPostings, applications }: MemberActivity
): PostingListing {
	return {
		...posting,
		isSaved: savedPostings.some(({ id }) => id === posting.id),
		applicationStatus:
			applications.find(({ postingId }) => postingId === posting.id)?.status ?? null
	}
}

/** The nearest deadline comes first. */
export async function fetchPostingPage(
	session: Session,
	filters: PostingFilters,
	cursor: Cursor | null
): Promise<Page<PostingListing>> {
	const { items, nextCursor } = await fetchPage<PublishedPosting>(
		queryUnexpiredPostings(session, filters),
		{ orderBy: { deadline: 'asc' }, cursor }
	)
	if (items.length === 0) return { items: [], nextCursor }

	const postingIds = items.map(({ id }) => id)
	const activity = await fetchMemberActivity(session, postingIds)
	return { items: items.map(posting => toListing(posting, activity)), nextCursor }
}

/** The most recently saved comes first. A page omits closed postings, and can hold expired ones. */
export async function fetchSavedPostingPage(
	session: Session,
	filters: PostingFilters,
	cursor: Cursor | null
): Promise<Page<PostingListing>> {
	const savedPage = await fetchPage<{ id: string }>(getSavedPostings(session), {
		orderBy: { createdAt: 'desc' },
		cursor
	})
	const savedIds = savedPage.items.map(({ id }) => id)
	if (savedIds.length === 0) return { ...savedPage, items: [] }

	const [postings, applications] = await Promise.all([
		fetchRecords<PublishedPosting>(
			query(queryOpenPostings(session, filters), where('id', 'in', savedIds))
		),
		fetchOwnApplications(session, savedIds)
	])
	const activity = { savedPostings: savedPage.items, applications }
	postings.sort((first, second) => savedIds.indexOf(first.id) - savedIds.indexOf(second.id))
	return { ...savedPage, items: postings.map(posting => toListing(posting, activity)) }
}

export function fetchPostingCount(session: Session, filters: PostingFilters): Promise<number> {
	return fetchCount(query(queryUnexpiredPostings(session, filters), limit(MAX_COUNTED_POSTINGS)))
}

async function fetchPosting({ firestore }: Session, postingId: string): Promise<JobPosting | null> {
	try {
		return await fetchRecord<JobPosting>(doc(firestore, getPostingPath(postingId)))
	} catch (error) {
		// The rule reads the posting's status, so it also refuses a posting that does not exist.
		if (toApiError(error).code === 'permission-denied') return null
		throw error
	}
}

/** Resolves to null for a posting that is absent, unpublished or removed. */
export async function fetchPostingListing(
	session: Session,
	postingId: string
): Promise<PostingListing | null> {
	const [posting, activity] = await Promise.all([
		fetchPosting(session, postingId),
		fetchMemberActivity(session, [postingId])
	])
	return isPostingVisible(posting) ? toListing(posting, activity) : null
}

export function setPostingSaved(
	session: Session,
	postingId: string,
	isSaved: boolean
): Promise<void> {
	const reference = doc(getSavedPostings(session), postingId)
	return commitWrite(session, () =>
		isSaved ? setDoc(reference, { createdAt: Date.now() }) : deleteDoc(reference)
	)
}
