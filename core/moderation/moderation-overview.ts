export type QueueName = 'credentials' | 'reports' | 'recruiterRequests' | 'deletionRequests'

export interface QueueSummary {
	itemCount: number
	/** When the oldest item arrived. Null for an empty queue. */
	oldestTime: number | null
}

export type ModerationOverview = Record<QueueName, QueueSummary>
