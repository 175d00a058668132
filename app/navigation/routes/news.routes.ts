import { NewsScreen } from '@/components/screens/news/NewsScreen'

import type { RouteTable } from '../route-table'

export type NewsRouteParams = {
	News: undefined
}

export const newsRoutes: RouteTable<NewsRouteParams> = {
	News: { component: NewsScreen, audiences: ['member'] }
}
