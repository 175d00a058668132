import type { Author } from '@core/community/post'

import { useUserBlock } from '../directory/useUserBlock'
import { useAnonymousBlockControls } from './useAnonymousBlocks'

interface AuthorBlockControls {
	blockAuthor(): Promise<void>
	unblockAuthor(): Promise<void>
}

/** Blocks a named author everywhere, and an anonymous one in the thread. Null for any other author. */
export function useAuthorBlock(postId: string, author: Author): AuthorBlockControls | null {
	const { blockUser, unblockUser } = useUserBlock(author.kind === 'named' ? author.id : '')
	const { blockHandle, unblockHandle } = useAnonymousBlockControls()

	if (author.kind === 'named')
		return { blockAuthor: () => blockUser(author.name), unblockAuthor: unblockUser }
	if (author.kind !== 'anonymous') return null
	return {
		blockAuthor: () => blockHandle(postId, author.anonHandle),
		unblockAuthor: () => unblockHandle(postId, author.anonHandle)
	}
}
