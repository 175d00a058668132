import { z } from 'zod'

import { parseInput } from '@core/api/parse-input'
import { createId, idSchema } from '@core/id'
import { LIMITS } from '@core/limits'
import { getPairConversationId } from '@core/messaging/conversation'
import { captionSchema, messageTextSchema } from '@core/messaging/messaging.schema'

import { type PickedImage, getImageBytes } from '@/libs/image/picked-image'

import { stageUpload } from '../media/upload.service'
import { encryptImage } from './image-encryption'
import type { Messenger } from './messenger'
import type { OutgoingMessage } from './outbox'

export interface MessageDraft {
	text: string
	image?: PickedImage | null
	replyToId?: string | null
}

const shooterRecipientsSchema = z.object({
	recipientIds: z.array(idSchema).min(1).max(LIMITS.shooterRecipientCount)
})

async function prepareContent(
	{ session }: Messenger,
	{ text: typedText, image, replyToId = null }: MessageDraft
): Promise<Pick<OutgoingMessage, 'content' | 'upload'>> {
	const text = parseInput(image ? captionSchema : messageTextSchema, typedText)
	if (!image) return { content: { text, image: null, replyToId }, upload: null }

	const { file, attachment } = await encryptImage(session.cipher, {
		...image,
		bytes: getImageBytes(image)
	})
	return {
		content: { text, image: attachment, replyToId },
		upload: await stageUpload(session, 'message', file)
	}
}

async function enqueueDraft(
	messenger: Messenger,
	destination: OutgoingMessage['destination'],
	draft: MessageDraft
): Promise<string> {
	const conversationIds =
		destination.type === 'shooter'
			? destination.recipientIds.map(userId =>
					getPairConversationId(messenger.session.userId, userId)
				)
			: [destination.conversationId]

	const id = createId()
	await messenger.outbox.enqueueMessage(async () => ({
		id,
		destination,
		conversationIds,
		...(await prepareContent(messenger, draft))
	}))
	return id
}

/** Resolves to the message id once the message is in the outbox. */
export function sendMessage(
	messenger: Messenger,
	conversationId: string,
	draft: MessageDraft
): Promise<string> {
	return enqueueDraft(messenger, { type: 'conversation', conversationId }, draft)
}

/** Resolves to the batch id once the shooter is in the outbox. Its result appears in `shooterResults`. */
export async function sendShooter(
	messenger: Messenger,
	userIds: string[],
	draft: MessageDraft
): Promise<string> {
	const { recipientIds } = parseInput(shooterRecipientsSchema, {
		recipientIds: [...new Set(userIds)]
	})
	return enqueueDraft(messenger, { type: 'shooter', recipientIds }, draft)
}
