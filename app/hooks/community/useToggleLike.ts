import { useMutation, useQueryClient } from '@tanstack/react-query'

import type { PostDetail } from '@core/community/post'

import { useSession } from '../useSession'
import { useToast } from '../useToast'
import { COMMUNITY_KEYS, updateCachedPost } from './community-cache'

/** The returned function shows the change at once, and takes it back if the server refuses it. */
export function useToggleLike({ id: postId }: PostDetail): () => void {
	const { callApi } = useSession()
	const { showError } = useToast()
	const queryClient = useQueryClient()
	const queryKey = [...COMMUNITY_KEYS.post, postId]

	function getIsLiked(): boolean {
		return queryClient.getQueryData<PostDetail>(queryKey)?.isLiked === true
	}

	function showLike(isLiked: boolean): void {
		if (getIsLiked() === isLiked) return
		updateCachedPost(queryClient, postId, ({ likeCount }) => ({
			isLiked,
			likeCount: Math.max(0, likeCount + (isLiked ? 1 : -1))
		}))
	}

	const { mutate } = useMutation({
		// Quick taps reach the server one after another, so the last one stands.
		scope: { id: `like:${postId}` },
		mutationFn: (isLiked: boolean) => callApi('setPostLiked', { postId, isLiked }),
		onError(error, isLiked) {
			showLike(!isLiked)
			showError(error)
		}
	})

	return () => {
		const isLiked = !getIsLiked()
		// A response to an earlier request would overwrite the change.
		void queryClient.cancelQueries({ queryKey })
		showLike(isLiked)
		mutate(isLiked)
	}
}
