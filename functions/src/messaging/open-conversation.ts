import { ApiError } from '@core/api/api-error'
import type { ApiInput } from '@core/api/operations'
import {
	type Conversation,
	getConversationPath,
	getPairConversationId
} from '@core/messaging/conversation'

import type { RequestContext } from '../platform/context'
import { findRecord } from '../platform/documents'
import { writePairConversation } from './conversation-records'
import { listDirectoryMembers } from './reachable-members'

/** A block is not checked here: an empty conversation is in nobody's list, and rules refuse its messages. */
export async function openConversation(
	context: RequestContext,
	{ peerId, whisperTtlSec }: ApiInput<'openConversation'>
): Promise<Conversation> {
	const { caller, firestore } = context
	if (peerId === caller.id) throw new ApiError('invalid-input', `peerId=${peerId} is the caller`)
	const reference = firestore.doc(
		getConversationPath(getPairConversationId(caller.id, peerId, whisperTtlSec))
	)

	return firestore.runTransaction(async transaction => {
		const [conversation, [peer]] = await Promise.all([
			findRecord<Conversation>(reference, transaction),
			listDirectoryMembers(context, transaction, [peerId])
		])
		if (conversation) return conversation
		if (!peer) throw new ApiError('recipient-unavailable', `peerId=${peerId} has no profile`)
		return writePairConversation(context, transaction, peer, whisperTtlSec)
	})
}
