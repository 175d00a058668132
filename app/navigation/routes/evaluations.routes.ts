import type { RouteTable } from '../route-table'

export type EvaluationsRouteParams = {
	Evaluations: undefined
}

export const evaluationsRoutes = {} as RouteTable<EvaluationsRouteParams>
