import { getAdStatus } from './ad'
import { insertAds } from './insert-ads'

const ADS = [{ id: 'first' }, { id: 'second' }]

function buildItems(length) {
	return Array.from({ length }, (_, index) => ({ id: String(index) }))
}

describe('insertAds', () => {
	it.each([
		[9, []],
		[10, [10]],
		[39, [10, 21, 32]]
	])('puts the ads among %i items at the indexes %j', (itemCount, expectedIndexes) => {
		const rows = insertAds(buildItems(itemCount), ADS)

		expect(rows.flatMap((row, index) => (row.kind === 'ad' ? index : []))).toEqual(
			expectedIndexes
		)
	})

	it('keeps earlier rows where they are when a short page is followed by another', () => {
		const firstRows = insertAds(buildItems(17), ADS)

		expect(insertAds(buildItems(37), ADS).slice(0, firstRows.length)).toEqual(firstRows)
	})

	it('cycles through the ads from firstAdIndex', () => {
		const rows = insertAds(buildItems(30), ADS, 1)

		expect(rows.flatMap(row => row.ad?.id ?? [])).toEqual(['second', 'first', 'second'])
	})

	it('gives a repeated ad a different row id', () => {
		const rows = insertAds(buildItems(30), ADS)

		expect(new Set(rows.map(row => row.id)).size).toBe(33)
	})

	it('leaves no empty slot when there is no ad', () => {
		expect(insertAds(buildItems(20), [])).toHaveLength(20)
	})
})

describe('getAdStatus', () => {
	it.each([
		['2027-02-28', 'scheduled'],
		['2027-03-01', 'active'],
		['2027-03-31', 'active'],
		['2027-04-01', 'ended']
	])('on %s, an ad for March is %s', (today, expectedStatus) => {
		expect(getAdStatus({ activeFrom: '2027-03-01', activeTo: '2027-03-31' }, today)).toBe(
			expectedStatus
		)
	})
})
