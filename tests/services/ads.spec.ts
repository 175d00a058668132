import { addDays, getSeoulDate } from '@core/time/seoul-date'

import { fetchActiveAds } from '@/services/ads/ad.service'

import { createModerator, createVerifiedStudent } from '@tests/support/accounts'
import { publishAd } from '@tests/support/ads'
import { registerCleanup } from '@tests/support/cleanup'
import { createSharedServerContext } from '@tests/support/server-context'
import { openTestSession } from '@tests/support/test-session'

it('fetches only the ads of a placement that are within their dates', async () => {
	const context = createSharedServerContext()
	const moderator = await createModerator(context)
	const today = getSeoulDate(Date.now())
	const [pastDate, futureDate] = [addDays(today, -2), addDays(today, 2)]
	for (const overrides of [
		{ title: 'Active', activeTo: futureDate },
		{ title: 'Elsewhere', placement: 'feed' },
		{ title: 'Ended', activeFrom: pastDate, activeTo: pastDate },
		{ title: 'Scheduled', activeFrom: futureDate, activeTo: futureDate }
	]) {
		const ad = await publishAd(moderator, {
			placement: 'jobs',
			advertiser: moderator.id,
			...overrides
		})
		registerCleanup(() => moderator.callApi('deleteAd', { adId: ad.id }))
	}
	const { session } = await openTestSession(await createVerifiedStudent(context))

	const ads = await fetchActiveAds(session, 'jobs')

	expect(ads.filter(ad => ad.advertiser === moderator.id)).toMatchObject([{ title: 'Active' }])
})
