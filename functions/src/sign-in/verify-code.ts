import type { VerifyCodeInput, VerifyCodeOutput } from '@core/account/sign-in.schema'
import { ApiError } from '@core/api/api-error'
import { LIMITS } from '@core/limits'

import { findOrCreateUser } from '../account/find-or-create-user'
import type { ServerContext } from '../platform/context'
import { computeKeyedHash } from '../platform/keyed-hash'
import { retryOnConflict } from '../platform/retry-on-conflict'
import { createSessionToken } from './session-token'
import { type SignInCode, getSignInCodeReference, hashSignInCode } from './sign-in-code'

function createAttemptError(attemptCount: number): ApiError {
	const remainingAttemptCount = LIMITS.signInCodeAttemptCount - attemptCount
	return new ApiError(
		remainingAttemptCount > 0 ? 'code-incorrect' : 'code-attempts-exhausted',
		`attemptCount is ${attemptCount}; the maximum is ${LIMITS.signInCodeAttemptCount}`,
		{ remainingAttemptCount }
	)
}

/** A guess is answered only after its write commits, so concurrent guesses cannot share one try. */
async function consumeCode(
	context: ServerContext,
	{ email, code, requestId }: VerifyCodeInput
): Promise<SignInCode> {
	const snapshot = await getSignInCodeReference(context, email).get()
	const signInCode = snapshot.data() as SignInCode | undefined
	if (!signInCode || signInCode.expiresAt <= context.getTime()) {
		throw new ApiError('code-expired', 'No unexpired code exists for the address')
	}
	const usedBy = computeKeyedHash(context, 'signInRequest', requestId)
	if (signInCode.usedBy && signInCode.usedBy !== usedBy)
		throw new ApiError('code-expired', 'Another request has used the code')
	if (signInCode.attemptCount >= LIMITS.signInCodeAttemptCount)
		throw createAttemptError(signInCode.attemptCount)

	const precondition = { lastUpdateTime: snapshot.updateTime }
	if (signInCode.codeHash !== hashSignInCode(context, email, code)) {
		const attemptCount = signInCode.attemptCount + 1
		await snapshot.ref.update({ attemptCount }, precondition)
		throw createAttemptError(attemptCount)
	}
	await snapshot.ref.update({ usedBy }, precondition)
	return signInCode
}

export async function verifyCode(
	context: ServerContext,
	input: VerifyCodeInput
): Promise<VerifyCodeOutput> {
	const { language } = await retryOnConflict(() => consumeCode(context, input))
	const user = await findOrCreateUser(context, { email: input.email, language })
	return { token: await createSessionToken(context, user.id) }
}
