import type { User } from '../account/user'
import { LIMITS } from '../limits'
import type { Board } from './board'
import type { Club } from './club'

/** Each is also the error code with which the API refuses. */
export type PostingRestriction = 'doctors-only' | 'specialty-required' | 'club-membership-required'

export type PostingDecision = { isAllowed: true } | { isAllowed: false; reason: PostingRestriction }

export function canJoinClub(
	{ role }: Pick<User, 'role'>,
	{ isStudentClub }: Pick<Club, 'isStudentClub'>
): boolean {
	return role === 'doctor' || isStudentClub
}

/** Decides for posts and comments alike. `club` is the club of a club's board, and otherwise null. */
export function canPostToBoard(
	member: Pick<User, 'role' | 'specialty'>,
	board: Board,
	club: Pick<Club, 'isStudentClub' | 'isMember'> | null
): PostingDecision {
	if (board.kind === 'field') {
		if (member.role !== 'doctor') return { isAllowed: false, reason: 'doctors-only' }
		if (member.specialty !== board.specialty)
			return { isAllowed: false, reason: 'specialty-required' }
	}
	if (board.kind === 'club') {
		if (club && !canJoinClub(member, club)) return { isAllowed: false, reason: 'doctors-only' }
		if (!club?.isMember) return { isAllowed: false, reason: 'club-membership-required' }
	}
	return { isAllowed: true }
}

/** Everything on the anonymous board is anonymous. Elsewhere the author chooses. */
export function isAnonymityRequired(board: Board): boolean {
	return board.kind === 'anonymous'
}

export function isAuthorEasyToGuess(club: Pick<Club, 'memberCount'> | null): boolean {
	return club !== null && club.memberCount < LIMITS.minAnonymousClubMemberCount
}
