import type { Page } from '@core/api/page'
import { getBoard } from '@core/community/board'
import type { PostImage, PostSummary } from '@core/community/post'

import type { ReadContext } from '../platform/context'
import { findRecords } from '../platform/documents'
import { type AttributeContent, loadAttributions } from './authors'
import type { ClubRecord } from './club-record'
import type { ListedPost } from './post-record'

type NamedClub = Pick<ClubRecord, 'id' | 'name'>

interface PostRelations {
	attributeContent: AttributeContent
	clubs: (NamedClub | null)[]
	images: PostImage[]
}

/** It reads nothing for posts of the anonymous board, and takes one round trip for any others. */
export async function loadPostRelations(
	context: ReadContext,
	posts: ListedPost[],
	imagePaths: string[]
): Promise<PostRelations> {
	const clubIds = new Set(posts.flatMap(post => getBoard(post.boardId).clubId ?? []))
	const [attributeContent, clubs, images] = await Promise.all([
		loadAttributions(context, posts),
		findRecords<NamedClub>(
			context.firestore,
			[...clubIds].map(clubId => `clubs/${clubId}`),
			['name']
		),
		Promise.all(
			imagePaths.map(async path => ({
				path,
				url: await context.mediaStore.createDownloadUrl(path)
			}))
		)
	])
	return { attributeContent, clubs, images }
}

/** The allow-list of a post's fields: `authorId` reaches a response only as a named author's id. */
export function toPostSummary(
	post: ListedPost,
	{ attributeContent, clubs, images }: PostRelations
): PostSummary {
	const { clubId } = getBoard(post.boardId)
	return {
		...attributeContent(post, post),
		id: post.id,
		boardId: post.boardId,
		clubName: clubs.find(club => club?.id === clubId)?.name ?? null,
		title: post.title,
		excerpt: post.excerpt,
		thumbnail: images.find(image => image.path === post.imagePaths[0]) ?? null,
		imageCount: post.imagePaths.length,
		likeCount: post.likeCount,
		commentCount: post.commentCount,
		isHidden: post.status === 'hidden',
		isEdited: post.isEdited,
		createdAt: post.createdAt
	}
}

export async function toSummaryPage(
	context: ReadContext,
	{ items, nextCursor }: Page<ListedPost>
): Promise<Page<PostSummary>> {
	const thumbnailPaths = items.flatMap(post => post.imagePaths.slice(0, 1))
	const relations = await loadPostRelations(context, items, thumbnailPaths)
	return {
		items: items
			.map(post => toPostSummary(post, relations))
			.filter(post => !post.isAuthorBlocked),
		nextCursor
	}
}
