import type { Author } from './post'

export interface CommentPosition {
	id: string
	/** The top-level comment above a reply. Null for a top-level comment. */
	parentId: string | null
	/** Orders top-level comments by time, each followed by its replies. */
	sortKey: string
}

export interface VisibleComment extends CommentPosition {
	status: 'visible'
	author: Author
	isOwn: boolean
	/** Whether it carries the Author badge. */
	isPostAuthor: boolean
	body: string
	isEdited: boolean
	createdAt: number
}

/** Keeps the position of a top-level comment, so that its replies stay apart from the previous one's. */
export interface CommentPlaceholder extends CommentPosition {
	status: 'deleted' | 'blocked'
}

export type PostComment = VisibleComment | CommentPlaceholder

// It sorts before every character of an id.
const REPLY_SEPARATOR = ' '

/** A reply to a reply goes under the same top-level comment, which keeps a thread one level deep. */
export function getCommentPosition(
	id: string,
	createdAt: number,
	repliedComment: CommentPosition | null
): CommentPosition {
	const ownKey = `${createdAt}:${id}`
	if (!repliedComment) return { id, parentId: null, sortKey: ownKey }

	const [parentKey] = repliedComment.sortKey.split(REPLY_SEPARATOR)
	return {
		id,
		parentId: repliedComment.parentId ?? repliedComment.id,
		sortKey: parentKey + REPLY_SEPARATOR + ownKey
	}
}

/** Sorts `comments` for display, and drops each placeholder that has no reply under it. */
export function arrangeComments<Item extends CommentPosition & { status: string }>(
	comments: Item[]
): Item[] {
	const parentIds = new Set(comments.map(comment => comment.parentId))
	return comments
		.filter(
			({ id, status }) => (status !== 'deleted' && status !== 'blocked') || parentIds.has(id)
		)
		.sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
}
