import type { AdInput } from '@core/ads/ad.schema'
import { createId } from '@core/id'
import { getSeoulDate } from '@core/time/seoul-date'

import type { TestAccount } from './accounts'
import { createStoredUpload } from './uploads'

/** Saves a news ad that is active today. With an `id`, it edits that ad. */
export async function publishAd(
	{ id: moderatorId, context, callApi }: TestAccount,
	{ id = createId(), ...overrides }: Partial<AdInput> & { id?: string } = {}
) {
	const today = getSeoulDate(context.getTime())
	const details: AdInput = {
		placement: 'news',
		advertiser: 'Sori Instruments',
		title: 'A lighter stethoscope',
		imagePath:
			overrides.imagePath ?? (await createStoredUpload(moderatorId, 'ad', { context })),
		targetUrl: 'https://sori.test/offer',
		activeFrom: today,
		activeTo: today,
		...overrides
	}
	await callApi('saveAd', { adId: id, details })
	return { ...details, id }
}
