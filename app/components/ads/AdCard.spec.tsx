import { fireEvent, screen } from '@testing-library/react-native'
import { openBrowserAsync } from 'expo-web-browser'

import { useListWithAds } from '@/hooks/ads/useListWithAds'
import { fetchActiveAds } from '@/services/ads/ad.service'

import { renderComponent } from '@tests/support/render-screen'

import { AdCard } from './AdCard'

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({})) }))
jest.mock('@/services/ads/ad.service', () => ({ fetchActiveAds: jest.fn() }))

const ITEMS = Array.from({ length: 20 }, (_, index) => ({ id: String(index) }))
const AD = {
	advertiser: 'Sori',
	title: 'A lighter stethoscope',
	imagePath: 'ad/banner',
	targetUrl: 'https://sori.test/offer',
	activeFrom: '2020-01-01',
	activeTo: '2099-12-31'
}

function AdSlots() {
	return useListWithAds(ITEMS, 'feed').map(
		row => row.kind === 'ad' && <AdCard key={row.id} ad={row.ad} />
	)
}

async function renderAds(ads) {
	jest.mocked(fetchActiveAds).mockResolvedValue(ads)
	await renderComponent(<AdSlots />, {
		api: { getSharedImageUrls: () => ({ [AD.imagePath]: 'https://media.test/banner' }) }
	})
	return screen.findAllByRole('link', { name: 'Ad from Sori: A lighter stethoscope' })
}

describe('an ad in a list', () => {
	it('opens its link', async () => {
		const [card] = await renderAds([AD])

		fireEvent.press(card)

		expect(openBrowserAsync).toHaveBeenCalledWith(AD.targetUrl, expect.anything())
	})

	it('gives up its slot when it has ended since it was fetched', async () => {
		const cards = await renderAds([AD, { ...AD, title: 'Ended', activeTo: '2020-01-31' }])

		expect(cards).toHaveLength(2)
	})
})
