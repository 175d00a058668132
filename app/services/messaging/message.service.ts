import { fromByteArray } from 'base64-js'
import { doc, getDocFromServer } from 'firebase/firestore'

import { ApiError } from '@core/api/api-error'
import { openBytes } from '@core/crypto/secret-box'
import {
	type EncryptedMessage,
	type MessageLocator,
	getMessagePath,
	isEncryptedMessage,
	toMessage
} from '@core/messaging/message'

import { awaitResponse } from '../connection/firestore-streams'
import { getKeyBytes } from './keyring'
import { type MessageBody, decryptMessage } from './message-decryptor'
import type { Messenger } from './messenger'

export interface QuotedMessage {
	senderId: string
	body: MessageBody
}

/** Reads the original of a reply that is outside the loaded pages. Null means that it was deleted. */
export async function fetchQuotedMessage(
	{ keyring, session }: Messenger,
	locator: MessageLocator
): Promise<QuotedMessage | null> {
	const snapshot = await awaitResponse(
		session.firestore,
		getDocFromServer(doc(session.firestore, getMessagePath(locator)))
	)
	const message = snapshot.exists() ? toMessage(snapshot) : null
	if (!message || !isEncryptedMessage(message) || message.deletedFor.includes(session.userId))
		return null

	const key = await keyring.getMessageKey(message.conversationId, message)
	return { senderId: message.senderId, body: decryptMessage(message, key) }
}

/** Resolves to the base64 plaintext envelope that a report shows to moderators. It reveals no conversation key. */
export async function revealEnvelope(
	{ keyring }: Messenger,
	message: EncryptedMessage
): Promise<string> {
	const key = getKeyBytes(await keyring.getMessageKey(message.conversationId, message))
	const envelopeBytes = openBytes(message, key)
	if (!envelopeBytes)
		throw new ApiError('envelope-mismatch', `messageId=${message.id} does not decrypt`)
	return fromByteArray(envelopeBytes)
}
