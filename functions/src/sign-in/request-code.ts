import { randomInt } from 'node:crypto'

import type { RequestCodeInput } from '@core/account/sign-in.schema'
import { ApiError } from '@core/api/api-error'
import { createId } from '@core/id'
import { LIMITS } from '@core/limits'
import { MINUTE_MS } from '@core/time/durations'

import type { LocalizedMail } from '../notifications/send-user-mail'
import type { ServerContext } from '../platform/context'
import { type RateLimitedRequest, consumeRateLimit, releaseRateLimit } from '../platform/rate-limit'
import { type SignInCode, getSignInCodeReference, hashSignInCode } from './sign-in-code'

function generateCode(): string {
	return String(randomInt(10 ** LIMITS.signInCodeLength)).padStart(LIMITS.signInCodeLength, '0')
}

function composeCodeMail(code: string): LocalizedMail {
	const minuteCount = LIMITS.signInCodeLifetimeMs / MINUTE_MS
	return {
		en: {
			subject: `${code} is your Wardroom code`,
			text: `Your Wardroom code is ${code}.\n\nIt works once and expires in ${minuteCount} minutes. If you did not ask for it, ignore this e-mail.`
		},
		ko: {
			subject: `[워드룸] 인증번호 ${code}`,
			text: `워드룸 인증번호는 ${code} 입니다.\n\n${minuteCount}분 안에 한 번만 쓸 수 있습니다. 요청한 적이 없다면 이 메일은 무시해 주세요.`
		}
	}
}

async function issueCode(
	context: ServerContext,
	{ email, language }: RequestCodeInput
): Promise<void> {
	const code = generateCode()
	// The mail goes first, so that a failed resend leaves the previous code valid.
	try {
		await context.mailer.sendMail({ to: email, ...composeCodeMail(code)[language] })
	} catch (error) {
		console.error('Sign-in code delivery failed', error)
		throw new ApiError('mail-unavailable', 'The SMTP server did not accept the sign-in code')
	}

	const signInCode: SignInCode = {
		codeHash: hashSignInCode(context, email, code),
		attemptCount: 0,
		usedBy: null,
		language,
		expiresAt: context.getTime() + LIMITS.signInCodeLifetimeMs
	}
	await getSignInCodeReference(context, email).set(signInCode)
}

/** Never looks the address up, so neither the answer nor its timing reveals an account. */
export async function requestCode(
	context: ServerContext,
	input: RequestCodeInput,
	ipAddress: string
): Promise<void> {
	const requestId = createId()
	const requests: RateLimitedRequest[] = [
		{ limitName: 'signInCodesPerMinute', subject: input.email, requestId },
		{ limitName: 'signInCodesPerHour', subject: input.email, requestId },
		{ limitName: 'signInCodesPerIpAddress', subject: ipAddress, requestId }
	]

	const countedRequests: RateLimitedRequest[] = []
	try {
		for (const request of requests) {
			await consumeRateLimit(context, request)
			countedRequests.push(request)
		}
		await issueCode(context, input)
	} catch (error) {
		// A code that was not issued does not count against any limit.
		await Promise.all(countedRequests.map(request => releaseRateLimit(context, request)))
		throw error
	}
}
