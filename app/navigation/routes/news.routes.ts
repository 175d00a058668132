import type { RouteTable } from '../route-table'

export type NewsRouteParams = {
	News: undefined
}

export const newsRoutes = {} as RouteTable<NewsRouteParams>
