import { computeSafetyNumber } from './safety-number'

const first = { userId: 'first', publicKey: 'firstKey' }
const second = { userId: 'second', publicKey: 'secondKey' }

describe('computeSafetyNumber', () => {
	it('returns twelve blocks of five digits', () => {
		expect(computeSafetyNumber(first, second).join(' ')).toMatch(/^\d{5}( \d{5}){11}$/)
	})

	it('gives both members the same number', () => {
		expect(computeSafetyNumber(second, first)).toEqual(computeSafetyNumber(first, second))
	})

	it.each([
		[{ ...first, userId: 'another' }, second],
		[{ ...first, publicKey: 'anotherKey' }, second],
		[first, { ...second, userId: 'third' }],
		[first, { ...second, publicKey: 'anotherKey' }]
	])('differs for %j and %j', (one, other) => {
		expect(computeSafetyNumber(one, other)).not.toEqual(computeSafetyNumber(first, second))
	})
})
