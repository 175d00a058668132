import { computeSafetyNumber } from '@core/crypto/safety-number'

import { fetchProfile } from '../directory/profile.service'
import type { Messenger } from './messenger'

export interface SafetyNumber {
	blocks: string[]
	/** The version of the contact's key that `blocks` cover. */
	keyVersion: number
}

/** The number covers the pinned key, with which messages are encrypted, rather than the profile's copy. */
export async function fetchSafetyNumber(
	{ contactKeys, deviceKey, session }: Messenger,
	userId: string
): Promise<SafetyNumber | null> {
	const profile = await fetchProfile(session, userId)
	if (!profile) return null

	const keyVersion = Math.max(
		profile.keyVersion,
		contactKeys.store.getState()[userId]?.latestKeyVersion ?? 0
	)
	const publicKey = await contactKeys.findPublicKey(userId, keyVersion)
	if (publicKey === null) return null
	return {
		keyVersion,
		blocks: computeSafetyNumber(
			{ userId: session.userId, publicKey: deviceKey.publicKey },
			{ userId, publicKey }
		)
	}
}
