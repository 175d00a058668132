import { fromByteArray, toByteArray } from 'base64-js'
import nacl from 'tweetnacl'

// HSalsa20 of the all-zero point. Comparing with it saves a second scalar multiplication.
const LOW_ORDER_SHARED_KEY = 'NR+G+qO5iEaKhQEitlsKzs6cSCaAau7mPenA2ivX+R4='

/** Returns null for a low-order `publicKey`, whose shared key anyone can compute. */
export function deriveSharedKey(publicKey: string, secretKey: Uint8Array): Uint8Array | null {
	const sharedKey = nacl.box.before(toByteArray(publicKey), secretKey)
	return fromByteArray(sharedKey) === LOW_ORDER_SHARED_KEY ? null : sharedKey
}
