import { z } from 'zod'

import type { DomainContract } from '../api/contract'
import { type Page, cursorSchema } from '../api/page'
import { LIMITS } from '../limits'
import { mediaPathSchema } from '../media/media-path'
import { createLineSchema } from '../text/text.schema'
import { boardIdSchema, contentIdSchema } from './board'
import type { Club, ClubMember } from './club'
import type { PostComment } from './comment'
import type { CommunityHome } from './community-home'
import {
	clubDetailsSchema,
	commentBodySchema,
	newClubSchema,
	postTextSchema
} from './community.schema'
import { type AnonymousBlock, POST_SORTS, type PostDetail, type PostSummary } from './post'

const pageSchema = z.object({ cursor: cursorSchema })
const postKeySchema = z.object({ postId: contentIdSchema })
const commentKeySchema = postKeySchema.extend({ commentId: contentIdSchema })
const handleKeySchema = postKeySchema.extend({ anonHandle: z.int().min(1) })
const clubKeySchema = z.object({ clubId: contentIdSchema })
const postContentSchema = postTextSchema.extend({
	postId: contentIdSchema,
	imagePaths: z
		.array(mediaPathSchema)
		.max(LIMITS.postImageCount)
		.refine(paths => new Set(paths).size === paths.length, 'Expected distinct paths')
})

export const communityContract = {
	getCommunityHome: { access: 'member', input: z.object({}), output: z.custom<CommunityHome>() },
	/** `endsAt` is null when the caller may post. */
	getPostingBan: {
		access: 'member',
		input: z.object({}),
		output: z.custom<{ endsAt: number | null }>()
	},

	listPosts: {
		access: 'member',
		isEagerRead: true,
		input: pageSchema.extend({ boardId: boardIdSchema, sort: z.enum(POST_SORTS) }),
		output: z.custom<Page<PostSummary>>()
	},
	/** A null `boardId` searches every board. */
	searchPosts: {
		access: 'member',
		isEagerRead: true,
		input: pageSchema.extend({
			boardId: boardIdSchema.nullable(),
			phrase: createLineSchema({ max: LIMITS.searchQueryLength })
		}),
		output: z.custom<Page<PostSummary>>()
	},
	listMyPosts: {
		access: 'member',
		isEagerRead: true,
		input: pageSchema,
		output: z.custom<Page<PostSummary>>()
	},
	getPost: {
		access: 'member',
		isEagerRead: true,
		input: postKeySchema,
		output: z.custom<PostDetail>()
	},
	createPost: {
		access: 'member',
		input: postContentSchema.extend({ boardId: boardIdSchema, isAnonymous: z.boolean() }),
		output: z.void(),
		rateLimit: { name: 'posts', idField: 'postId' }
	},
	/** An edit cannot change the board or `isAnonymous`. */
	updatePost: { access: 'member', input: postContentSchema, output: z.void() },
	deletePost: { access: 'member', input: postKeySchema, output: z.void() },
	setPostLiked: {
		access: 'member',
		input: postKeySchema.extend({ isLiked: z.boolean() }),
		output: z.void()
	},

	listComments: {
		access: 'member',
		isEagerRead: true,
		input: postKeySchema.extend(pageSchema.shape),
		output: z.custom<Page<PostComment>>()
	},
	/** The handler applies the rate limit, since `commentId` is unique only within its post. */
	createComment: {
		access: 'member',
		input: commentKeySchema.extend({
			body: commentBodySchema,
			isAnonymous: z.boolean(),
			repliedCommentId: contentIdSchema.nullable().default(null)
		}),
		output: z.custom<PostComment>()
	},
	updateComment: {
		access: 'member',
		input: commentKeySchema.extend({ body: commentBodySchema }),
		output: z.void()
	},
	deleteComment: { access: 'member', input: commentKeySchema, output: z.void() },

	blockAnonymousAuthor: { access: 'member', input: handleKeySchema, output: z.void() },
	unblockAnonymousAuthor: { access: 'member', input: handleKeySchema, output: z.void() },
	listAnonymousBlocks: {
		access: 'member',
		input: pageSchema,
		output: z.custom<Page<AnonymousBlock>>()
	},

	/** Largest first. An empty `phrase` matches every club that has a member. */
	searchClubs: {
		access: 'member',
		isEagerRead: true,
		input: pageSchema.extend({
			phrase: createLineSchema({ min: 0, max: LIMITS.searchQueryLength })
		}),
		output: z.custom<Page<Club>>()
	},
	listMyClubs: {
		access: 'member',
		isEagerRead: true,
		input: pageSchema,
		output: z.custom<Page<Club>>()
	},
	getClub: {
		access: 'member',
		isEagerRead: true,
		input: clubKeySchema,
		output: z.custom<Club>()
	},
	listClubMembers: {
		access: 'member',
		isEagerRead: true,
		input: clubKeySchema.extend(pageSchema.shape),
		output: z.custom<Page<ClubMember>>()
	},
	createClub: {
		access: 'member',
		input: newClubSchema.extend(clubKeySchema.shape),
		output: z.void(),
		rateLimit: { name: 'clubs', idField: 'clubId' }
	},
	updateClub: {
		access: 'member',
		input: clubDetailsSchema.extend(clubKeySchema.shape),
		output: z.void()
	},
	joinClub: { access: 'member', input: clubKeySchema, output: z.void() },
	/** An owner's club passes to its longest-standing member. */
	leaveClub: { access: 'member', input: clubKeySchema, output: z.void() }
} satisfies DomainContract
