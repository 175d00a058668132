import { toApiError } from '@core/api/api-error'
import type { ApiErrorCode } from '@core/api/error-codes'
import type { ApiRequest } from '@core/api/operations'
import type { Profile } from '@core/directory/profile'
import { getPairConversationId } from '@core/messaging/conversation'
import { sealEnvelope } from '@core/messaging/envelope'
import { toKeyVersions } from '@core/messaging/message'

import { retryWithBackoff } from '../connection/retry-with-backoff'
import { fetchProfile } from '../directory/profile.service'
import { getKeyBytes } from './keyring'
import type { DeliveryScope } from './messenger'
import type { OutboxEntry } from './outbox-entry'

type ShooterCopy = ApiRequest<'sendShooter'>['copies'][number]

/** The refusals that `checkDelivery` gives only after it has found no stored copy. */
const UNREACHED_ERROR_CODES: ApiErrorCode[] = ['not-found', 'recipient-unavailable']

async function sealCopy(
	{ keyring, session }: DeliveryScope,
	{ id, content }: OutboxEntry,
	{ id: recipientId, keyVersion }: Profile
): Promise<ShooterCopy> {
	const key = getKeyBytes(await keyring.getSharedKey(recipientId, keyVersion))
	const identity = {
		id,
		conversationId: getPairConversationId(session.userId, recipientId),
		senderId: session.userId
	}
	return { recipientId, keyVersion, ...sealEnvelope(identity, content, key) }
}

/** Resolves to those of `recipientIds` who got the message from an attempt whose response was lost. */
async function listReachedIds(
	{ session }: DeliveryScope,
	{ id: messageId }: OutboxEntry,
	recipientIds: string[]
): Promise<string[]> {
	const deliveries = await Promise.all(
		recipientIds.map(userId => {
			const conversationId = getPairConversationId(session.userId, userId)
			return session.callApi('checkDelivery', { conversationId, messageId }).catch(error => {
				if (!UNREACHED_ERROR_CODES.includes(toApiError(error).code)) throw error
			})
		})
	)
	return recipientIds.filter((_, index) => deliveries[index]?.isStored)
}

/** Resolves to the ids of the recipients who have the message. */
async function sendCopies(
	scope: DeliveryScope,
	entry: OutboxEntry,
	recipientIds: string[]
): Promise<string[]> {
	const profiles = await Promise.all(
		recipientIds.map(userId => fetchProfile(scope.session, userId))
	)
	const recipients = profiles.filter(profile => profile !== null)
	if (recipients.length === 0) return listReachedIds(scope, entry, recipientIds)

	try {
		scope.contactKeys.assertTrustedKeys(toKeyVersions(recipients))
	} catch (error) {
		const reachedIds = await listReachedIds(scope, entry, recipientIds)
		if (reachedIds.length === 0) throw error
		return reachedIds
	}
	const { deliveredIds } = await scope.session.callApi('sendShooter', {
		batchId: entry.id,
		imagePath: entry.upload?.path ?? null,
		copies: await Promise.all(recipients.map(recipient => sealCopy(scope, entry, recipient)))
	})
	return deliveredIds
}

export async function deliverShooter(
	scope: DeliveryScope,
	entry: OutboxEntry,
	recipientIds: string[]
): Promise<void> {
	const { connection, signal } = scope.session
	const deliveredIds = await retryWithBackoff(() => sendCopies(scope, entry, recipientIds), {
		connection,
		signal,
		shouldRetry: error => toApiError(error).code === 'stale-key'
	})

	const unreachedIds = recipientIds.filter(userId => !deliveredIds.includes(userId))
	scope.shooterResults.setState({
		[entry.id]: { deliveredCount: deliveredIds.length, unreachedIds }
	})
	scope.shooterResults.flushSave()
}
