import nacl from 'tweetnacl'
import { encodeBase64 } from 'tweetnacl-util'

import type { User } from '@core/account/user'

import { getDeviceKeyName } from '@/libs/device/key-store'

import type { Session } from '../session/session'
import { findOrCreateSecret, findSecret } from '../storage/secret.service'

export interface DeviceKeyPair {
	secretKey: Uint8Array
	/** Base64, as the server stores it. */
	publicKey: string
}

/** This device's key pair, while it is the account's active one. */
export interface ActiveDeviceKey extends DeviceKeyPair {
	keyVersion: number
	registeredAt: number
}

function deriveKeyPair(secretKey: Uint8Array): DeviceKeyPair {
	return {
		secretKey,
		publicKey: encodeBase64(nacl.box.keyPair.fromSecretKey(secretKey).publicKey)
	}
}

export async function findDeviceKeyPair({
	keyStore,
	userId
}: Session): Promise<DeviceKeyPair | null> {
	const secretKey = await findSecret(keyStore, getDeviceKeyName(userId))
	return secretKey && deriveKeyPair(secretKey)
}

/** Returns null when another device holds the account's active key. */
export function getActiveDeviceKey(
	keyPair: DeviceKeyPair | null,
	user: Pick<User, 'publicKey' | 'keyVersion' | 'keyRegisteredAt'>
): ActiveDeviceKey | null {
	if (keyPair?.publicKey !== user.publicKey || user.keyRegisteredAt === null) return null
	return { ...keyPair, keyVersion: user.keyVersion, registeredAt: user.keyRegisteredAt }
}

/** The secret is stored before it is published, so a retry publishes the same key. */
export async function registerDeviceKey(
	{ callApi, keyStore, userId }: Session,
	options: { shouldReplaceDevice: boolean }
): Promise<DeviceKeyPair> {
	const keyPair = deriveKeyPair(
		await findOrCreateSecret(keyStore, getDeviceKeyName(userId), nacl.box.secretKeyLength)
	)
	await callApi('registerDevice', { publicKey: keyPair.publicKey, ...options })
	return keyPair
}
