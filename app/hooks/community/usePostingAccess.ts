import { type UseQueryResult, useQuery } from '@tanstack/react-query'

import { type Board, getBoard } from '@core/community/board'
import type { Club } from '@core/community/club'
import { type PostingDecision, canPostToBoard } from '@core/community/posting-policy'
import { HOUR_MS } from '@core/time/durations'

import { useCurrentUser } from '../useCurrentUser'
import { useSession } from '../useSession'
import { COMMUNITY_KEYS } from './community-cache'
import { useClubQuery } from './useClubQueries'

export interface PostingAccess {
	board: Board
	/** Idle outside a club's board. */
	clubQuery: UseQueryResult<Club>
	decision: PostingDecision
	banEndsAt: number | null
	/** Whether the policy allows it and no ban is in force. */
	canPost: boolean
}

/** Bans are rare and the server enforces them, so opening a board does not wait for or repeat this. */
export function usePostingBanEnd(): number | null {
	const { callApi } = useSession()
	const { data } = useQuery({
		queryKey: COMMUNITY_KEYS.postingBan,
		queryFn: () => callApi('getPostingBan', {}),
		staleTime: HOUR_MS
	})
	return data?.endsAt && data.endsAt > Date.now() ? data.endsAt : null
}

export function usePostingAccess(boardId: string): PostingAccess {
	const user = useCurrentUser()
	const board = getBoard(boardId)
	const clubQuery = useClubQuery(board.clubId)
	const banEndsAt = usePostingBanEnd()
	const decision = canPostToBoard(user, board, clubQuery.data ?? null)
	return {
		board,
		clubQuery,
		decision,
		banEndsAt,
		canPost: decision.isAllowed && banEndsAt === null
	}
}
