import { type MessageContent, openEnvelope } from '@core/messaging/envelope'
import type { EncryptedMessage } from '@core/messaging/message'

import { type RetryOptions, retryWithBackoff } from '../connection/retry-with-backoff'
import { type KeyLookup, type KeyResult, type Keyring, getKeyBytes } from './keyring'

export type MessageBody =
	| { status: 'decrypted'; content: MessageContent }
	/** `loading` waits for its key, and `unopened` is a whisper. The rest are as in `KeyResult`. */
	| { status: 'loading' | 'unopened' | 'otherDevice' | 'notMember' | 'invalid' }

const LOADING_BODY: MessageBody = { status: 'loading' }
export const UNOPENED_BODY: MessageBody = { status: 'unopened' }

export type MessageBodies = Map<EncryptedMessage, MessageBody>

export function decryptMessage(message: EncryptedMessage, key: KeyResult): MessageBody {
	if (key.status !== 'available') return key
	const content = openEnvelope(message, getKeyBytes(key))
	return content ? { status: 'decrypted', content } : { status: 'invalid' }
}

/**
 * Returns a function that decrypts a changing list, each message once. It holds plaintext only for
 * the latest list. `onKeyLoaded` asks for another call, once a missing key has arrived.
 */
export function createListDecryptor(
	keyring: Keyring,
	retryOptions: RetryOptions,
	onKeyLoaded: () => void
): (messages: EncryptedMessage[]) => MessageBodies {
	const awaitedKeys = new Set<string>()
	let knownBodies = new Map<string, MessageBody>()

	function lookUpKey(message: EncryptedMessage): KeyLookup {
		return keyring.getMessageKey(message.conversationId, message)
	}

	async function awaitKey(
		message: EncryptedMessage,
		keyName: string,
		pendingKey: Promise<KeyResult>
	): Promise<void> {
		awaitedKeys.add(keyName)
		await pendingKey.catch(() =>
			retryWithBackoff(async () => lookUpKey(message), {
				...retryOptions,
				shouldRetry: () => true
			})
		)
		awaitedKeys.delete(keyName)
		onKeyLoaded()
	}

	function readMessage(message: EncryptedMessage): MessageBody {
		const keyName = JSON.stringify([
			message.conversationId,
			message.keyEpoch,
			message.keyVersions
		])
		if (awaitedKeys.has(keyName)) return LOADING_BODY

		const key = lookUpKey(message)
		if ('status' in key) return decryptMessage(message, key)
		// It rejects only after the signal aborts.
		awaitKey(message, keyName, key).catch(() => undefined)
		return LOADING_BODY
	}

	return messages => {
		const previousBodies = knownBodies
		knownBodies = new Map()

		return new Map(
			messages.map(message => {
				const cacheKey = `${message.conversationId}/${message.id}`
				const body = previousBodies.get(cacheKey) ?? readMessage(message)
				if (body !== LOADING_BODY) knownBodies.set(cacheKey, body)
				return [message, body]
			})
		)
	}
}
