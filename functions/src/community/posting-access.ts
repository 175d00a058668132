import { ApiError } from '@core/api/api-error'
import type { Board } from '@core/community/board'
import { canPostToBoard } from '@core/community/posting-policy'

import { assertNotBanned } from '../moderation/posting-ban'
import type { RequestContext } from '../platform/context'
import { getClub } from './club-queries'

export async function assertCanPost(context: RequestContext, board: Board): Promise<void> {
	const [club] = await Promise.all([
		board.kind === 'club' ? getClub(context, board) : null,
		assertNotBanned(context)
	])
	const decision = canPostToBoard(context.caller, board, club)
	if (!decision.isAllowed)
		throw new ApiError(decision.reason, `The caller cannot post to boardId=${board.id}`)
}
