import type { DocumentReference } from 'firebase-admin/firestore'

import type { Language } from '@core/i18n/define-strings'

import type { ServerContext } from '../platform/context'
import { computeKeyedHash } from '../platform/keyed-hash'

/** `signInCodes/{keyed hash of the address}`. It holds neither the address nor the code. */
export interface SignInCode {
	codeHash: string
	attemptCount: number
	/** The keyed hash of the `requestId` that used the code. */
	usedBy: string | null
	language: Language
	expiresAt: number
}

export function getSignInCodeReference(context: ServerContext, email: string): DocumentReference {
	return context.firestore.doc(`signInCodes/${computeKeyedHash(context, 'address', email)}`)
}

export function hashSignInCode(context: ServerContext, email: string, code: string): string {
	return computeKeyedHash(context, 'code', email, code)
}
