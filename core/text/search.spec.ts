import { containsPhrase, getBigrams } from './search'

describe('getBigrams', () => {
	it('lists each pair of adjacent characters once, across spaces', () => {
		expect(getBigrams('당직 당직표')).toEqual(['당직', '직당', '직표'])
	})

	it('lists none for a single character', () => {
		expect(getBigrams('🩺')).toEqual([])
	})
})

describe('containsPhrase', () => {
	it.each([
		['inside a compound word', '야간당직표', '당직'],
		['with other spacing', '야간 당직표', '야간당직'],
		['in another case and width', 'Chest CT', 'ｃｔ'],
		['typed in decomposed form', '야간당직표', '당직'.normalize('NFD')]
	])('finds a phrase %s', (_, text, phrase) => {
		expect(containsPhrase(text, phrase)).toBe(true)
	})

	it('does not find the words of a phrase in another order', () => {
		expect(containsPhrase('야간 당직', '당직 야간')).toBe(false)
	})
})
