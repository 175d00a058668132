import type { ScheduledJobs } from '../platform/scheduled-job'
import { deleteUnreferencedUploads } from './upload-removal'

export const mediaSchedules: ScheduledJobs = {
	deleteUnreferencedUploads: { schedule: 'every 10 minutes', runJob: deleteUnreferencedUploads }
}
