import type { RouteTable } from '../route-table'

export type SurveysRouteParams = {
	Surveys: undefined
	Points: undefined
}

export const surveysRoutes = {} as RouteTable<SurveysRouteParams>
