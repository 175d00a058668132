import nacl from 'tweetnacl'

import { generateGroupKey, unwrapGroupKey, wrapGroupKey } from './key-epoch'

const locator = { conversationId: 'group', keyEpoch: 3 }
const sharedKey = nacl.randomBytes(32)
const groupKey = generateGroupKey()
const wrappedKey = wrapGroupKey(locator, groupKey, sharedKey)

describe('unwrapGroupKey', () => {
	it('returns the wrapped key', () => {
		expect(unwrapGroupKey(locator, wrappedKey, sharedKey)).toEqual(groupKey)
	})

	it.each([{ keyEpoch: 4 }, { conversationId: 'other' }])(
		'rejects a key replayed for %j',
		change => {
			expect(unwrapGroupKey({ ...locator, ...change }, wrappedKey, sharedKey)).toBeNull()
		}
	)

	it('rejects a key wrapped for another member', () => {
		expect(unwrapGroupKey(locator, wrappedKey, nacl.randomBytes(32))).toBeNull()
	})
})
