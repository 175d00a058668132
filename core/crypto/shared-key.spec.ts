import nacl from 'tweetnacl'

import { publicKeySchema } from './public-key'
import { deriveSharedKey } from './shared-key'

const LOW_ORDER_POINTS = [
	'0000000000000000000000000000000000000000000000000000000000000000',
	'0100000000000000000000000000000000000000000000000000000000000000',
	'e0eb7a7c3b41b8ae1656e3faf19fc46ada098deb9c32b1fd866205165f49b800',
	'5f9c95bca3508c24b1d0b1559c83ef5b04445cc4581c8e86d8224eddd09f1157',
	'ecffffffffffffffffffffffffffffffffffffffffffffffffffffffffffff7f'
].map(hex => Buffer.from(hex, 'hex').toString('base64'))

describe.each(LOW_ORDER_POINTS)('the low-order public key %s', publicKey => {
	it('yields no shared key', () => {
		expect(deriveSharedKey(publicKey, nacl.randomBytes(32))).toBeNull()
	})

	it('cannot be registered', () => {
		expect(publicKeySchema.safeParse(publicKey).success).toBe(false)
	})
})
