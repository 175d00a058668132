import type { ReportSnapshot, ReportTarget } from '@core/moderation/report'

import type { ReportTargetHandler, ReportedContent } from '../moderation/report-target'
import { getRecord } from '../platform/documents'
import { removeClub } from './club-changes'
import { type ClubRecord, getClubReference } from './club-record'
import { removeComment } from './comment-changes'
import { type CommentKey, getVisibleComment } from './comment-record'
import { removePost } from './delete-post'
import { getPostReference, getReadablePost } from './post-record'

function toReportedContent(
	{ authorId, isAnonymous }: Omit<ReportedContent, 'snapshot'>,
	content: Pick<ReportSnapshot, 'title' | 'text' | 'imagePaths'>
): ReportedContent {
	return {
		authorId,
		isAnonymous,
		snapshot: { ...content, imageEncryption: null, isVerified: null }
	}
}

function toCommentKey({ id, parentId }: ReportTarget): CommentKey {
	if (parentId === null) throw new Error(`The comment target with id=${id} has parentId=null`)
	return { postId: parentId, commentId: id }
}

export const postReportTarget: ReportTargetHandler = {
	async readContent(context, target) {
		const post = await getReadablePost(context, target.id)
		return toReportedContent(post, {
			title: post.title,
			text: post.body,
			imagePaths: post.imagePaths
		})
	},
	removeContent: (context, target) => removePost(context, target.id),
	async setHidden({ firestore }, transaction, target, isHidden) {
		const post = await transaction.get(getPostReference(firestore, target.id))
		// A deleted post matches neither status, so a dismissal cannot restore it.
		if (post.get('status') !== (isHidden ? 'visible' : 'hidden')) return false
		transaction.update(post.ref, { status: isHidden ? 'hidden' : 'visible' })
		return true
	}
}

export const commentReportTarget: ReportTargetHandler = {
	async readContent(context, target) {
		const key = toCommentKey(target)
		const [comment] = await Promise.all([
			getVisibleComment(context.firestore, key),
			getReadablePost(context, key.postId)
		])
		return toReportedContent(comment, { title: '', text: comment.body, imagePaths: [] })
	},
	removeContent: ({ firestore }, target) => removeComment(firestore, toCommentKey(target))
}

export const clubReportTarget: ReportTargetHandler = {
	async readContent({ firestore }, target) {
		const club = await getRecord<ClubRecord>(getClubReference(firestore, target.id))
		return toReportedContent(
			{ authorId: club.ownerId, isAnonymous: false },
			{ title: club.name, text: club.description, imagePaths: [] }
		)
	},
	removeContent: (context, target) => removeClub(context, target.id)
}
