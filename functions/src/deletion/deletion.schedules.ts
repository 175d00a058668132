import type { ScheduledJobs } from '../platform/scheduled-job'
import { processDeletionRequests } from './delete-account'

export const deletionSchedules: ScheduledJobs = {
	processDeletionRequests: { schedule: 'every 60 minutes', runJob: processDeletionRequests }
}
