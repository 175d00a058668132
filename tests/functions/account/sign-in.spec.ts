import { createId } from '@core/id'
import { HOUR_MS, MINUTE_MS } from '@core/time/durations'

import { computeKeyedHash } from '@functions/platform/keyed-hash'
import { requestCode } from '@functions/sign-in/request-code'
import { getSignInCodeReference } from '@functions/sign-in/sign-in-code'
import { verifyCode } from '@functions/sign-in/verify-code'

import { createVerifiedDoctor } from '@tests/support/accounts'
import { createServerContext } from '@tests/support/server-context'
import { readAllDocuments } from '@tests/support/stored-documents'

const EMAIL = 'kim@example.com'
const IP_ADDRESS = '192.0.2.1'

let context

beforeEach(() => {
	context = createServerContext()
	context.setTime('2027-03-01T00:00:00Z')
})

async function receiveCode(email = EMAIL, language = 'en') {
	await requestCode(context, { email, language }, IP_ADDRESS)
	return context.sentMails.findLast(({ to }) => to === email).text.match(/\d{6}/)[0]
}

function getWrongCode(code, offset = 1) {
	return String((Number(code) + offset) % 1_000_000).padStart(6, '0')
}

/** Resolves to the payload of the custom token. */
async function submitCode(code, email = EMAIL) {
	const { token } = await verifyCode(context, { email, code, requestId: createId() })
	return JSON.parse(Buffer.from(token.split('.')[1], 'base64url').toString())
}

async function failCodeDelivery() {
	jest.spyOn(console, 'error').mockImplementation()
	jest.spyOn(context.mailer, 'sendMail').mockRejectedValueOnce(new Error('ECONNREFUSED'))
	await expect(receiveCode()).rejects.toMatchObject({ code: 'mail-unavailable' })
}

describe('requestCode', () => {
	it('writes the mail in the requested language', async () => {
		const code = await receiveCode(EMAIL, 'ko')

		expect(context.sentMails).toMatchObject([
			{ to: EMAIL, subject: `[워드룸] 인증번호 ${code}` }
		])
	})

	it('stores neither the code, the address nor the IP address', async () => {
		const code = await receiveCode()

		const storedText = JSON.stringify(await readAllDocuments(context.firestore))
		expect(storedText).toContain('codeHash')
		expect(storedText).not.toMatch(new RegExp(`\\b${code}\\b|${EMAIL}|${IP_ADDRESS}`))
	})

	it('answers the same whether or not the address has an account', async () => {
		const doctor = await createVerifiedDoctor(context)

		const [memberAnswers, strangerAnswers] = await Promise.all(
			[doctor.email, EMAIL].map(async email => [
				await submitCode('000000', email).catch(error => error),
				await requestCode(context, { email, language: 'en' }, IP_ADDRESS),
				await submitCode('wrong', email).catch(error => error)
			])
		)

		expect(memberAnswers).toEqual(strangerAnswers)
	})

	it('refuses a second code within a minute, and says when to retry', async () => {
		await receiveCode()
		context.advanceTime(MINUTE_MS - 1)

		await expect(receiveCode()).rejects.toMatchObject({
			code: 'rate-limited',
			parameters: { maxCount: 1, retryAfterMs: 1 }
		})
	})

	it('sends one mail for five simultaneous requests', async () => {
		await Promise.allSettled(Array.from({ length: 5 }, () => receiveCode()))

		expect(context.sentMails).toHaveLength(1)
	})

	it('refuses a sixth code within an hour', async () => {
		for (let index = 0; index < 5; index++) {
			await receiveCode()
			context.advanceTime(MINUTE_MS)
		}

		await expect(receiveCode()).rejects.toMatchObject({
			code: 'rate-limited',
			parameters: { maxCount: 5, retryAfterMinutes: 55 }
		})
	})

	it('serves 20 colleagues who share an IP address and ask at once', async () => {
		await Promise.all(
			Array.from({ length: 20 }, (_, index) => receiveCode(`doctor${index}@example.com`))
		)

		expect(context.sentMails).toHaveLength(20)
	})

	it('refuses the 301st code for one IP address within an hour', async () => {
		const requestTimes = { ...Array(299).fill(context.getTime()) }
		await context.firestore
			.doc(`rateLimits/${computeKeyedHash(context, 'signInCodesPerIpAddress', IP_ADDRESS)}`)
			.set({ requestTimes, expiresAt: context.getTime() + HOUR_MS })
		await receiveCode('lee@example.com')

		await expect(receiveCode()).rejects.toMatchObject({
			code: 'rate-limited',
			parameters: { maxCount: 300 }
		})
	})

	it('allows an immediate retry after the SMTP server fails', async () => {
		await failCodeDelivery()

		expect(await receiveCode()).toHaveLength(6)
	})

	it('keeps the previous code valid when the SMTP server fails on a resend', async () => {
		const code = await receiveCode()
		context.advanceTime(MINUTE_MS)

		await failCodeDelivery()

		expect(await submitCode(code)).toHaveProperty('uid')
	})
})

describe('verifyCode', () => {
	it('creates an unregistered account at the first sign-in', async () => {
		const { uid } = await submitCode(await receiveCode())

		const user = await context.firestore.doc(`users/${uid}`).get()
		expect(user.data()).toMatchObject({
			email: EMAIL,
			language: 'en',
			verification: 'none',
			isModerator: false
		})
	})

	it('signs a member in to their account with a higher sessionNumber', async () => {
		const doctor = await createVerifiedDoctor(context, { email: EMAIL, lastSessionNumber: 7 })

		expect(await submitCode(await receiveCode())).toMatchObject({
			uid: doctor.id,
			claims: { sessionNumber: 8 }
		})
	})

	it('accepts a code until the end of its ten minutes', async () => {
		const code = await receiveCode()
		context.advanceTime(10 * MINUTE_MS - 1)

		expect(await submitCode(code)).toHaveProperty('uid')
	})

	it('refuses a code after ten minutes', async () => {
		const code = await receiveCode()
		context.advanceTime(10 * MINUTE_MS)

		await expect(submitCode(code)).rejects.toMatchObject({ code: 'code-expired' })
	})

	it('refuses a code that was used', async () => {
		const code = await receiveCode()
		await submitCode(code)

		await expect(submitCode(code)).rejects.toMatchObject({ code: 'code-expired' })
	})

	it('accepts one of five simultaneous uses of a code', async () => {
		const code = await receiveCode()

		const results = await Promise.allSettled(Array.from({ length: 5 }, () => submitCode(code)))

		expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1)
	})

	it('refuses a code that a resend replaced', async () => {
		const firstCode = await receiveCode()
		context.advanceTime(MINUTE_MS)
		await receiveCode()

		await expect(submitCode(firstCode)).rejects.toMatchObject({ code: 'code-incorrect' })
	})

	it('refuses the code of another address', async () => {
		await receiveCode()

		await expect(submitCode(await receiveCode('lee@example.com'))).rejects.toMatchObject({
			code: 'code-incorrect'
		})
	})

	it('counts down four wrong tries and accepts the right code on the fifth', async () => {
		const code = await receiveCode()
		for (const remainingAttemptCount of [4, 3, 2, 1]) {
			await expect(submitCode(getWrongCode(code))).rejects.toMatchObject({
				code: 'code-incorrect',
				parameters: { remainingAttemptCount }
			})
		}

		expect(await submitCode(code)).toHaveProperty('uid')
	})

	it('checks 5 of 20 simultaneous wrong codes, and then refuses the right one', async () => {
		const code = await receiveCode()

		const errors = await Promise.all(
			Array.from({ length: 20 }, (_, index) =>
				submitCode(getWrongCode(code, index + 1)).catch(error => error)
			)
		)

		expect(errors.filter(error => error.code === 'code-incorrect')).toHaveLength(4)
		expect((await getSignInCodeReference(context, EMAIL).get()).get('attemptCount')).toBe(5)
		await expect(submitCode(code)).rejects.toMatchObject({ code: 'code-attempts-exhausted' })
	})
})
