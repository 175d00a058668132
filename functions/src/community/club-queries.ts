import type { ApiInput } from '@core/api/operations'
import { type Cursor, type Page, type PageRequest, toPage } from '@core/api/page'
import type { Club, ClubMember } from '@core/community/club'
import { LIMITS } from '@core/limits'

import type { ReadContext } from '../platform/context'
import { findRecord, findRecords, getRecord, readPage } from '../platform/documents'
import {
	type ClubMembership,
	type ClubRecord,
	LISTED_CLUB_FIELDS,
	getClubReference,
	getMembershipPath,
	toClub
} from './club-record'
import { readSearchPage } from './text-search'

export async function getClub(
	context: ReadContext,
	{ clubId }: ApiInput<'getClub'>
): Promise<Club> {
	const { caller, firestore } = context
	const [club, membership] = await Promise.all([
		getRecord<ClubRecord>(getClubReference(firestore, clubId)),
		findRecord(firestore.doc(getMembershipPath(clubId, caller.id)))
	])
	return toClub(context, club, membership !== null)
}

export async function searchClubs(
	context: ReadContext,
	{ phrase, cursor }: ApiInput<'searchClubs'>
): Promise<Page<Club>> {
	const { caller, firestore } = context
	const clubs = firestore
		.collection('clubs')
		.where('memberCount', '>', 0)
		.select(...LISTED_CLUB_FIELDS)
	const request: PageRequest = { orderBy: { memberCount: 'desc' }, cursor }
	const { items, nextCursor } = await (phrase === ''
		? readPage<ClubRecord>(clubs, request)
		: readSearchPage<ClubRecord>(clubs, {
				...request,
				phrase,
				getTexts: club => [club.name, club.description]
			}))

	const memberships = await findRecords(
		firestore,
		items.map(club => getMembershipPath(club.id, caller.id))
	)
	return {
		items: items.map((club, index) => toClub(context, club, memberships[index] !== null)),
		nextCursor
	}
}

export async function listMyClubs(
	context: ReadContext,
	{ cursor, pageSize = LIMITS.pageSize }: { cursor: Cursor | null; pageSize?: number }
): Promise<Page<Club>> {
	const { caller, firestore } = context
	// Every match has the caller's id as its document id, so `clubId` breaks ties, not `readPage`.
	const query = firestore
		.collectionGroup('clubMembers')
		.where('userId', '==', caller.id)
		.orderBy('joinedAt', 'desc')
		.orderBy('clubId', 'desc')
		.limit(pageSize + 1)
	const { docs } = await (cursor ? query.startAfter(...cursor.slice(0, 2)) : query).get()
	const { items, nextCursor } = toPage<ClubMembership>(
		docs,
		{ orderBy: { joinedAt: 'desc', clubId: 'desc' }, cursor },
		pageSize
	)

	const clubs = await findRecords<ClubRecord>(
		firestore,
		items.map(({ clubId }) => `clubs/${clubId}`),
		LISTED_CLUB_FIELDS
	)
	return { items: clubs.flatMap(club => (club ? toClub(context, club, true) : [])), nextCursor }
}

type MemberProfile = Omit<ClubMember, 'isOwner'>

function toClubMember(profile: MemberProfile, { ownerId }: ClubRecord): ClubMember {
	const { id, name, role, specialty, school, affiliation, photoPath } = profile
	return { id, name, role, specialty, school, affiliation, photoPath, isOwner: id === ownerId }
}

/** Members come in the order of their random ids: neither the order nor the cursor dates a join. */
export async function listClubMembers(
	{ firestore }: ReadContext,
	{ clubId, cursor }: ApiInput<'listClubMembers'>
): Promise<Page<ClubMember>> {
	const reference = getClubReference(firestore, clubId)
	const [club, { items, nextCursor }] = await Promise.all([
		getRecord<ClubRecord>(reference),
		readPage<ClubMembership>(reference.collection('clubMembers'), { orderBy: {}, cursor })
	])
	const profiles = await findRecords<MemberProfile>(
		firestore,
		items.map(({ userId }) => `profiles/${userId}`),
		['name', 'role', 'specialty', 'school', 'affiliation', 'photoPath']
	)
	return {
		items: profiles.flatMap(profile => (profile ? toClubMember(profile, club) : [])),
		nextCursor
	}
}
