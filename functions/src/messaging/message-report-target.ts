import { ApiError } from '@core/api/api-error'
import { findPeerId } from '@core/messaging/conversation'
import { type MessageContent, parseEnvelope, verifyEnvelope } from '@core/messaging/envelope'
import {
	type MessageLocator,
	getMessagePath,
	getTombstonePath,
	toMessage
} from '@core/messaging/message'
import type { ReportTarget } from '@core/moderation/report'

import type { ReportTargetHandler, ReportedContent } from '../moderation/report-target'
import { findRecord } from '../platform/documents'
import { findCallerMessage } from './conversation-access'
import { removeMessages } from './remove-messages'

interface MessageEvidence {
	senderId: string
	/** Null when the revealed envelope is not the message's. */
	content: MessageContent | null
	imagePath: string | null
	isVerified: boolean
}

function toLocator({ id, parentId }: ReportTarget): MessageLocator {
	if (parentId === null)
		throw new ApiError('invalid-input', 'target.parentId is null; expected a conversation id')
	return { conversationId: parentId, messageId: id }
}

function toReportedContent({
	senderId,
	content,
	imagePath,
	isVerified
}: MessageEvidence): ReportedContent {
	if (!content)
		throw new ApiError(
			'envelope-mismatch',
			'revealedEnvelope does not match the reported message'
		)

	const image = imagePath === null ? null : content.image
	return {
		authorId: senderId,
		isAnonymous: false,
		snapshot: {
			title: '',
			text: content.text,
			imagePaths: imagePath === null ? [] : [imagePath],
			imageEncryption: image && { key: image.key, digest: image.digest },
			isVerified
		}
	}
}

export const messageReportTarget: ReportTargetHandler = {
	async readContent(context, target, revealedEnvelope) {
		const locator = toLocator(target)
		const envelopeBytes = Buffer.from(revealedEnvelope ?? '', 'base64')
		const { conversation, message } = await findCallerMessage(context, locator)
		if (message)
			return toReportedContent({
				...message,
				content: verifyEnvelope(envelopeBytes, message),
				isVerified: true
			})

		// A whisper can expire while its report is being written. Its commitment is gone with it.
		const senderId =
			conversation.type === 'whisper' ? findPeerId(conversation, context.caller.id) : null
		if (
			senderId === null ||
			!(await findRecord(context.firestore.doc(getTombstonePath(locator))))
		) {
			throw new ApiError('not-found', `No message exists with messageId=${target.id}`)
		}
		const content = parseEnvelope(envelopeBytes, {
			id: target.id,
			conversationId: conversation.id,
			senderId
		})
		return toReportedContent({ senderId, content, imagePath: null, isVerified: false })
	},

	async removeContent(context, target) {
		const snapshot = await context.firestore.doc(getMessagePath(toLocator(target))).get()
		if (snapshot.exists) await removeMessages(context, [toMessage(snapshot)])
	}
}
