import type { ApiInput } from '@core/api/operations'
import type { Page } from '@core/api/page'
import type { PostComment } from '@core/community/comment'

import type { ReadContext } from '../platform/context'
import { readPage } from '../platform/documents'
import { type AttributeContent, loadAttributions } from './authors'
import type { CommentRecord } from './comment-record'
import { type ListedPost, getPostReference, getReadablePost } from './post-record'

/** The allow-list of a comment's fields. */
export function toPostComment(
	comment: CommentRecord,
	post: ListedPost,
	attributeContent: AttributeContent
): PostComment {
	const { id, parentId, sortKey, status, isPostAuthor, body, isEdited, createdAt } = comment
	const position = { id, parentId, sortKey }
	if (status === 'deleted') return { ...position, status }

	const { author, isOwn, isAuthorBlocked } = attributeContent(comment, post)
	if (isAuthorBlocked) return { ...position, status: 'blocked' }
	return { ...position, status, author, isOwn, isPostAuthor, body, isEdited, createdAt }
}

export async function listComments(
	context: ReadContext,
	{ postId, cursor }: ApiInput<'listComments'>
): Promise<Page<PostComment>> {
	const comments = getPostReference(context.firestore, postId).collection('comments')
	const [post, { items, nextCursor }] = await Promise.all([
		getReadablePost(context, postId),
		readPage<CommentRecord>(comments, { orderBy: { sortKey: 'asc' }, cursor })
	])
	const attributeContent = await loadAttributions(context, items)
	return {
		items: items
			.map(comment => toPostComment(comment, post, attributeContent))
			.filter(comment => comment.status === 'visible' || comment.parentId === null),
		nextCursor
	}
}
