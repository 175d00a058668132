import type { ServerContext } from './context'

interface ScheduledJob {
	/** In Cloud Scheduler's syntax, such as `every 30 minutes`. */
	schedule: string
	runJob(context: ServerContext): Promise<void>
}

/** Jobs by the name of their Cloud Function. */
export type ScheduledJobs = Record<string, ScheduledJob>
