import type { ServerContext } from '../platform/context'
import { hasErrorCode } from '../platform/has-error-code'

/**
 * The Auth user holds only the id and the claims. The address stays in Firestore, because a client
 * can change its own Auth address and could otherwise claim a colleague's before they join.
 */
export async function ensureAuthUser({ auth }: ServerContext, userId: string): Promise<void> {
	try {
		await auth.createUser({ uid: userId })
	} catch (error) {
		if (!hasErrorCode(error, ['auth/uid-already-exists'])) throw error
	}
}

/** The claim reaches the user's token at its next refresh. */
export function setVerifiedClaim(
	{ auth }: ServerContext,
	userId: string,
	verified: boolean
): Promise<void> {
	return auth.setCustomUserClaims(userId, { verified })
}

export async function deleteAuthUser({ auth }: ServerContext, userId: string): Promise<void> {
	try {
		await auth.deleteUser(userId)
	} catch (error) {
		if (!hasErrorCode(error, ['auth/user-not-found'])) throw error
	}
}
