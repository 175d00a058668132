import { deleteUnreferencedUploads } from '@functions/media/upload-removal'
import { listRecords } from '@functions/platform/documents'

import { createModerator } from '@tests/support/accounts'
import { publishAd } from '@tests/support/ads'
import { createServerContext } from '@tests/support/server-context'
import { readAuditEntries } from '@tests/support/stored-documents'

let context
let moderator

beforeEach(async () => {
	context = createServerContext()
	moderator = await createModerator(context)
})

async function isKeptByCleanup({ imagePath }) {
	context.setTime('2099-01-01')
	await deleteUnreferencedUploads(context)
	return context.mediaStore.hasObject(imagePath)
}

describe('saveAd', () => {
	it('stores one ad when it is retried', async () => {
		const ad = await publishAd(moderator)

		await publishAd(moderator, ad)

		const { items } = await moderator.callApi('listAds', { hasEnded: false })
		expect(items).toEqual([{ ...ad, imageUrl: expect.stringContaining(ad.imagePath) }])
	})

	it('keeps a new image and drops the one that it replaces', async () => {
		const ad = await publishAd(moderator)

		const editedAd = await publishAd(moderator, { id: ad.id })

		expect(await isKeptByCleanup(ad)).toBe(false)
		expect(await isKeptByCleanup(editedAd)).toBe(true)
	})

	it('lets another moderator edit an ad without uploading its image again', async () => {
		const ad = await publishAd(moderator)

		await publishAd(await createModerator(context), { ...ad, title: 'Edited' })

		expect(await listRecords(context.firestore.collection('ads'))).toEqual([
			{ ...ad, title: 'Edited' }
		])
	})

	it.each([
		[{ targetUrl: 'javascript:alert(1)' }, 'invalid-input'],
		[{ targetUrl: ' JavaScript://sori.test/%0Aalert(1)' }, 'invalid-input'],
		[{ activeFrom: '2027-03-02', activeTo: '2027-03-01' }, 'invalid-input'],
		[{ imagePath: 'credential/photo' }, 'invalid-input'],
		[{ imagePath: 'ad/absent' }, 'upload-missing']
	])('refuses %j as %s', async (overrides, code) => {
		await expect(publishAd(moderator, overrides)).rejects.toMatchObject({ code })
	})
})

describe('deleteAd', () => {
	it('drops the image', async () => {
		const ad = await publishAd(moderator)

		await moderator.callApi('deleteAd', { adId: ad.id })

		expect(await isKeptByCleanup(ad)).toBe(false)
	})

	it('is audited, as is the save', async () => {
		await moderator.callApi('deleteAd', { adId: (await publishAd(moderator)).id })

		const entries = await readAuditEntries(context)

		expect(entries.map(entry => entry.action)).toEqual(['deleteAd', 'saveAd'])
	})
})

describe('listAds', () => {
	it.each([
		['2027-03-01T14:59:59Z', 0],
		['2027-03-01T15:00:00Z', 1]
	])('at %s, has %i ended ads whose last day is 1 March', async (time, expectedCount) => {
		await publishAd(moderator, { activeFrom: '2027-02-01', activeTo: '2027-03-01' })
		context.setTime(time)

		const { items } = await moderator.callApi('listAds', { hasEnded: true })

		expect(items).toHaveLength(expectedCount)
	})
})
