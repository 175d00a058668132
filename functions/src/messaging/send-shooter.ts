import { FieldValue, type Transaction } from 'firebase-admin/firestore'

import { ApiError } from '@core/api/api-error'
import type { ApiInput, ApiOutput } from '@core/api/operations'
import { createId } from '@core/id'
import { getMediaPath } from '@core/media/media-path'
import { getConversationPath, getPairConversationId } from '@core/messaging/conversation'
import { buildMessageFields, getMessagePath, getTombstonePath } from '@core/messaging/message'
import { DAY_MS } from '@core/time/durations'

import { copyUpload } from '../media/create-upload'
import { prepareUploadAttachment } from '../media/upload-attachment'
import { deleteUploads, releaseUploads } from '../media/upload-removal'
import type { RequestContext } from '../platform/context'
import { findRecord } from '../platform/documents'
import { writePairConversation } from './conversation-records'
import { listReachableMembers } from './reachable-members'

type ShooterInput = ApiInput<'sendShooter'>
type ShooterCopy = ShooterInput['copies'][number]

/** `shooterBatches/{senderId}_{batchId}`: the result that a retry receives. */
interface ShooterBatch {
	senderId: string
	deliveredIds: string[]
	expiresAt: number
}

// Longer than the rate limit's window, within which a repeated id is not counted again.
const BATCH_RECORD_LIFETIME_MS = 7 * DAY_MS

interface Delivery {
	copy: ShooterCopy
	conversationId: string
	hasConversation: boolean
	/** The message id is taken, as when a retry arrives after the batch record has expired. */
	isAlreadyStored: boolean
}

/** Applies the checks that rules apply to a direct message. */
async function selectDeliverableCopies(
	context: RequestContext,
	transaction: Transaction,
	copies: ShooterCopy[]
): Promise<ShooterCopy[]> {
	const members = await listReachableMembers(
		context,
		transaction,
		copies.map(({ recipientId }) => recipientId)
	)
	const keyVersions = new Map(members.map(({ id, keyVersion }) => [id, keyVersion]))
	const deliverableCopies = copies.filter(({ recipientId }) => keyVersions.has(recipientId))

	const staleCopy = deliverableCopies.find(
		({ recipientId, keyVersion }) => keyVersions.get(recipientId) !== keyVersion
	)
	if (staleCopy) {
		throw new ApiError(
			'stale-key',
			`keyVersion=${staleCopy.keyVersion} of recipientId=${staleCopy.recipientId} is not current`
		)
	}
	return deliverableCopies
}

async function readDelivery(
	{ caller, firestore }: RequestContext,
	transaction: Transaction,
	batchId: string,
	copy: ShooterCopy
): Promise<Delivery> {
	const conversationId = getPairConversationId(caller.id, copy.recipientId)
	const locator = { conversationId, messageId: batchId }
	const paths = [
		getConversationPath(conversationId),
		getMessagePath(locator),
		getTombstonePath(locator)
	]
	const [conversation, ...traces] = await transaction.getAll(
		...paths.map(path => firestore.doc(path)),
		{ fieldMask: [] }
	)
	return {
		copy,
		conversationId,
		hasConversation: conversation?.exists === true,
		isAlreadyStored: traces.some(({ exists }) => exists)
	}
}

/** Each copy gets its own object, so that deleting one leaves the others. The message trigger attaches it. */
async function copyShooterImage(
	context: RequestContext,
	transaction: Transaction,
	sourcePath: string,
	copyCount: number
): Promise<string[]> {
	// Called for its checks only: the source must be the caller's own stored upload.
	await prepareUploadAttachment(context, 'message', [sourcePath])

	const paths = Array.from({ length: copyCount }, () => getMediaPath('message', createId()))
	await Promise.all(paths.map(path => copyUpload(context, sourcePath, path)))
	releaseUploads(context, transaction, [sourcePath])
	return paths
}

async function deliverCopies(
	context: RequestContext,
	transaction: Transaction,
	{ batchId, copies, imagePath }: ShooterInput
): Promise<void> {
	const { caller, firestore } = context
	const deliveries = await Promise.all(
		copies.map(copy => readDelivery(context, transaction, batchId, copy))
	)
	const newDeliveries = deliveries.filter(({ isAlreadyStored }) => !isAlreadyStored)
	const imagePaths =
		imagePath === null
			? []
			: await copyShooterImage(context, transaction, imagePath, newDeliveries.length)

	newDeliveries.forEach(({ copy, conversationId, hasConversation }, index) => {
		const { recipientId, keyVersion, ...sealedEnvelope } = copy
		if (!hasConversation)
			writePairConversation(context, transaction, { id: recipientId, keyVersion }, null)

		const fields = buildMessageFields({
			...sealedEnvelope,
			conversationId,
			senderId: caller.id,
			keyVersions: { [caller.id]: caller.keyVersion, [recipientId]: keyVersion },
			keyEpoch: null,
			imagePath: imagePaths[index] ?? null,
			shooterBatchId: batchId
		})
		transaction.create(firestore.doc(getMessagePath({ conversationId, messageId: batchId })), {
			...fields,
			sentAt: FieldValue.serverTimestamp()
		})
	})
}

export async function sendShooter(
	context: RequestContext,
	input: ShooterInput
): Promise<ApiOutput<'sendShooter'>> {
	const { caller, firestore } = context
	const batchReference = firestore.doc(`shooterBatches/${caller.id}_${input.batchId}`)

	const { deliveredIds, isRetry } = await firestore.runTransaction(async transaction => {
		const existingBatch = await findRecord<ShooterBatch>(batchReference, transaction)
		if (existingBatch) return { ...existingBatch, isRetry: true }

		const copies = await selectDeliverableCopies(context, transaction, input.copies)
		await deliverCopies(context, transaction, { ...input, copies })
		const batch: ShooterBatch = {
			senderId: caller.id,
			deliveredIds: copies.map(({ recipientId }) => recipientId),
			expiresAt: context.getTime() + BATCH_RECORD_LIFETIME_MS
		}
		transaction.create(batchReference, batch)
		return { ...batch, isRetry: false }
	})
	if (input.imagePath !== null && !isRetry) await deleteUploads(context, [input.imagePath])
	return { deliveredIds }
}
