import type { RouteTable } from '../route-table'

export type CommunityRouteParams = {
	PostDetail: { postId: string }
	MyPosts: undefined
}

export const communityRoutes = {} as RouteTable<CommunityRouteParams>
