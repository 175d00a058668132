import type { Club } from '@core/community/club'
import type { PostDetail } from '@core/community/post'

import { BoardScreen } from '@/components/screens/board/BoardScreen'
import { ClubDetailScreen } from '@/components/screens/club/ClubDetailScreen'
import { ClubMembersScreen } from '@/components/screens/club/ClubMembersScreen'
import { EditClubScreen } from '@/components/screens/club/EditClubScreen'
import { MyClubsScreen } from '@/components/screens/club/MyClubsScreen'
import { NewClubScreen } from '@/components/screens/club/NewClubScreen'
import { CommunitySearchScreen } from '@/components/screens/community-search/CommunitySearchScreen'
import { FieldBoardsScreen } from '@/components/screens/community/FieldBoardsScreen'
import { MyPostsScreen } from '@/components/screens/community/MyPostsScreen'
import { EditPostScreen } from '@/components/screens/post-composer/EditPostScreen'
import { EditQueuedPostScreen } from '@/components/screens/post-composer/EditQueuedPostScreen'
import { NewPostScreen } from '@/components/screens/post-composer/NewPostScreen'
import { PostDetailScreen } from '@/components/screens/post-detail/PostDetailScreen'
import type { QueuedPost } from '@/services/community/post-queue'

import type { RouteTable } from '../route-table'

export type CommunityRouteParams = {
	Board: { boardId: string }
	FieldBoards: undefined
	CommunitySearch: { boardId: string | null }
	PostDetail: { postId: string }
	NewPost: { boardId: string }
	EditPost: { post: PostDetail }
	EditQueuedPost: { post: QueuedPost }
	MyPosts: undefined
	ClubDetail: { clubId: string }
	ClubMembers: { clubId: string }
	NewClub: undefined
	EditClub: { club: Club }
	MyClubs: undefined
}

export const communityRoutes: RouteTable<CommunityRouteParams> = {
	Board: { component: BoardScreen, audiences: ['member'] },
	FieldBoards: { component: FieldBoardsScreen, audiences: ['member'] },
	CommunitySearch: { component: CommunitySearchScreen, audiences: ['member'] },
	PostDetail: { component: PostDetailScreen, audiences: ['member'] },
	NewPost: { component: NewPostScreen, audiences: ['member'] },
	EditPost: { component: EditPostScreen, audiences: ['member'] },
	EditQueuedPost: { component: EditQueuedPostScreen, audiences: ['member'] },
	MyPosts: { component: MyPostsScreen, audiences: ['member'] },
	ClubDetail: { component: ClubDetailScreen, audiences: ['member'] },
	ClubMembers: { component: ClubMembersScreen, audiences: ['member'] },
	NewClub: { component: NewClubScreen, audiences: ['member'] },
	EditClub: { component: EditClubScreen, audiences: ['member'] },
	MyClubs: { component: MyClubsScreen, audiences: ['member'] }
}
