/** Secure storage for secrets that must stay on this device. */
export interface KeyStore {
	/** Resolves to null when `name` is absent. Rejects when the storage is unavailable. */
	getSecret(name: string): Promise<string | null>
	setSecret(name: string, value: string): Promise<void>
	deleteSecret(name: string): Promise<void>
}

/** The entry that holds the account's base64 X25519 secret key. */
export function getDeviceKeyName(userId: string): string {
	return `device-key.${userId}`
}

/** The entry that holds the base64 AES key of the account's data on disk. */
export function getStorageKeyName(userId: string): string {
	return `storage-key.${userId}`
}
