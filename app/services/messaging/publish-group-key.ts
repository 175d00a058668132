import { waitForDelay } from '@core/async/timers'
import type { Conversation } from '@core/messaging/conversation'
import { type KeyEpoch, generateGroupKey, wrapGroupKey } from '@core/messaging/key-epoch'

import { getKeyBytes } from './keyring'
import type { DeliveryScope } from './messenger'

// This many wraps take less time than one key derivation.
const WRAP_COUNT_PER_TASK = 25

/**
 * Publishes a key for the group's epoch unless it has one. Another sender may publish first, so the
 * caller reads the epoch's key back instead of using the one generated here.
 */
export async function publishGroupKey(
	{ keyring, session }: DeliveryScope,
	group: Conversation
): Promise<void> {
	const locator = { conversationId: group.id, keyEpoch: group.keyEpoch }
	if (group.isKeyEpochPublished || keyring.hasGroupKey(locator)) return

	const members = await Promise.all(
		Object.entries(group.keyVersions).map(async ([userId, keyVersion]) => ({
			userId,
			keyVersion,
			sharedKey: await keyring.getSharedKey(userId, keyVersion)
		}))
	)
	const groupKey = generateGroupKey()
	const memberKeys: KeyEpoch['memberKeys'] = {}
	for (const [index, { userId, keyVersion, sharedKey }] of members.entries()) {
		memberKeys[userId] = {
			keyVersion,
			...wrapGroupKey(locator, groupKey, getKeyBytes(sharedKey))
		}
		if (index % WRAP_COUNT_PER_TASK === 0) await waitForDelay(0)
	}
	await session.callApi('publishKeyEpoch', { ...locator, memberKeys })
}
