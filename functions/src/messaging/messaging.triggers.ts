import type { DocumentSnapshot } from 'firebase-admin/firestore'
import { onDocumentWritten } from 'firebase-functions/firestore'

import { FUNCTIONS_REGION } from '@core/api/region'
import { toMessage } from '@core/messaging/message'

import type { ServerContext } from '../platform/context'
import { type MessageChange, handleMessageChange } from './handle-message-change'

/** Returns null for the deletion of a message that was already absent. */
function toMessageChange(before: DocumentSnapshot, after: DocumentSnapshot): MessageChange | null {
	if (after.exists)
		return { type: before.exists ? 'updated' : 'created', message: toMessage(after) }
	return before.exists ? { type: 'deleted', message: toMessage(before) } : null
}

export function createMessagingTriggers(getContext: () => ServerContext): Record<string, unknown> {
	return {
		handleMessageChange: onDocumentWritten(
			{
				document: 'conversations/{conversationId}/messages/{messageId}',
				region: FUNCTIONS_REGION,
				retry: true
			},
			({ data }) => {
				const change = data && toMessageChange(data.before, data.after)
				return change && handleMessageChange(getContext(), change)
			}
		)
	}
}
