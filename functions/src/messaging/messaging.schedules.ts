import type { ServerContext } from '../platform/context'
import { deleteMatches } from '../platform/documents'
import type { ScheduledJobs } from '../platform/scheduled-job'
import { deleteEmptyConversations } from './delete-empty-conversations'
import { purgeExpiredWhispers } from './whispers'

async function deleteUnusedMessagingRecords(context: ServerContext): Promise<void> {
	await Promise.all([
		deleteEmptyConversations(context),
		deleteMatches(
			context.firestore
				.collection('shooterBatches')
				.where('expiresAt', '<', context.getTime())
		)
	])
}

export const messagingSchedules: ScheduledJobs = {
	purgeExpiredWhispers: { schedule: 'every 1 minutes', runJob: purgeExpiredWhispers },
	deleteUnusedMessagingRecords: {
		schedule: 'every 60 minutes',
		runJob: deleteUnusedMessagingRecords
	}
}
