import nacl from 'tweetnacl'
import { decodeBase64, encodeBase64 } from 'tweetnacl-util'

import { ApiError } from '@core/api/api-error'

import type { KeyStore } from '@/libs/device/key-store'

function throwStorageError(cause: unknown): never {
	throw new ApiError('secure-storage-unavailable', `Secure storage failed: ${String(cause)}`)
}

export async function findSecret(keyStore: KeyStore, name: string): Promise<Uint8Array | null> {
	const secret = await keyStore.getSecret(name).catch(throwStorageError)
	return secret === null ? null : decodeBase64(secret)
}

/** Generates a secret only when the store reports it absent: a failed read never replaces one. */
export async function findOrCreateSecret(
	keyStore: KeyStore,
	name: string,
	byteLength: number
): Promise<Uint8Array> {
	const storedSecret = await findSecret(keyStore, name)
	if (storedSecret) return storedSecret

	const secret = nacl.randomBytes(byteLength)
	await keyStore.setSecret(name, encodeBase64(secret)).catch(throwStorageError)
	return secret
}
