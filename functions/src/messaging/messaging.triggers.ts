import type { DocumentSnapshot } from 'firebase-admin/firestore'
import { onDocumentWritten } from 'firebase-functions/firestore'

import { FUNCTIONS_REGION } from '@core/api/region'
import { toMessage } from '@core/messaging/message'

import type { ServerContext } from '../platform/context'
import { type MessageChange, handleMessageChange } from './handle-message-change'

function toMessageChange(before: DocumentSnapshot, after: DocumentSnapshot): MessageChange {
	if (!after.exists) return { type: 'deleted', message: toMessage(before) }
	return { type: before.exists ? 'updated' : 'created', message: toMessage(after) }
}

export function createMessagingTriggers(getContext: () => ServerContext): Record<string, unknown> {
	return {
		handleMessageChange: onDocumentWritten(
			{
				document: 'conversations/{conversationId}/messages/{messageId}',
				region: FUNCTIONS_REGION,
				retry: true
			},
			({ data }) =>
				data && handleMessageChange(getContext(), toMessageChange(data.before, data.after))
		)
	}
}
