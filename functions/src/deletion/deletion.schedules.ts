import type { ScheduledJobs } from '../platform/scheduled-job'

export const deletionSchedules: ScheduledJobs = {}
