import { toByteArray } from 'base64-js'
import nacl from 'tweetnacl'
import { z } from 'zod'

/** 32 bytes in base64. */
export const base64KeySchema = z.string().regex(/^[A-Za-z0-9+/]{43}=$/, { abort: true })

// X25519 clamps every scalar to a multiple of the cofactor, so any scalar maps a low-order point to zero.
const PROBE_SCALAR = new Uint8Array(nacl.scalarMult.scalarLength).fill(1)

/** A low-order key yields the same shared secret for every peer, which anyone can compute. */
function isLowOrderPoint(publicKey: Uint8Array): boolean {
	return nacl.scalarMult(PROBE_SCALAR, publicKey).every(byte => byte === 0)
}

export const publicKeySchema = base64KeySchema.refine(
	publicKey => !isLowOrderPoint(toByteArray(publicKey)),
	'Expected a key that is not a low-order point'
)
