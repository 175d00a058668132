import { doc } from 'firebase/firestore'

import { ApiError } from '@core/api/api-error'
import type { PublicKeyRecord } from '@core/directory/profile'
import type { KeyVersions } from '@core/messaging/message'

import { fetchRecord } from '../firestore/documents'
import type { Session } from '../session/session'
import { type StoredMap, openStoredMap } from './stored-state'

export interface PinnedContact {
	/** By key version. The first key seen for a version is never replaced. */
	publicKeys: Record<number, string>
	latestKeyVersion: number
	/** When this device saw `latestKeyVersion` replace a pinned key. */
	changedAt: number | null
	verifiedKeyVersion: number | null
}

export interface ContactKeys {
	store: StoredMap<PinnedContact>
	/** Resolves to the pinned key, pinning it on first use, or to null when the version does not exist. */
	findPublicKey(userId: string, keyVersion: number): Promise<string | null>
	recordKeyVersions(keyVersions: KeyVersions): void
	/** Throws unless a message may be encrypted for these key versions. */
	assertTrustedKeys(keyVersions: KeyVersions): void
	/** Returns those of `userIds` whose key changed after the user verified it. */
	listChangedVerifiedIds(userIds: string[]): string[]
	setVerifiedKeyVersion(userId: string, keyVersion: number | null): void
}

export async function openContactKeys({
	firestore,
	retainedStorage,
	signal
}: Session): Promise<ContactKeys> {
	const store = await openStoredMap<PinnedContact>(
		{ storage: retainedStorage, signal },
		'contactKeys'
	)

	function updateContact(userId: string, changes: Partial<PinnedContact>): void {
		const contact = store.getState()[userId]
		if (!contact) return
		store.setState({ [userId]: { ...contact, ...changes } })
		store.flushSave()
	}

	function recordKeyVersions(keyVersions: KeyVersions): void {
		for (const [userId, keyVersion] of Object.entries(keyVersions)) {
			const contact = store.getState()[userId]
			if (contact && keyVersion > contact.latestKeyVersion)
				updateContact(userId, { latestKeyVersion: keyVersion, changedAt: Date.now() })
		}
	}

	function pinKey(userId: string, keyVersion: number, publicKey: string): void {
		recordKeyVersions({ [userId]: keyVersion })
		const contact = store.getState()[userId] ?? {
			publicKeys: {},
			latestKeyVersion: keyVersion,
			changedAt: null,
			verifiedKeyVersion: null
		}
		store.setState({
			[userId]: { ...contact, publicKeys: { [keyVersion]: publicKey, ...contact.publicKeys } }
		})
	}

	function findPinnedKey(userId: string, keyVersion: number): string | null {
		return store.getState()[userId]?.publicKeys[keyVersion] ?? null
	}

	function listChangedVerifiedIds(userIds: string[]): string[] {
		return userIds.filter(userId => {
			const contact = store.getState()[userId]
			return (
				contact &&
				contact.verifiedKeyVersion !== null &&
				contact.verifiedKeyVersion !== contact.latestKeyVersion
			)
		})
	}

	return {
		store,
		recordKeyVersions,
		listChangedVerifiedIds,
		async findPublicKey(userId, keyVersion) {
			if (findPinnedKey(userId, keyVersion) === null) {
				const record = await fetchRecord<PublicKeyRecord>(
					doc(firestore, `profiles/${userId}/publicKeys/${keyVersion}`)
				)
				if (record) pinKey(userId, keyVersion, record.publicKey)
			}
			return findPinnedKey(userId, keyVersion)
		},
		assertTrustedKeys(keyVersions) {
			recordKeyVersions(keyVersions)
			for (const [userId, keyVersion] of Object.entries(keyVersions)) {
				if (keyVersion < (store.getState()[userId]?.latestKeyVersion ?? 0)) {
					throw new ApiError(
						'stale-key',
						`userId=${userId} has replaced keyVersion=${keyVersion}`
					)
				}
			}
			const changedIds = listChangedVerifiedIds(Object.keys(keyVersions))
			if (changedIds.length > 0) {
				throw new ApiError(
					'verified-key-changed',
					`The verified keys of userIds=${changedIds.join(',')} changed`
				)
			}
		},
		setVerifiedKeyVersion: (userId, verifiedKeyVersion) =>
			updateContact(userId, { verifiedKeyVersion })
	}
}
