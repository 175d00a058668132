import { FieldValue, type Firestore } from 'firebase-admin/firestore'

import { ApiError } from '@core/api/api-error'
import type { ApiInput } from '@core/api/operations'
import type { Page } from '@core/api/page'
import type { AnonymousBlock } from '@core/community/post'

import type { RequestContext } from '../platform/context'
import { readPage } from '../platform/documents'
import { retryOnConflict } from '../platform/retry-on-conflict'
import { findHandle } from './handles'
import {
	LISTED_POST_FIELDS,
	type ListedPost,
	findPost,
	getPostReference,
	getReadablePost
} from './post-record'

// A block names a handle, never the account behind it, so it can have no effect on another thread.

export async function blockAnonymousAuthor(
	context: RequestContext,
	{ postId, anonHandle }: ApiInput<'blockAnonymousAuthor'>
): Promise<void> {
	const blockerId = context.caller.id
	const post = await getReadablePost(context, postId)
	if (anonHandle > post.handleOwnerIds.length || anonHandle === findHandle(post, blockerId)) {
		throw new ApiError(
			'invalid-input',
			`anonHandle=${anonHandle} is not another author in postId=${postId}`
		)
	}
	await getPostReference(context.firestore, postId).update({
		anonymousBlocks: FieldValue.arrayUnion({ blockerId, anonHandle }),
		blockerIds: FieldValue.arrayUnion(blockerId)
	})
}

/** Without `anonHandle`, it removes every block that `blockerId` has in the thread. */
export function removeAnonymousBlocks(
	firestore: Firestore,
	blockerId: string,
	{ postId, anonHandle }: { postId: string; anonHandle?: number }
): Promise<void> {
	return retryOnConflict(async () => {
		const post = await findPost(firestore, postId)
		if (!post) return
		const anonymousBlocks = post.anonymousBlocks.filter(
			block =>
				block.blockerId !== blockerId ||
				(anonHandle !== undefined && block.anonHandle !== anonHandle)
		)
		const blockerIds = [...new Set(anonymousBlocks.map(block => block.blockerId))]
		await getPostReference(firestore, postId).update(
			{ anonymousBlocks, blockerIds },
			post.precondition
		)
	})
}

export function unblockAnonymousAuthor(
	{ caller, firestore }: RequestContext,
	input: ApiInput<'unblockAnonymousAuthor'>
): Promise<void> {
	return removeAnonymousBlocks(firestore, caller.id, input)
}

export async function listAnonymousBlocks(
	{ caller, firestore }: RequestContext,
	{ cursor }: ApiInput<'listAnonymousBlocks'>
): Promise<Page<AnonymousBlock>> {
	const { items, nextCursor } = await readPage<ListedPost>(
		firestore
			.collection('posts')
			.where('blockerIds', 'array-contains', caller.id)
			.select(...LISTED_POST_FIELDS),
		{ orderBy: { createdAt: 'desc' }, cursor }
	)
	const blocks = items.flatMap(post =>
		post.anonymousBlocks
			.filter(block => block.blockerId === caller.id)
			.map(({ anonHandle }) => ({
				id: `${post.id}_${anonHandle}`,
				postId: post.id,
				postTitle: post.status === 'visible' ? post.title : null,
				anonHandle
			}))
	)
	return { items: blocks, nextCursor }
}
