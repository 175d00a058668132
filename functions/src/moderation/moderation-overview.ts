import type { Query } from 'firebase-admin/firestore'

import type { ModerationOverview, QueueSummary } from '@core/moderation/moderation-overview'

import type { RequestContext } from '../platform/context'
import { countRecords } from '../platform/documents'

async function summarizeQueue(queue: Query, timeField: string): Promise<QueueSummary> {
	const [itemCount, oldest] = await Promise.all([
		countRecords(queue),
		queue.select(timeField).orderBy(timeField).limit(1).get()
	])
	return { itemCount, oldestTime: oldest.docs[0]?.get(timeField) ?? null }
}

export async function getModerationOverview({
	firestore
}: RequestContext): Promise<ModerationOverview> {
	const [credentials, reports, recruiterRequests, deletionRequests] = await Promise.all([
		summarizeQueue(
			firestore.collection('credentials').where('decision', '==', null),
			'submittedAt'
		),
		summarizeQueue(
			firestore.collection('reportCases').where('status', '==', 'open'),
			'openedAt'
		),
		summarizeQueue(
			firestore.collection('recruiterRequests').where('status', '==', 'pending'),
			'requestedAt'
		),
		summarizeQueue(
			firestore.collection('deletionRequests').where('status', '==', 'pending'),
			'requestedAt'
		)
	])
	return { credentials, reports, recruiterRequests, deletionRequests }
}
