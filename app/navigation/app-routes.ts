import type { RouteTable } from './route-table'
import { type AccountRouteParams, accountRoutes } from './routes/account.routes'
import { type MessagingRouteParams, messagingRoutes } from './routes/messaging.routes'
import { type ModerationRouteParams, moderationRoutes } from './routes/moderation.routes'

export type AppRouteParams = AccountRouteParams & MessagingRouteParams & ModerationRouteParams

export type RouteName = keyof AppRouteParams

/** A route name with the parameters of that route. */
export type RouteTarget = {
	[Name in RouteName]: { name: Name; params: AppRouteParams[Name] }
}[RouteName]

export const APP_ROUTES: RouteTable<AppRouteParams> = {
	...accountRoutes,
	...messagingRoutes,
	...moderationRoutes
}
