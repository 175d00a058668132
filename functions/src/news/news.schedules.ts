import type { ScheduledJobs } from '../platform/scheduled-job'

export const newsSchedules: ScheduledJobs = {}
