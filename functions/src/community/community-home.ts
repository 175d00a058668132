import { ANONYMOUS_BOARD_ID, getFieldBoardId, sortSpecialties } from '@core/community/board'
import type { CommunityHome, FieldBoardActivity } from '@core/community/community-home'
import { canJoinClub } from '@core/community/posting-policy'
import type { Specialty } from '@core/reference/specialties'
import { getSeoulDate, getSeoulDayStart } from '@core/time/seoul-date'

import type { RequestContext } from '../platform/context'
import { countRecords } from '../platform/documents'
import { listMyClubs, searchClubs } from './club-queries'
import { listPosts, queryVisiblePosts } from './post-queries'

const FIELD_BOARD_COUNT = 3
const OWN_CLUB_COUNT = 6
const SUGGESTED_CLUB_COUNT = 3
/** More than one, since the caller may have blocked the top post's author. */
const HOT_CANDIDATE_COUNT = 3

async function getFieldBoardActivity(
	context: RequestContext,
	specialty: Specialty
): Promise<FieldBoardActivity> {
	const dayStart = getSeoulDayStart(getSeoulDate(context.getTime()))
	const todayPosts = queryVisiblePosts(context.firestore, getFieldBoardId(specialty))
		.where('createdAt', '>=', dayStart)
		// The order lets the count share the index of the newest-first list.
		.orderBy('createdAt', 'desc')
	return { specialty, todayPostCount: await countRecords(todayPosts) }
}

export async function getCommunityHome(context: RequestContext): Promise<CommunityHome> {
	const { caller } = context
	const specialties = sortSpecialties(caller.specialty).slice(0, FIELD_BOARD_COUNT)
	const [hotPosts, fieldBoards, myClubs, largestClubs] = await Promise.all([
		listPosts(context, {
			boardId: ANONYMOUS_BOARD_ID,
			sort: 'hot',
			cursor: null,
			pageSize: HOT_CANDIDATE_COUNT
		}),
		Promise.all(specialties.map(specialty => getFieldBoardActivity(context, specialty))),
		listMyClubs(context, { cursor: null, pageSize: OWN_CLUB_COUNT }),
		searchClubs(context, { phrase: '', cursor: null })
	])

	return {
		hotPost: hotPosts.items[0] ?? null,
		fieldBoards,
		myClubs: myClubs.items,
		hasMoreClubs: myClubs.nextCursor !== null,
		suggestedClubs: largestClubs.items
			.filter(club => !club.isMember && canJoinClub(caller, club))
			.slice(0, SUGGESTED_CLUB_COUNT)
	}
}
