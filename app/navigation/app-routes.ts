import type { RouteTable } from './route-table'
import { type AccountRouteParams, accountRoutes } from './routes/account.routes'
import { type CalendarRouteParams, calendarRoutes } from './routes/calendar.routes'
import { type CommunityRouteParams, communityRoutes } from './routes/community.routes'
import { type EvaluationsRouteParams, evaluationsRoutes } from './routes/evaluations.routes'
import { type JobsRouteParams, jobsRoutes } from './routes/jobs.routes'
import { type MessagingRouteParams, messagingRoutes } from './routes/messaging.routes'
import { type ModerationRouteParams, moderationRoutes } from './routes/moderation.routes'
import { type NewsRouteParams, newsRoutes } from './routes/news.routes'
import { type SettingsRouteParams, settingsRoutes } from './routes/settings.routes'
import { type SurveysRouteParams, surveysRoutes } from './routes/surveys.routes'

export type AppRouteParams = AccountRouteParams &
	MessagingRouteParams &
	CommunityRouteParams &
	JobsRouteParams &
	CalendarRouteParams &
	NewsRouteParams &
	EvaluationsRouteParams &
	SurveysRouteParams &
	SettingsRouteParams &
	ModerationRouteParams

export type RouteName = keyof AppRouteParams

/** A route name with the parameters of that route. */
export type RouteTarget = {
	[Name in RouteName]: { name: Name; params: AppRouteParams[Name] }
}[RouteName]

export const APP_ROUTES: RouteTable<AppRouteParams> = {
	...accountRoutes,
	...messagingRoutes,
	...communityRoutes,
	...jobsRoutes,
	...calendarRoutes,
	...newsRoutes,
	...evaluationsRoutes,
	...surveysRoutes,
	...settingsRoutes,
	...moderationRoutes
}
