import assert from 'node:assert/strict'

import { getPairConversationId } from '@core/messaging/conversation'

import { sendMessage, sendShooter } from '@/services/messaging/send.service'

import { listStoredRows, readConversation } from '../messaging'
import { createPickedImage } from '../uploads'
import { waitUntil } from '../wait-until'
import { SOAK_EVENTS } from './soak-events'
import { type SoakOptions, type SoakStep, planSoak } from './soak-plan'
import {
	SOAK_WAIT_TIMEOUT_MS,
	type SoakMember,
	type SoakState,
	countQueuedEntries,
	drainOutbox,
	startSoakState
} from './soak-state'
import { verifyConversation } from './verify-conversation'

/** Without this limit every message would be queued, and every event over, before the first arrives. */
const MAX_QUEUED_ENTRY_COUNT = 5
/** The emulator runs triggers one at a time, so they are given time to catch up at this interval. */
const TRIGGER_CHECK_STEP_COUNT = 50

async function queueDraft(sender: SoakMember, { destination }: SoakStep, recipientIds, draft) {
	const { account, messenger } = sender.client
	if (destination === 'shooter') {
		return {
			id: await sendShooter(messenger, recipientIds, draft),
			conversationIds: recipientIds.map(id => getPairConversationId(sender.id, id))
		}
	}

	let conversationId = sender.permanentGroupId
	if (destination === 'direct') {
		const [peerId] = recipientIds
		conversationId = getPairConversationId(sender.id, peerId)
		if (!messenger.conversations.findConversation(conversationId))
			await account.callApi('openConversation', { peerId, whisperTtlSec: null })
	} else if (destination === 'temporaryGroup' && sender.temporaryMembership.isGranted()) {
		conversationId = sender.temporaryGroupId
	}
	return {
		id: await sendMessage(messenger, conversationId, draft),
		conversationIds: [conversationId]
	}
}

async function runStep(state: SoakState, step: SoakStep, text: string) {
	const { members } = state
	const sender = members[step.senderIndex]
	const recipientIds = step.recipientOffsets.map(
		offset => members[(step.senderIndex + offset) % members.length].id
	)
	const draft = { text, image: step.hasImage ? createPickedImage() : null }
	await waitUntil(() => countQueuedEntries(sender) < MAX_QUEUED_ENTRY_COUNT, SOAK_WAIT_TIMEOUT_MS)

	const queuedAt = Date.now()
	const { id, conversationIds } = await queueDraft(sender, step, recipientIds, draft)
	state.queuedMessages.push({ id, conversationIds, text, sender, queuedAt })
	if (step.eventName) await SOAK_EVENTS[step.eventName](state, sender)
}

async function waitForTriggers({ context, members: [{ permanentGroupId }] }: SoakState) {
	const { sentAt } = (await listStoredRows(context, permanentGroupId)).at(-1)
	await waitUntil(
		async () => (await readConversation(context, permanentGroupId)).lastActivityAt >= sentAt,
		SOAK_WAIT_TIMEOUT_MS
	)
}

/** Only a removal from the group, after the message was queued, may leave it "Not sent". */
function verifyRefusals({ queuedMessages, refusedEntries }: SoakState) {
	for (const { id, failure } of refusedEntries) {
		const { sender, conversationIds, queuedAt } = queuedMessages.find(other => other.id === id)
		assert(
			failure.code === 'not-found' &&
				conversationIds.includes(sender.temporaryGroupId) &&
				sender.temporaryMembership.hasChangedSince(queuedAt),
			`messageId=${id} to conversationIds=${conversationIds} was refused with code=${failure.code}`
		)
	}
}

/** Sends the planned messages through the planned faults, and throws unless every guarantee held. */
export async function runSoak(options: SoakOptions, onProgress?: (queuedCount: number) => void) {
	const state = await startSoakState(options.clientCount)
	for (const [index, step] of planSoak(options).entries()) {
		if (index > 0 && index % TRIGGER_CHECK_STEP_COUNT === 0) await waitForTriggers(state)
		await runStep(state, step, String(index))
		onProgress?.(index + 1)
	}
	await Promise.all(state.members.map(member => drainOutbox(state, member)))

	verifyRefusals(state)
	let storedRowCount = 0
	for (const id of new Set(state.queuedMessages.flatMap(message => message.conversationIds)))
		storedRowCount += await verifyConversation(state, id)
	return {
		queuedCount: state.queuedMessages.length,
		refusedCount: state.refusedEntries.length,
		storedRowCount
	}
}
