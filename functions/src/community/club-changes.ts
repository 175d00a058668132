import { ApiError } from '@core/api/api-error'
import type { ApiInput } from '@core/api/operations'
import { getClubBoardId } from '@core/community/board'

import { assertNotBanned } from '../moderation/posting-ban'
import { assertSameRequest } from '../platform/assert-same-request'
import type { RequestContext, ServerContext } from '../platform/context'
import { deleteMatches, findRecord, getRecord, processInBatches } from '../platform/documents'
import { retryOnConflict } from '../platform/retry-on-conflict'
import { assertCanJoinClub } from './club-membership'
import {
	type ClubMembership,
	type ClubRecord,
	getClubReference,
	getMembershipPath
} from './club-record'
import { removePost } from './delete-post'
import { getSearchTerms } from './text-search'

export function createClub(
	context: RequestContext,
	{ clubId, ...details }: ApiInput<'createClub'>
): Promise<void> {
	const { caller, firestore } = context
	const reference = getClubReference(firestore, clubId)

	return retryOnConflict(async () => {
		const [storedClub] = await Promise.all([
			findRecord<ClubRecord>(reference),
			assertNotBanned(context)
		])
		if (storedClub?.ownerId === caller.id) return assertSameRequest(storedClub, details)
		if (storedClub) throw new ApiError('conflict', `clubId=${clubId} is in use`)
		assertCanJoinClub(context, details)

		const createdAt = context.getTime()
		const club: ClubRecord = {
			...details,
			id: clubId,
			ownerId: caller.id,
			memberCount: 1,
			searchTerms: getSearchTerms(details.name, details.description),
			createdAt
		}
		const membership: ClubMembership = { clubId, userId: caller.id, joinedAt: createdAt }
		await firestore
			.batch()
			.create(reference, club)
			.set(firestore.doc(getMembershipPath(clubId, caller.id)), membership)
			.commit()
	})
}

export async function updateClub(
	context: RequestContext,
	{ clubId, ...details }: ApiInput<'updateClub'>
): Promise<void> {
	const reference = getClubReference(context.firestore, clubId)
	const [club] = await Promise.all([getRecord<ClubRecord>(reference), assertNotBanned(context)])
	if (club.ownerId !== context.caller.id)
		throw new ApiError('permission-denied', `The caller does not own clubId=${clubId}`)
	await reference.update({
		...details,
		searchTerms: getSearchTerms(details.name, details.description)
	})
}

/** Deletes the club with its members and posts. Repeating it completes an interrupted run. */
export async function removeClub(context: ServerContext, clubId: string): Promise<void> {
	const { firestore } = context
	const reference = getClubReference(firestore, clubId)
	// The club goes first, so that nobody joins or posts during the rest.
	await reference.delete()
	await Promise.all([
		deleteMatches(reference.collection('clubMembers')),
		processInBatches(
			firestore.collection('posts').where('boardId', '==', getClubBoardId(clubId)).select(),
			posts => Promise.all(posts.map(post => removePost(context, post.id)))
		)
	])
}
