import { fromByteArray, toByteArray } from 'base64-js'
import fc from 'fast-check'
import nacl from 'tweetnacl'

import { encodeJson } from '../crypto/json-bytes'
import { openBytes } from '../crypto/secret-box'
import { createId } from '../id'
import { LIMITS } from '../limits'
import { MAX_CIPHERTEXT_LENGTH, openEnvelope, parseEnvelope, sealEnvelope } from './envelope'

const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 100 }

const key = nacl.randomBytes(32)
const identity = { id: createId(), conversationId: createId(), senderId: createId() }

function sealText(text) {
	return {
		...identity,
		kind: 'text',
		...sealEnvelope(identity, { text, image: null, replyToId: null }, key)
	}
}

describe('envelope', () => {
	it('returns any text unchanged', () => {
		fc.assert(
			fc.property(fc.string({ unit: 'binary', maxLength: 500, size: 'max' }), text => {
				expect(openEnvelope(sealText(text), key).text).toBe(text)
			}),
			PROPERTY_OPTIONS
		)
	})

	it('returns a split emoji unchanged', () => {
		expect(openEnvelope(sealText('네\ud83d'), key).text).toBe('네\ud83d')
	})

	it.each(['ciphertext', 'nonce', 'commitment'])('rejects any flipped bit of the %s', field => {
		fc.assert(
			fc.property(fc.string(), fc.nat(), fc.nat(7), (text, byteIndex, bitIndex) => {
				const message = sealText(text)
				const bytes = toByteArray(message[field])
				bytes[byteIndex % bytes.length] ^= 1 << bitIndex

				expect(openEnvelope({ ...message, [field]: fromByteArray(bytes) }, key)).toBeNull()
			}),
			PROPERTY_OPTIONS
		)
	})

	it('rejects arbitrary strings without throwing', () => {
		fc.assert(
			fc.property(fc.string(), fc.string(), (ciphertext, nonce) => {
				expect(openEnvelope({ ...sealText('hello'), ciphertext, nonce }, key)).toBeNull()
			}),
			PROPERTY_OPTIONS
		)
	})

	it.each(['id', 'conversationId', 'senderId'])(
		'rejects a ciphertext replayed under another %s',
		field => {
			expect(openEnvelope({ ...sealText('hello'), [field]: createId() }, key)).toBeNull()
		}
	)

	it('rejects a row whose kind differs from its content', () => {
		expect(openEnvelope({ ...sealText('hello'), kind: 'image' }, key)).toBeNull()
	})

	it('rejects another key', () => {
		expect(openEnvelope(sealText('hello'), nacl.randomBytes(32))).toBeNull()
	})

	it('rejects an unknown format version', () => {
		const envelope = JSON.parse(new TextDecoder().decode(openBytes(sealText('hello'), key)))

		expect(parseEnvelope(encodeJson({ ...envelope, formatVersion: 2 }), identity)).toBeNull()
	})

	it('gives the same text a different commitment each time', () => {
		expect(sealText('네').commitment).not.toBe(sealText('네').commitment)
	})

	it('fits the longest message within the ciphertext limit', () => {
		const image = {
			key: fromByteArray(key),
			digest: fromByteArray(key),
			width: 2048,
			height: 2048
		}
		const content = {
			text: '🩺'.repeat(LIMITS.messageTextLength),
			image,
			replyToId: createId()
		}

		expect(sealEnvelope(identity, content, key).ciphertext.length).toBeLessThanOrEqual(
			MAX_CIPHERTEXT_LENGTH
		)
	})
})
