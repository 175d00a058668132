import assert from 'node:assert/strict'

import { getPairConversationId } from '@core/messaging/conversation'
import { getMessagePath } from '@core/messaging/message'

import { sendMessage, sendShooter } from '@/services/messaging/send.service'

import { createPickedImage } from '../uploads'
import { SOAK_EVENTS } from './soak-events'
import { type SoakOptions, type SoakStep, planSoak } from './soak-plan'
import {
	type SoakMember,
	type SoakState,
	drainOutbox,
	startSoakState,
	waitForQueueLength
} from './soak-state'
import { verifyConversation } from './verify-conversation'

/** Without this limit every message would be queued, and every event over, before the first arrives. */
const MAX_QUEUED_ENTRY_COUNT = 20

async function queueDraft(sender: SoakMember, { destination }: SoakStep, recipientIds, draft) {
	const { messenger } = sender.client
	if (destination === 'shooter') {
		return {
			id: await sendShooter(messenger, recipientIds, draft),
			conversationIds: recipientIds.map(id => getPairConversationId(sender.id, id))
		}
	}

	let conversationId = sender.permanentGroupId
	if (destination === 'direct') {
		conversationId = getPairConversationId(sender.id, recipientIds[0])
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
	await waitForQueueLength(sender, MAX_QUEUED_ENTRY_COUNT)

	const queuedAt = Date.now()
	const { id, conversationIds } = await queueDraft(sender, step, recipientIds, draft)
	state.queuedMessages.push({ id, conversationIds, text, sender, queuedAt })
	for (const conversationId of conversationIds)
		state.awaitedMessagePaths.add(getMessagePath({ conversationId, messageId: id }))
	if (step.eventName) await SOAK_EVENTS[step.eventName](state, sender)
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
