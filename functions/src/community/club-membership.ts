import { FieldValue, type Firestore } from 'firebase-admin/firestore'

import { ApiError } from '@core/api/api-error'
import type { ApiInput } from '@core/api/operations'
import type { Club } from '@core/community/club'
import { canJoinClub } from '@core/community/posting-policy'

import type { RequestContext } from '../platform/context'
import { retryOnConflict } from '../platform/retry-on-conflict'
import { getClub } from './club-queries'
import { type ClubMembership, getClubReference, getMembershipPath } from './club-record'

export function assertCanJoinClub(
	{ caller }: RequestContext,
	club: Pick<Club, 'isStudentClub'>
): void {
	if (!canJoinClub(caller, club))
		throw new ApiError('doctors-only', `role=${caller.role} requires isStudentClub=true`)
}

/**
 * Gives a club whose owner is not a member to its longest-standing member. Every join and leave
 * writes the club, so the precondition fails if the members changed after they were read.
 */
export function syncClubOwner(firestore: Firestore, clubId: string): Promise<void> {
	const reference = getClubReference(firestore, clubId)
	const members = reference.collection('clubMembers')

	return retryOnConflict(async () => {
		const club = await reference.get()
		if (!club.exists) return
		const ownerId: string | null = club.get('ownerId')
		if (ownerId !== null && (await members.doc(ownerId).get()).exists) return

		const { docs } = await members.orderBy('joinedAt').limit(1).get()
		await reference.update(
			{ ownerId: docs[0]?.id ?? null },
			{ lastUpdateTime: club.updateTime }
		)
	})
}

export async function joinClub(
	context: RequestContext,
	{ clubId }: ApiInput<'joinClub'>
): Promise<void> {
	const { caller, firestore } = context
	await retryOnConflict(async () => {
		const club = await getClub(context, { clubId })
		if (club.isMember) return
		assertCanJoinClub(context, club)

		const membership: ClubMembership = {
			clubId,
			userId: caller.id,
			joinedAt: context.getTime()
		}
		await firestore
			.batch()
			.update(getClubReference(firestore, clubId), { memberCount: FieldValue.increment(1) })
			.create(firestore.doc(getMembershipPath(clubId, caller.id)), membership)
			.commit()
	})
	await syncClubOwner(firestore, clubId)
}

export async function removeClubMember(
	firestore: Firestore,
	clubId: string,
	userId: string
): Promise<void> {
	await retryOnConflict(async () => {
		const membership = await firestore.doc(getMembershipPath(clubId, userId)).get()
		if (!membership.exists) return
		await firestore
			.batch()
			.update(getClubReference(firestore, clubId), { memberCount: FieldValue.increment(-1) })
			.delete(membership.ref, { exists: true })
			.commit()
	})
	await syncClubOwner(firestore, clubId)
}

export function leaveClub(
	{ caller, firestore }: RequestContext,
	{ clubId }: ApiInput<'leaveClub'>
): Promise<void> {
	return removeClubMember(firestore, clubId, caller.id)
}
