import { MINUTE_MS } from '@core/time/durations'

import { SCHEDULED_JOBS } from '@functions/scheduled-jobs'

import type { Service } from '../runner/service-group'
import { createDevServerContext } from '../server-context'

/** Stands in for Cloud Scheduler. Every job is idempotent, so each runs once a minute. */
export function startScheduler(): Service {
	const context = createDevServerContext()

	function runJobs(): void {
		for (const [name, { runJob }] of Object.entries(SCHEDULED_JOBS)) {
			runJob(context).catch(error => console.error(`Scheduled job ${name} failed`, error))
		}
	}

	const interval = setInterval(runJobs, MINUTE_MS)
	return { stop: async () => clearInterval(interval) }
}
