import { computeSafetyNumber } from '@core/crypto/safety-number'
import { deriveSharedKey } from '@core/crypto/shared-key'
import { getPairConversationId } from '@core/messaging/conversation'
import { openEnvelope } from '@core/messaging/envelope'
import { unwrapGroupKey } from '@core/messaging/key-epoch'

import { createMemoryKeyValueStore } from '@dev/fakes/memory-key-value-store'
import { webCryptoCipher } from '@dev/fakes/web-crypto-cipher'

import { findDeviceKeyPair } from '../account/device-key.service'
import { readUnsentPosts } from '../community/unsent-posts'
import { openContactKeys } from '../messaging/contact-keys'
import { readOutboxEntries } from '../messaging/outbox-entry'
import { openAccountStorage } from './account-storage'
// Data in the formats of release 1.0.0, under keys made for this test. Never regenerate it.
import fixture from './stored-formats.v1.json'

const USER_ID = 'kim'

let session
let keyPair
let sharedKey

beforeEach(async () => {
	const keyValueStore = createMemoryKeyValueStore()
	for (const [key, value] of Object.entries(fixture.storedValues))
		await keyValueStore.setItem(key, value)
	const keyStore = { getSecret: async name => fixture.secrets[name] ?? null }
	const storage = await openAccountStorage(
		{ cipher: webCryptoCipher, keyStore, keyValueStore },
		USER_ID
	)

	session = { ...storage, keyStore, userId: USER_ID, signal: new AbortController().signal }
	keyPair = await findDeviceKeyPair(session)
	sharedKey = deriveSharedKey(fixture.peer.publicKey, keyPair.secretKey)
})

describe('format version 1', () => {
	it('opens a direct message', () => {
		expect(openEnvelope(fixture.directMessage, sharedKey).text).toBe('당직 🩺')
	})

	it('opens a group message with its wrapped key', () => {
		const groupKey = unwrapGroupKey(fixture.groupKey, fixture.groupKey, sharedKey)

		expect(openEnvelope(fixture.groupMessage, groupKey).text).toBe('Rounds at 7')
	})

	it('keeps the id of a direct conversation', () => {
		expect(getPairConversationId(USER_ID, fixture.peer.userId)).toBe(
			fixture.directMessage.conversationId
		)
	})

	it('keeps the safety number', () => {
		const blocks = computeSafetyNumber(
			{ userId: USER_ID, publicKey: keyPair.publicKey },
			fixture.peer
		)

		expect(blocks.join(' ')).toBe(fixture.safetyNumber)
	})

	it('restores a queued message', async () => {
		expect(await readOutboxEntries(session.storage)).toMatchObject([
			{ content: { text: '회진 끝나고 갈게요' } }
		])
	})

	it('restores drafted and queued posts', async () => {
		expect(await readUnsentPosts(session)).toMatchObject([
			{ title: 'Draft post' },
			{ title: 'Queued post' }
		])
	})

	it('restores a pinned key', async () => {
		const contactKeys = await openContactKeys(session)

		expect(await contactKeys.findPublicKey(fixture.peer.userId, 1)).toBe(fixture.peer.publicKey)
	})
})
