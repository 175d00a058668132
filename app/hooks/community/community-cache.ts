import type { QueryClient } from '@tanstack/react-query'

import type { CommunityHome } from '@core/community/community-home'
import type { PostDetail, PostSummary } from '@core/community/post'
import { updatePagedItems } from '@core/hooks/usePagedQuery'

/** The prefixes of the community's query keys. */
export const COMMUNITY_KEYS = {
	all: ['community'],
	home: ['community', 'home'],
	postingBan: ['community', 'postingBan'],
	postLists: ['community', 'postLists'],
	post: ['community', 'post'],
	comments: ['community', 'comments'],
	anonymousBlocks: ['community', 'anonymousBlocks'],
	clubs: ['community', 'clubs']
} as const

/** Applies the result of `getChanges` to each cached copy of the post: its detail, lists and home. */
export function updateCachedPost(
	queryClient: QueryClient,
	postId: string,
	getChanges: (post: PostSummary) => Partial<PostDetail>
): void {
	function applyChanges<Post extends PostSummary>(post: Post): Post {
		return post.id === postId ? { ...post, ...getChanges(post) } : post
	}

	queryClient.setQueryData<PostDetail>(
		[...COMMUNITY_KEYS.post, postId],
		post => post && applyChanges(post)
	)
	updatePagedItems<PostSummary>(queryClient, COMMUNITY_KEYS.postLists, posts =>
		posts.map(applyChanges)
	)
	queryClient.setQueryData<CommunityHome>(COMMUNITY_KEYS.home, home =>
		home?.hotPost?.id === postId ? { ...home, hotPost: applyChanges(home.hotPost) } : undefined
	)
}

export function invalidatePostLists(queryClient: QueryClient): Promise<unknown> {
	return Promise.all([
		queryClient.invalidateQueries({ queryKey: COMMUNITY_KEYS.postLists }),
		queryClient.invalidateQueries({ queryKey: COMMUNITY_KEYS.home })
	])
}

export function invalidateClubs(queryClient: QueryClient): Promise<unknown> {
	return Promise.all([
		queryClient.invalidateQueries({ queryKey: COMMUNITY_KEYS.clubs }),
		queryClient.invalidateQueries({ queryKey: COMMUNITY_KEYS.home })
	])
}

export function removeCachedPost(queryClient: QueryClient, postId: string): void {
	updatePagedItems<PostSummary>(queryClient, COMMUNITY_KEYS.postLists, posts =>
		posts.filter(post => post.id !== postId)
	)
	void queryClient.invalidateQueries({ queryKey: COMMUNITY_KEYS.home })
}

/** A refusal can be the first sign of a ban or a removed club, which the composer should then show. */
export function invalidatePostingAccess(queryClient: QueryClient): void {
	void queryClient.invalidateQueries({ queryKey: COMMUNITY_KEYS.postingBan })
	void queryClient.invalidateQueries({ queryKey: COMMUNITY_KEYS.clubs })
}
