import type { communityContract } from '@core/community/community.contract'

import { findPostingBanEnd } from '../moderation/posting-ban'
import type { DomainHandlers } from '../platform/domain-request'
import {
	blockAnonymousAuthor,
	listAnonymousBlocks,
	unblockAnonymousAuthor
} from './anonymous-blocks'
import { createClub, updateClub } from './club-changes'
import { joinClub, leaveClub } from './club-membership'
import { getClub, listClubMembers, listMyClubs, searchClubs } from './club-queries'
import { deleteComment, updateComment } from './comment-changes'
import { getCommunityHome } from './community-home'
import { createComment } from './create-comment'
import { deletePost } from './delete-post'
import { setPostLiked } from './likes'
import { listComments } from './list-comments'
import { createPost, updatePost } from './post-changes'
import { getPost, listMyPosts, listPosts, searchPosts } from './post-queries'

export const communityHandlers: DomainHandlers<typeof communityContract> = {
	getCommunityHome,
	getPostingBan: async context => ({ endsAt: await findPostingBanEnd(context) }),
	listPosts,
	searchPosts,
	listMyPosts,
	getPost,
	createPost,
	updatePost,
	deletePost,
	setPostLiked,
	listComments,
	createComment,
	updateComment,
	deleteComment,
	blockAnonymousAuthor,
	unblockAnonymousAuthor,
	listAnonymousBlocks,
	searchClubs,
	listMyClubs,
	getClub,
	listClubMembers,
	createClub,
	updateClub,
	joinClub,
	leaveClub
}
