import { fromByteArray, toByteArray } from 'base64-js'
import { doc } from 'firebase/firestore'

import { ApiError } from '@core/api/api-error'
import { waitForDelay } from '@core/async/timers'
import { deriveSharedKey } from '@core/crypto/shared-key'
import {
	type KeyEpoch,
	type KeyEpochLocator,
	getKeyEpochPath,
	unwrapGroupKey
} from '@core/messaging/key-epoch'
import type { KeyReference } from '@core/messaging/message'

import type { ActiveDeviceKey } from '../account/device-key.service'
import { fetchRecord } from '../firestore/documents'
import type { Session } from '../session/session'
import type { ContactKeys } from './contact-keys'
import { openStoredMap } from './stored-state'

export type KeyResult =
	| { status: 'available'; base64: string }
	/** The key is for one of this account's earlier devices, for other members only, or malformed. */
	| { status: 'otherDevice' | 'notMember' | 'invalid' }

/** A cached key is returned at once, so that a message decrypts in the task in which it arrives. */
export type KeyLookup = KeyResult | Promise<KeyResult>

export interface Keyring {
	getSharedKey(userId: string, keyVersion: number): KeyLookup
	getMessageKey(conversationId: string, reference: KeyReference): KeyLookup
	hasGroupKey(locator: KeyEpochLocator): boolean
}

export function getKeyBytes(key: KeyResult): Uint8Array {
	if (key.status !== 'available')
		throw new ApiError('key-unavailable', `The key has status=${key.status}`)
	return toByteArray(key.base64)
}

function toKeyResult(key: Uint8Array | null): KeyResult {
	return key ? { status: 'available', base64: fromByteArray(key) } : { status: 'invalid' }
}

export async function openKeyring(
	session: Session,
	deviceKey: ActiveDeviceKey,
	contactKeys: ContactKeys
): Promise<Keyring> {
	const cache = await openStoredMap<KeyResult>(session, `messageKeys/${deviceKey.keyVersion}`)
	const pendingLoads = new Map<string, Promise<KeyResult>>()
	let lastYield = Promise.resolve()

	function lookUpKey(cacheKey: string, loadKey: () => Promise<KeyResult>): KeyLookup {
		const knownKey = cache.getState()[cacheKey] ?? pendingLoads.get(cacheKey)
		if (knownKey) return knownKey

		const pendingLoad = loadKey()
			.then(key => {
				cache.setState({ [cacheKey]: key })
				return key
			})
			.finally(() => pendingLoads.delete(cacheKey))
		pendingLoads.set(cacheKey, pendingLoad)
		return pendingLoad
	}

	function getSharedKey(userId: string, keyVersion: number): KeyLookup {
		return lookUpKey(`${userId}/${keyVersion}`, async () => {
			const isOwnKey = userId === session.userId
			const publicKey = isOwnKey
				? deviceKey.publicKey
				: await contactKeys.findPublicKey(userId, keyVersion)
			if (publicKey === null) {
				throw new ApiError(
					'unavailable',
					`userId=${userId} has no visible keyVersion=${keyVersion}`
				)
			}
			// A derivation blocks the thread for about a frame, so each gets a task of its own.
			lastYield = lastYield.then(() => waitForDelay(0))
			await lastYield
			return toKeyResult(deriveSharedKey(publicKey, deviceKey.secretKey))
		})
	}

	async function loadGroupKey(locator: KeyEpochLocator): Promise<KeyResult> {
		const path = getKeyEpochPath(locator)
		const epoch = await fetchRecord<KeyEpoch>(doc(session.firestore, path))
		// The listen stream can lag behind the commit that published the epoch.
		if (!epoch) throw new ApiError('unavailable', `No key epoch is visible yet at path=${path}`)

		const memberKey = epoch.memberKeys[session.userId]
		if (!memberKey) return { status: 'notMember' }
		if (memberKey.keyVersion !== deviceKey.keyVersion) return { status: 'otherDevice' }

		const sharedKey = await getSharedKey(epoch.publisherId, epoch.publisherKeyVersion)
		return sharedKey.status === 'available'
			? toKeyResult(unwrapGroupKey(locator, memberKey, getKeyBytes(sharedKey)))
			: sharedKey
	}

	return {
		getSharedKey,
		hasGroupKey: locator => cache.getState()[getKeyEpochPath(locator)] !== undefined,
		getMessageKey(conversationId, { keyEpoch, keyVersions }) {
			if (keyVersions === null) {
				const locator = { conversationId, keyEpoch }
				return lookUpKey(getKeyEpochPath(locator), () => loadGroupKey(locator))
			}
			const { [session.userId]: ownKeyVersion, ...peerKeyVersions } = keyVersions
			if (ownKeyVersion !== deviceKey.keyVersion) return { status: 'otherDevice' }
			const [peerKey] = Object.entries(peerKeyVersions)
			return peerKey ? getSharedKey(...peerKey) : { status: 'invalid' }
		}
	}
}
