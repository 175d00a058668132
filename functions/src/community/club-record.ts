import type { DocumentReference, Firestore } from 'firebase-admin/firestore'

import type { Club } from '@core/community/club'

import type { ReadContext } from '../platform/context'

/** `clubs/{id}`. */
export interface ClubRecord extends Omit<Club, 'isMember' | 'isOwner'> {
	/** Null while the club has no member. */
	ownerId: string | null
	searchTerms: string[]
	createdAt: number
}

/** Leaves out `searchTerms`, which is several times the size of the description. */
export const LISTED_CLUB_FIELDS: (keyof ClubRecord)[] = [
	'name',
	'description',
	'topic',
	'isStudentClub',
	'memberCount',
	'ownerId'
]

/** `clubs/{clubId}/clubMembers/{userId}`. */
export interface ClubMembership {
	clubId: string
	userId: string
	joinedAt: number
}

export function getClubReference(firestore: Firestore, clubId: string): DocumentReference {
	return firestore.doc(`clubs/${clubId}`)
}

export function getMembershipPath(clubId: string, userId: string): string {
	return `clubs/${clubId}/clubMembers/${userId}`
}

export function toClub({ caller }: ReadContext, club: ClubRecord, isMember: boolean): Club {
	const { id, name, description, topic, isStudentClub, memberCount } = club
	const isOwner = club.ownerId === caller.id
	return { id, name, description, topic, isStudentClub, memberCount, isMember, isOwner }
}
