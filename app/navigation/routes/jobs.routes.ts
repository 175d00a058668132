import type { RouteTable } from '../route-table'

export type JobsRouteParams = {
	JobDetail: { postingId: string }
	MyApplications: undefined
	RecruiterDashboard: undefined
	RecruiterRequest: undefined
	RecruiterRequestQueue: undefined
	Applicants: { postingId: string }
}

export const jobsRoutes = {} as RouteTable<JobsRouteParams>
