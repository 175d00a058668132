import { ApiError } from '@core/api/api-error'
import type { ApiInput } from '@core/api/operations'
import { toRecord } from '@core/api/page'
import { type Conversation, getConversationPath } from '@core/messaging/conversation'
import { type KeyEpoch, getKeyEpochPath } from '@core/messaging/key-epoch'

import type { RequestContext } from '../platform/context'
import { retryOnConflict } from '../platform/retry-on-conflict'
import { assertConversationType, assertMembership } from './conversation-access'

function coversExactMembers(
	memberKeys: KeyEpoch['memberKeys'],
	{ memberIds, keyVersions }: Conversation
): boolean {
	return (
		Object.keys(memberKeys).length === memberIds.length &&
		memberIds.every(userId => memberKeys[userId]?.keyVersion === keyVersions[userId])
	)
}

export function publishKeyEpoch(
	{ caller, firestore }: RequestContext,
	{ conversationId, keyEpoch, memberKeys }: ApiInput<'publishKeyEpoch'>
): Promise<void> {
	return retryOnConflict(async () => {
		const snapshot = await firestore.doc(getConversationPath(conversationId)).get()
		const group = snapshot.exists ? toRecord<Conversation>(snapshot) : null
		assertMembership(group, caller.id)
		assertConversationType(group, 'group')

		if (keyEpoch !== group.keyEpoch) {
			throw new ApiError(
				'stale-key',
				`keyEpoch is ${keyEpoch}; the group is at ${group.keyEpoch}`
			)
		}
		if (!coversExactMembers(memberKeys, group)) {
			throw new ApiError(
				'invalid-input',
				`memberKeys does not match the members and key versions of keyEpoch=${keyEpoch}`
			)
		}
		if (group.isKeyEpochPublished) return

		const epoch: KeyEpoch = {
			publisherId: caller.id,
			publisherKeyVersion: caller.keyVersion,
			memberKeys
		}
		await firestore
			.batch()
			.create(firestore.doc(getKeyEpochPath({ conversationId, keyEpoch })), epoch)
			.update(
				snapshot.ref,
				{ isKeyEpochPublished: true },
				{ lastUpdateTime: snapshot.updateTime }
			)
			.commit()
	})
}
