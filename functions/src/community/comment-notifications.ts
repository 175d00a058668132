import { getUserBlockPath } from '@core/directory/user-block'
import type { NotificationKind } from '@core/notifications/notification'

import { sendPush } from '../notifications/send-push'
import type { ServerContext } from '../platform/context'
import { isHandleBlocked } from './authors'
import type { CommentRecord } from './comment-record'
import type { ListedPost } from './post-record'

interface CommentEvent {
	post: ListedPost
	comment: CommentRecord & { authorId: string }
	repliedComment: CommentRecord | null
}

/** A named block must not silence an anonymous comment: the missing push would identify its author. */
async function isCommenterBlocked(
	{ firestore }: ServerContext,
	{ post, comment }: CommentEvent,
	recipientId: string
): Promise<boolean> {
	if (comment.anonHandle !== null) return isHandleBlocked(post, recipientId, comment.anonHandle)
	const block = await firestore.doc(getUserBlockPath(recipientId, comment.authorId)).get()
	return block.exists
}

export async function sendCommentPushes(
	context: ServerContext,
	event: CommentEvent
): Promise<void> {
	const { post, comment, repliedComment } = event
	const kindsByRecipient = new Map<string, NotificationKind>()
	if (post.authorId) kindsByRecipient.set(post.authorId, 'comment')
	if (repliedComment?.authorId) kindsByRecipient.set(repliedComment.authorId, 'reply')
	kindsByRecipient.delete(comment.authorId)

	await Promise.all(
		[...kindsByRecipient].map(async ([recipientId, kind]) => {
			if (await isCommenterBlocked(context, event, recipientId)) return
			await sendPush(context, [recipientId], {
				kind,
				targetId: post.id,
				createdAt: comment.createdAt
			})
		})
	)
}
