import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore'

import type { ServerContext } from '../platform/context'
import { deleteMatches, processInBatches, updateMatches } from '../platform/documents'
import { removeAnonymousBlocks } from './anonymous-blocks'
import { removeClubMember, syncClubOwner } from './club-membership'
import { removeComment } from './comment-changes'
import { removePost } from './delete-post'
import { unlinkHandle } from './handles'

function processMatches(
	query: Query,
	processMatch: (snapshot: QueryDocumentSnapshot) => Promise<void>
): Promise<void> {
	return processInBatches(query, snapshots => Promise.all(snapshots.map(processMatch)))
}

/**
 * Unlinks the user from the community and passes on their clubs. With `shouldEraseContent` it also
 * deletes their posts and comments. Repeating it completes an interrupted run.
 */
export async function eraseCommunityData(
	context: ServerContext,
	userId: string,
	{ shouldEraseContent }: { shouldEraseContent: boolean }
): Promise<void> {
	const { firestore } = context
	const posts = firestore.collection('posts').select()
	const ownPosts = posts.where('authorId', '==', userId)
	const ownComments = firestore.collectionGroup('comments').where('authorId', '==', userId)

	if (shouldEraseContent) {
		await processMatches(ownPosts, post => removePost(context, post.id))
		await processMatches(ownComments, comment =>
			removeComment(firestore, { postId: comment.get('postId'), commentId: comment.id })
		)
	}

	await Promise.all([
		updateMatches(ownPosts, { authorId: null }),
		updateMatches(ownComments, { authorId: null }),
		// The counts stay: counts that fell together would show which posts the member had liked.
		deleteMatches(firestore.collectionGroup('likes').where('userId', '==', userId)),
		processMatches(
			firestore.collectionGroup('clubMembers').where('userId', '==', userId),
			membership => removeClubMember(firestore, membership.get('clubId'), userId)
		)
	])
	await Promise.all([
		processMatches(posts.where('handleOwnerIds', 'array-contains', userId), post =>
			unlinkHandle(firestore, post.id, userId)
		),
		processMatches(posts.where('blockerIds', 'array-contains', userId), post =>
			removeAnonymousBlocks(firestore, userId, { postId: post.id })
		),
		// Covers a run that stopped between removing a membership and passing the club on.
		processMatches(firestore.collection('clubs').where('ownerId', '==', userId), club =>
			syncClubOwner(firestore, club.id)
		)
	])
}
