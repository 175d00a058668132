import { deletionSchedules } from './deletion/deletion.schedules'
import { mediaSchedules } from './media/media.schedules'
import { messagingSchedules } from './messaging/messaging.schedules'
import { newsSchedules } from './news/news.schedules'
import { deleteExpiredRecords } from './platform/delete-expired-records'
import type { ScheduledJobs } from './platform/scheduled-job'

export const SCHEDULED_JOBS: ScheduledJobs = {
	deleteExpiredRecords: { schedule: 'every 60 minutes', runJob: deleteExpiredRecords },
	...mediaSchedules,
	...messagingSchedules,
	...newsSchedules,
	...deletionSchedules
}
