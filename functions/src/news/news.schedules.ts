import { IMPORT_INTERVAL_MINUTES } from '@core/news/news-channel'

import type { ScheduledJobs } from '../platform/scheduled-job'
import { importNewsFeeds } from './import-feeds'

export const newsSchedules: ScheduledJobs = {
	importNewsFeeds: {
		schedule: `every ${IMPORT_INTERVAL_MINUTES} minutes`,
		runJob: importNewsFeeds
	}
}
