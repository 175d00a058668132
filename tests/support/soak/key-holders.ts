import { deriveSharedKey } from '@core/crypto/shared-key'
import { type Conversation, getConversationPath } from '@core/messaging/conversation'
import { type KeyEpoch, unwrapGroupKey } from '@core/messaging/key-epoch'

import { listRecords } from '@functions/platform/documents'

import type { SoakDevice, SoakState } from './soak-state'

export interface HeldKey {
	key: Uint8Array
	holders: SoakDevice[]
}

function deriveDeviceKey(device: SoakDevice, peer: SoakDevice) {
	return deriveSharedKey(peer.account.publicKey, device.account.keyPair.secretKey)
}

function listPairKeys({ members }: SoakState, { memberIds }: Conversation): HeldKey[] {
	const [first, second] = members.filter(({ id }) => memberIds.includes(id))
	return first.devices.flatMap(device =>
		second.devices.map(peer => ({
			key: deriveDeviceKey(device, peer),
			holders: [device, peer]
		}))
	)
}

async function listGroupKeys({ context, members }: SoakState, { id }: Conversation) {
	const devices = members.flatMap(member => member.devices)
	const epochs = await listRecords<KeyEpoch & { id: string }>(
		context.firestore.doc(getConversationPath(id)).collection('keyEpochs')
	)
	const keysByValue = new Map<string, HeldKey>()

	for (const epoch of epochs) {
		const locator = { conversationId: id, keyEpoch: Number(epoch.id) }
		const publisher = devices.find(
			({ account }) =>
				account.id === epoch.publisherId && account.keyVersion === epoch.publisherKeyVersion
		)
		for (const device of devices) {
			const wrappedKey = epoch.memberKeys[device.account.id]
			const key =
				wrappedKey &&
				unwrapGroupKey(locator, wrappedKey, deriveDeviceKey(device, publisher))
			if (!key) continue
			const holders = keysByValue.get(key.join())?.holders ?? []
			keysByValue.set(key.join(), { key, holders: [...holders, device] })
		}
	}
	return [...keysByValue.values()]
}

/** Lists the keys that each device, current or replaced, could compute from a copy of the database. */
export async function listHeldKeys(state: SoakState, conversation: Conversation) {
	return conversation.type === 'group'
		? listGroupKeys(state, conversation)
		: listPairKeys(state, conversation)
}
