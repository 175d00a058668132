import { type InfiniteData, useQueryClient } from '@tanstack/react-query'

import { toApiError } from '@core/api/api-error'
import type { ApiRequest } from '@core/api/operations'
import type { Page } from '@core/api/page'
import type { PostComment, VisibleComment } from '@core/community/comment'
import { updatePagedItems } from '@core/hooks/usePagedQuery'

import { useSession } from '../useSession'
import { COMMUNITY_KEYS, invalidatePostingAccess, updateCachedPost } from './community-cache'

interface CommentChanges {
	addComment(comment: Omit<ApiRequest<'createComment'>, 'postId'>): Promise<void>
	editComment(comment: VisibleComment, body: string): Promise<void>
	deleteComment(comment: VisibleComment): Promise<void>
}

/** Each change patches the cache, since refetching a long thread would request every loaded page. */
export function useCommentChanges(postId: string): CommentChanges {
	const { callApi } = useSession()
	const queryClient = useQueryClient()
	const queryKey = [...COMMUNITY_KEYS.comments, postId]

	function isCommentListed(commentId: string): boolean {
		const pages =
			queryClient.getQueryData<InfiniteData<Page<PostComment>>>(queryKey)?.pages ?? []
		return pages.some(({ items }) => items.some(({ id }) => id === commentId))
	}

	function reloadThread(): void {
		void queryClient.invalidateQueries({ queryKey })
		void queryClient.invalidateQueries({ queryKey: [...COMMUNITY_KEYS.post, postId] })
	}

	function showComment(comment: PostComment, countDelta: number): void {
		// A page that is still loading would be joined to the comments from before this change.
		void queryClient.cancelQueries({
			queryKey,
			predicate: query => query.state.data !== undefined
		})
		updatePagedItems<PostComment>(queryClient, queryKey, comments => [
			...comments.filter(({ id }) => id !== comment.id),
			comment
		])
		updateCachedPost(queryClient, postId, ({ commentCount }) => ({
			commentCount: Math.max(0, commentCount + countDelta)
		}))
	}

	return {
		async addComment(fields) {
			try {
				const comment = await callApi('createComment', { ...fields, postId })
				showComment(comment, isCommentListed(comment.id) ? 0 : 1)
				if (comment.status === 'visible' && comment.author.kind === 'anonymous') {
					const ownAnonHandle = comment.author.anonHandle
					updateCachedPost(queryClient, postId, () => ({ ownAnonHandle }))
				}
			} catch (error) {
				// Without a response the comment may be published, which its author must see.
				if (toApiError(error).code === 'unavailable') reloadThread()
				invalidatePostingAccess(queryClient)
				throw error
			}
		},
		async editComment(comment, body) {
			await callApi('updateComment', { postId, commentId: comment.id, body })
			showComment({ ...comment, body, isEdited: true }, 0)
		},
		async deleteComment({ id, parentId, sortKey }) {
			await callApi('deleteComment', { postId, commentId: id })
			showComment({ id, parentId, sortKey, status: 'deleted' }, -1)
		}
	}
}
