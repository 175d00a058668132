import type { Profile } from '../directory/profile'

/** A topic selects the club's icon and colour. */
export const CLUB_TOPICS = [
	'social',
	'study',
	'research',
	'career',
	'outdoors',
	'sports',
	'family',
	'arts',
	'travel',
	'finance'
] as const
export type ClubTopic = (typeof CLUB_TOPICS)[number]

/** A club as one member sees it. */
export interface Club {
	id: string
	name: string
	description: string
	topic: ClubTopic
	/** Lets students join and post. It is fixed when the club is created. */
	isStudentClub: boolean
	memberCount: number
	isMember: boolean
	isOwner: boolean
}

/** It has no join time, which would point to the author of an anonymous post made just after it. */
export interface ClubMember extends Pick<
	Profile,
	'id' | 'name' | 'role' | 'specialty' | 'school' | 'affiliation' | 'photoPath'
> {
	isOwner: boolean
}
