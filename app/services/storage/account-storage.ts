import type { AppDependencies } from '@/libs/dependencies'
import { CIPHER_KEY_BYTE_LENGTH } from '@/libs/device/cipher'
import { getStorageKeyName } from '@/libs/device/key-store'

import { type EncryptedStorage, createEncryptedStorage } from './encrypted-storage'
import { findOrCreateSecret } from './secret.service'

const STORAGE_FORMAT_VERSION = 1

export interface AccountStorage {
	/** Cached lists, drafts and queues. Signing out erases it. */
	storage: EncryptedStorage
	/** Kept after signing out, like the device key: pinned keys and this device's choices. */
	retainedStorage: EncryptedStorage
}

export async function openAccountStorage(
	{ cipher, keyStore, keyValueStore }: AppDependencies,
	userId: string
): Promise<AccountStorage> {
	const secretKey = await findOrCreateSecret(
		keyStore,
		getStorageKeyName(userId),
		CIPHER_KEY_BYTE_LENGTH
	)
	const options = { cipherKey: await cipher.importKey(secretKey), keyValueStore }
	const accountPrefix = `v${STORAGE_FORMAT_VERSION}/${userId}`

	return {
		storage: createEncryptedStorage({ ...options, namespace: `${accountPrefix}/session/` }),
		retainedStorage: createEncryptedStorage({
			...options,
			namespace: `${accountPrefix}/retained/`
		})
	}
}
