export const POST_SORTS = ['newest', 'hot'] as const
export type PostSort = (typeof POST_SORTS)[number]

export interface NamedAuthor {
	kind: 'named'
	id: string
	name: string
	photoPath: string | null
}

export interface AnonymousAuthor {
	kind: 'anonymous'
	/** The 3 of "Anon 3". It counts from 1 in each thread, and means nothing outside it. */
	anonHandle: number
}

/** `unavailable` does not tell a suspension from a revoked verification or a pending deletion. */
export type Author = NamedAuthor | AnonymousAuthor | { kind: 'deleted' | 'unavailable' }

export interface PostImage {
	/** The cache key, since `url` is signed and changes. */
	path: string
	url: string
}

/** A post in a list, as one member sees it. */
export interface PostSummary {
	id: string
	boardId: string
	/** Null outside a club's board. */
	clubName: string | null
	author: Author
	isOwn: boolean
	isAuthorBlocked: boolean
	title: string
	excerpt: string
	thumbnail: PostImage | null
	imageCount: number
	likeCount: number
	commentCount: number
	/** Reports have hidden it until review. Only its author receives such a post. */
	isHidden: boolean
	isEdited: boolean
	createdAt: number
}

export interface PostDetail extends PostSummary {
	body: string
	images: PostImage[]
	isLiked: boolean
	/** The caller's handle in this thread, once they have written in it anonymously. */
	ownAnonHandle: number | null
}

/** One handle that the caller has blocked in one thread. */
export interface AnonymousBlock {
	id: string
	postId: string
	/** Null while the post is hidden. */
	postTitle: string | null
	anonHandle: number
}
