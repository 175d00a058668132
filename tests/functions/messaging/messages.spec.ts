import { encodeJson } from '@core/crypto/json-bytes'
import { openBytes } from '@core/crypto/secret-box'
import { HOUR_MS } from '@core/time/durations'

import { messageReportTarget } from '@functions/messaging/message-report-target'
import { purgeExpiredWhispers } from '@functions/messaging/whispers'
import { listRecords } from '@functions/platform/documents'

import { createDoctors } from '@tests/support/accounts'
import { createStoredPair, listStoredMessages } from '@tests/support/messaging'
import { createServerContext } from '@tests/support/server-context'

const IMAGE = { bytes: new Uint8Array(8), width: 4, height: 3 }

async function storePhotoMessage(whisperTtlSec = null) {
	const context = createServerContext()
	context.setTime('2027-01-08T12:00:00Z')
	const [sender, recipient, outsider] = await createDoctors(context, 3)
	const { conversationId, key, storeMessage } = await createStoredPair(
		sender,
		recipient,
		whisperTtlSec
	)
	const { message, locator } = await storeMessage(sender, 'bed 12', { image: IMAGE })
	const target = { type: 'message', id: message.id, parentId: conversationId }
	const envelopeBytes = openBytes(message, key)

	async function readRemains() {
		return {
			rowCount: (await listStoredMessages(context, conversationId)).length,
			hasImage: await context.mediaStore.hasObject(message.imagePath)
		}
	}

	async function reportAs(reporter, revealedBytes = envelopeBytes) {
		await reporter.callApi('createReport', {
			target,
			reason: 'privacy',
			note: '',
			revealedEnvelope: Buffer.from(revealedBytes).toString('base64')
		})
		const [report] = await listRecords(context.firestore.collection('reports'))
		return report.snapshot
	}
	return {
		context,
		sender,
		recipient,
		outsider,
		locator,
		target,
		envelopeBytes,
		readRemains,
		reportAs
	}
}

const NO_REMAINS = { rowCount: 0, hasImage: false }
const INTACT = { rowCount: 1, hasImage: true }

describe('deleting a message', () => {
	it('removes the row and its image for the sender within an hour', async () => {
		const { context, sender, locator, readRemains } = await storePhotoMessage()
		context.advanceTime(HOUR_MS)

		await sender.callApi('deleteMessageForEveryone', locator)

		expect(await readRemains()).toEqual(NO_REMAINS)
	})

	it('refuses the sender after an hour', async () => {
		const { context, sender, locator } = await storePhotoMessage()
		context.advanceTime(HOUR_MS + 1)

		await expect(sender.callApi('deleteMessageForEveryone', locator)).rejects.toMatchObject({
			code: 'delete-window-passed'
		})
	})

	it('refuses a recipient who deletes for everyone', async () => {
		const { recipient, locator } = await storePhotoMessage()

		await expect(recipient.callApi('deleteMessageForEveryone', locator)).rejects.toMatchObject({
			code: 'permission-denied'
		})
	})
})

describe('an outsider', () => {
	it.each([
		'getMessageImageUrl',
		'deleteMessageForMe',
		'deleteMessageForEveryone',
		'openWhisper',
		'purgeWhispers',
		'checkDelivery'
	])('gets not-found from %s', async operation => {
		const { outsider, locator } = await storePhotoMessage(10)

		await expect(outsider.callApi(operation, locator)).rejects.toMatchObject({
			code: 'not-found'
		})
	})
})

describe('whispers', () => {
	it.each([10, 60, 3600])('expire %i s after they are first opened', async whisperTtlSec => {
		const { context, recipient, locator } = await storePhotoMessage(whisperTtlSec)
		const openedAt = context.getTime()
		await recipient.callApi('openWhisper', locator)
		context.advanceTime(5000)

		expect(await recipient.callApi('openWhisper', locator)).toEqual({
			expiresAt: openedAt + whisperTtlSec * 1000,
			serverTime: openedAt + 5000
		})
	})

	it('cannot be opened by their sender', async () => {
		const { sender, locator } = await storePhotoMessage(10)

		await expect(sender.callApi('openWhisper', locator)).rejects.toMatchObject({
			code: 'permission-denied'
		})
	})

	it('are the only messages that can be given an expiry', async () => {
		const { recipient, locator } = await storePhotoMessage()

		await expect(recipient.callApi('openWhisper', locator)).rejects.toMatchObject({
			code: 'not-found'
		})
	})

	it.each([
		[9999, INTACT],
		[10_000, NO_REMAINS]
	])('%i ms after opening, the scheduled purge leaves %j', async (elapsedMs, expectedRemains) => {
		const { context, recipient, locator, readRemains } = await storePhotoMessage(10)
		await recipient.callApi('openWhisper', locator)
		context.advanceTime(elapsedMs)

		await Promise.all([purgeExpiredWhispers(context), purgeExpiredWhispers(context)])

		expect(await readRemains()).toEqual(expectedRemains)
	})

	it('stay until they are opened', async () => {
		const { context, readRemains } = await storePhotoMessage(10)
		context.advanceTime(HOUR_MS)

		await purgeExpiredWhispers(context)

		expect(await readRemains()).toEqual(INTACT)
	})

	it('get no image URL once expired, even before the purge', async () => {
		const { context, recipient, locator } = await storePhotoMessage(10)
		await recipient.callApi('openWhisper', locator)
		context.advanceTime(10_000)

		await expect(recipient.callApi('getMessageImageUrl', locator)).rejects.toMatchObject({
			code: 'not-found'
		})
	})
})

describe('reporting a message', () => {
	it('verifies the revealed envelope against the commitment', async () => {
		const { recipient, reportAs } = await storePhotoMessage()

		expect(await reportAs(recipient)).toMatchObject({
			text: 'bed 12',
			isVerified: true,
			imagePaths: [expect.any(String)]
		})
	})

	it('refuses a forged quote', async () => {
		const { recipient, envelopeBytes, reportAs } = await storePhotoMessage()
		const envelope = JSON.parse(Buffer.from(envelopeBytes).toString())
		envelope.content.text = 'an insult'

		await expect(reportAs(recipient, encodeJson(envelope))).rejects.toMatchObject({
			code: 'envelope-mismatch'
		})
	})

	it('refuses an outsider', async () => {
		const { outsider, reportAs } = await storePhotoMessage()

		await expect(reportAs(outsider)).rejects.toMatchObject({ code: 'not-found' })
	})

	it('accepts a whisper that expired meanwhile as unverified', async () => {
		const { context, recipient, locator, reportAs } = await storePhotoMessage(10)
		await recipient.callApi('openWhisper', locator)
		context.advanceTime(10_000)
		await recipient.callApi('purgeWhispers', locator)

		expect(await reportAs(recipient)).toMatchObject({ text: 'bed 12', isVerified: false })
	})

	it("removes the message and its image on a moderator's decision", async () => {
		const { context, target, readRemains } = await storePhotoMessage()

		await messageReportTarget.removeContent(context, target)

		expect(await readRemains()).toEqual(NO_REMAINS)
	})
})
