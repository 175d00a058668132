import { ApiError } from '@core/api/api-error'
import type { ApiInput } from '@core/api/operations'
import { getBoard } from '@core/community/board'
import { isAnonymityRequired } from '@core/community/posting-policy'

import { prepareUploadAttachment } from '../media/upload-attachment'
import { deleteUploads, releaseUploads } from '../media/upload-removal'
import { assertNotBanned } from '../moderation/posting-ban'
import { assertSameRequest } from '../platform/assert-same-request'
import type { RequestContext } from '../platform/context'
import { retryOnConflict } from '../platform/retry-on-conflict'
import {
	assertIsAuthor,
	buildContentFields,
	buildPostRecord,
	findPost,
	getPostReference,
	getReadablePost
} from './post-record'
import { assertCanPost } from './posting-access'

async function addPost(
	context: RequestContext,
	{ postId, ...fields }: ApiInput<'createPost'>
): Promise<void> {
	const { caller, firestore } = context
	const [attachUploads] = await Promise.all([
		prepareUploadAttachment(context, 'post', fields.imagePaths),
		assertCanPost(context, getBoard(fields.boardId))
	])

	const post = buildPostRecord({
		...fields,
		id: postId,
		authorId: caller.id,
		createdAt: context.getTime()
	})
	const batch = firestore.batch().create(getPostReference(firestore, postId), post)
	attachUploads(batch)
	await batch.commit()
}

export async function createPost(
	context: RequestContext,
	{ postId, ...input }: ApiInput<'createPost'>
): Promise<void> {
	const fields = {
		...input,
		isAnonymous: input.isAnonymous || isAnonymityRequired(getBoard(input.boardId))
	}
	try {
		await addPost(context, { ...fields, postId })
	} catch (error) {
		// A repeated request fails on the first one's post or uploads, even while that one is running.
		const storedPost = await findPost(context.firestore, postId)
		if (!storedPost) throw error
		if (storedPost.authorId !== context.caller.id)
			throw new ApiError('conflict', `postId=${postId} is in use`)
		if (storedPost.status === 'deleted' || storedPost.isEdited) return
		assertSameRequest(storedPost, fields)
	}
}

export function updatePost(
	context: RequestContext,
	{ postId, ...content }: ApiInput<'updatePost'>
): Promise<void> {
	const { firestore } = context

	return retryOnConflict(async () => {
		const [post] = await Promise.all([
			getReadablePost(context, postId),
			assertNotBanned(context)
		])
		assertIsAuthor(context, post)
		const addedPaths = content.imagePaths.filter(path => !post.imagePaths.includes(path))
		const removedPaths = post.imagePaths.filter(path => !content.imagePaths.includes(path))
		const attachUploads = await prepareUploadAttachment(context, 'post', addedPaths)

		const changes = { ...buildContentFields(content), isEdited: true }
		const batch = firestore
			.batch()
			.update(getPostReference(firestore, postId), changes, post.precondition)
		attachUploads(batch)
		releaseUploads(context, batch, removedPaths)
		await batch.commit()
		await deleteUploads(context, removedPaths)
	})
}
