import { addDays, getSeoulDate, getSeoulDayEnd, getSeoulDayStart } from './seoul-date'

it.each([
	['2027-03-01T14:59:59.999Z', '2027-03-01'],
	['2027-03-01T15:00:00.000Z', '2027-03-02']
])('places %s on %s in Seoul', (time, expectedDate) => {
	expect(getSeoulDate(Date.parse(time))).toBe(expectedDate)
})

it('starts a Seoul day at 15:00 UTC of the day before', () => {
	expect(getSeoulDayStart('2027-03-01')).toBe(Date.parse('2027-02-28T15:00:00Z'))
})

it('ends a Seoul day one millisecond before the next', () => {
	expect(getSeoulDayEnd('2027-03-01')).toBe(Date.parse('2027-03-01T14:59:59.999Z'))
})

it.each([
	['2027-12-31', 1, '2028-01-01'],
	['2028-03-01', -1, '2028-02-29']
])('moves %s by %i day to %s', (date, dayCount, expectedDate) => {
	expect(addDays(date, dayCount)).toBe(expectedDate)
})
