import { getPreferencesPath } from '@core/settings/user-preferences'
import { DAY_MS, MINUTE_MS } from '@core/time/durations'

import { sendPush } from '@functions/notifications/send-push'
import { deleteExpiredRecords } from '@functions/platform/delete-expired-records'
import { countRecords, listRecords, readPage } from '@functions/platform/documents'
import { consumeRateLimit } from '@functions/platform/rate-limit'

import { createServerContext } from '@tests/support/server-context'
import { readAllDocuments } from '@tests/support/stored-documents'

const NOW = Date.parse('2027-03-01T00:00:00Z')

let context

beforeEach(() => {
	context = createServerContext()
	context.setTime(NOW)
})

function writeDocuments(documentsByPath) {
	const batch = context.firestore.batch()
	for (const [path, data] of Object.entries(documentsByPath))
		batch.set(context.firestore.doc(path), data)
	return batch.commit()
}

describe('sendPush', () => {
	const PAYLOAD = { kind: 'message', targetId: 'conversation1', createdAt: NOW }

	function listNotifications() {
		return listRecords(context.firestore.collection('users/kim/notifications'))
	}

	it.each([
		['switched the kind off', { disabledNotificationKinds: ['message'] }],
		['muted the conversation', { mutedConversationIds: ['conversation1'] }]
	])('skips only the user who %s', async (_, preferences) => {
		await writeDocuments({
			[getPreferencesPath('kim')]: preferences,
			[getPreferencesPath('lee')]: {
				disabledNotificationKinds: ['credentialDecision'],
				mutedConversationIds: ['conversation2']
			}
		})

		await sendPush(context, ['kim', 'lee', 'park'], PAYLOAD)

		expect(context.sentPushes.map(({ userId }) => userId)).toEqual(['lee', 'park'])
	})

	it('collapses simultaneous pushes for one target into the newest', async () => {
		await Promise.all(
			[3, 5, 1, 4, 2].map(createdAt => sendPush(context, ['kim'], { ...PAYLOAD, createdAt }))
		)

		expect(await listNotifications()).toMatchObject([{ createdAt: 5 }])
	})

	it('keeps pushes for different targets apart', async () => {
		await sendPush(context, ['kim'], PAYLOAD)
		await sendPush(context, ['kim'], { ...PAYLOAD, targetId: 'conversation2' })

		expect(await listNotifications()).toHaveLength(2)
	})
})

describe('consumeRateLimit', () => {
	function consumeSingleAllowance(requestId) {
		return consumeRateLimit(context, {
			limitName: 'signInCodesPerMinute',
			subject: 'kim',
			requestId
		})
	}

	it('counts a retry of the same request once', async () => {
		await consumeSingleAllowance('first')

		await expect(consumeSingleAllowance('first')).resolves.toBeUndefined()
	})

	it('allows another request when the window has passed', async () => {
		await consumeSingleAllowance('first')
		context.advanceTime(MINUTE_MS)

		await expect(consumeSingleAllowance('second')).resolves.toBeUndefined()
	})
})

describe('readPage', () => {
	function readRows(cursor) {
		return readPage(context.firestore.collection('rows'), {
			orderBy: { score: 'desc' },
			cursor,
			pageSize: 2
		})
	}

	it('returns each row once when sort values tie across pages', async () => {
		await writeDocuments({
			'rows/a': { score: 1 },
			'rows/b': { score: 1 },
			'rows/c': { score: 1 },
			'rows/d': { score: 2 }
		})

		const firstPage = await readRows(null)
		const secondPage = await readRows(firstPage.nextCursor)

		expect([...firstPage.items, ...secondPage.items].map(({ id }) => id)).toEqual([
			'd',
			'c',
			'b',
			'a'
		])
		expect(secondPage.nextCursor).toBeNull()
	})

	it.each([[['a']], [[1, 2]], [[1, 'a/b']], [[1, 1, 'a']]])(
		'refuses the cursor %j',
		async cursor => {
			await expect(readRows(cursor)).rejects.toMatchObject({ code: 'invalid-input' })
		}
	)
})

describe('deleteExpiredRecords', () => {
	it('deletes expired codes, rate limits and notifications, and nothing current', async () => {
		const currentDocuments = {
			'signInCodes/current': { expiresAt: NOW + 1 },
			'rateLimits/current': { expiresAt: NOW + 1 },
			'users/kim/notifications/current': { createdAt: NOW - 30 * DAY_MS }
		}
		await writeDocuments({
			...currentDocuments,
			'signInCodes/expired': { expiresAt: NOW - 1 },
			'rateLimits/expired': { expiresAt: NOW - 1 },
			'users/kim/notifications/expired': { createdAt: NOW - 30 * DAY_MS - 1 }
		})

		await deleteExpiredRecords(context)

		expect(await readAllDocuments(context.firestore)).toEqual(currentDocuments)
	})

	it('keeps a code that replaces an expired one during the run', async () => {
		await writeDocuments({ 'signInCodes/kim': { expiresAt: NOW - 1 } })
		const batch = context.firestore.batch()
		const commitDeletion = batch.commit.bind(batch)
		jest.spyOn(context.firestore, 'batch').mockReturnValueOnce(batch)
		jest.spyOn(batch, 'commit').mockImplementation(async () => {
			await writeDocuments({ 'signInCodes/kim': { expiresAt: NOW + 1 } })
			return commitDeletion()
		})

		await deleteExpiredRecords(context)

		expect(await countRecords(context.firestore.collection('signInCodes'))).toBe(1)
	})

	it('deletes more records than one batch holds', async () => {
		await writeDocuments(
			Object.fromEntries(
				Array.from({ length: 201 }, (_, index) => [
					`signInCodes/${index}`,
					{ expiresAt: NOW - 1 }
				])
			)
		)

		await deleteExpiredRecords(context)

		expect(await countRecords(context.firestore.collection('signInCodes'))).toBe(0)
	})
})
