import { addDays, getSeoulDate } from '@core/time/seoul-date'

import { saveAd } from '@functions/ads/edit-ads'
import type { ServerContext } from '@functions/platform/context'

import { storeUpload } from '../media/store-upload'
import { loadRequestContext } from '../request-context'
import { BOOK_BANNER, CLINIC_BANNER, STETHOSCOPE_BANNER } from './ads/ad-drawings'
import { SEED_ACCOUNTS } from './seed-accounts'
import { renderJpeg } from './seed-image'

const CAMPAIGN_DAY_COUNT = 30

/** The advertisers are fictional. `dayOffset` is the first day, counted from today. */
const SEED_ADS = [
	{
		placement: 'feed',
		advertiser: 'Sori Instruments',
		title: 'Try our cardiology stethoscope for 30 days',
		svg: STETHOSCOPE_BANNER,
		dayOffset: -6
	},
	{
		placement: 'news',
		advertiser: 'Baeum Medical Press',
		title: 'Board review books, revised for this year',
		svg: BOOK_BANNER,
		dayOffset: -3
	},
	{
		placement: 'jobs',
		advertiser: 'Teo Clinic Partners',
		title: 'Planning a clinic? Start with a site review',
		svg: CLINIC_BANNER,
		dayOffset: -10
	},
	{
		placement: 'feed',
		advertiser: '배움의학출판',
		title: '새 학기 의학 교재 예약 판매',
		svg: BOOK_BANNER,
		dayOffset: 14
	}
] as const

export async function seedAds(context: ServerContext): Promise<void> {
	const moderatorContext = await loadRequestContext(context, SEED_ACCOUNTS.moderator.id)
	const today = getSeoulDate(context.getTime())

	await Promise.all(
		SEED_ADS.map(async ({ svg, dayOffset, ...details }, index) => {
			const imagePath = await storeUpload(context, {
				purpose: 'ad',
				ownerId: moderatorContext.caller.id,
				bytes: (await renderJpeg(svg)).bytes,
				isReferenced: false
			})
			await saveAd(moderatorContext, {
				adId: `seed-ad-${index}`,
				details: {
					...details,
					imagePath,
					targetUrl: `https://ads.example.com/${index}`,
					activeFrom: addDays(today, dayOffset),
					activeTo: addDays(today, dayOffset + CAMPAIGN_DAY_COUNT)
				}
			})
		})
	)
}
