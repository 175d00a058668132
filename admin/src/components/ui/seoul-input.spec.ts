import { formatSeoulInput, parseSeoulInput } from './seoul-input'

describe.each([
	['2027-03-01T23:59', Date.parse('2027-03-01T14:59:00Z')],
	['2027-03-02T00:00', Date.parse('2027-03-01T15:00:00Z')],
	// The input reports this value after the first digit of the year is typed.
	['0002-03-02T09:30', Date.parse('0002-03-02T00:30:00Z')],
	['', null]
])('the input value "%s"', (value, time) => {
	it('parses as Seoul time', () => {
		expect(parseSeoulInput(value)).toBe(time)
	})

	it('is formatted from its time', () => {
		expect(formatSeoulInput(time)).toBe(value)
	})
})
