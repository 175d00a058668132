import { createFormatters, formatCountdown, toCalendarDate } from './format'

const english = createFormatters('en')
const korean = createFormatters('ko')
const parseSeoulTime = localTime => Date.parse(`${localTime}+09:00`)
const options = { now: parseSeoulTime('2027-01-15T22:00'), timeZone: 'Asia/Seoul' }

describe('formatListTime', () => {
	it.each([
		['2027-01-15T21:48', '21:48', '21:48'],
		['2027-01-15T00:05', '00:05', '00:05'],
		['2027-01-14T23:59', 'Yesterday', '어제'],
		['2027-01-12T09:00', 'Tue', '화'],
		['2027-01-08T23:00', '8 Jan', '1월 8일'],
		['2026-12-31T09:00', '31 Dec 2026', '2026년 12월 31일']
	])('shows %s as "%s"', (localTime, expectedEnglish, expectedKorean) => {
		expect(english.formatListTime(parseSeoulTime(localTime), options)).toBe(expectedEnglish)
		expect(korean.formatListTime(parseSeoulTime(localTime), options)).toBe(expectedKorean)
	})
})

describe('formatDayLabel', () => {
	it.each([
		['2027-01-15T00:00', '오늘'],
		['2027-01-14T12:00', '어제'],
		['2027-01-03T12:00', '1월 3일 일요일'],
		['2026-01-03T12:00', '2026년 1월 3일']
	])('shows %s as "%s"', (localTime, expected) => {
		expect(korean.formatDayLabel(parseSeoulTime(localTime), options)).toBe(expected)
	})
})

describe('formatRelativeTime', () => {
	it.each([
		['2027-01-15T21:22', '38 min'],
		['2027-01-15T19:01', '2 h'],
		['2027-01-12T21:00', '3 d'],
		['2027-01-03T21:00', '3 Jan']
	])('shows %s as "%s"', (localTime, expected) => {
		expect(english.formatRelativeTime(parseSeoulTime(localTime), options)).toBe(expected)
	})

	it('shows a time ahead of the device clock as "just now"', () => {
		expect(english.formatRelativeTime(options.now + 90_000, options)).toBe('just now')
	})
})

it('finds the calendar date in the given time zone', () => {
	const time = parseSeoulTime('2027-01-01T00:30')

	expect(toCalendarDate(time, 'Asia/Seoul')).toBe('2027-01-01')
	expect(toCalendarDate(time, 'America/Los_Angeles')).toBe('2026-12-31')
})

it('formats a calendar date and a calendar month', () => {
	expect(english.formatCalendarDate('2027-01-01')).toBe('1 Jan 2027')
	expect(korean.formatCalendarDate('2027-03', 'month')).toBe('2027년 3월')
})

it('groups thousands', () => {
	expect(english.formatNumber(1300)).toBe('1,300')
})

it('pads a number to fractionDigits', () => {
	expect(english.formatNumber(4, 1)).toBe('4.0')
})

it.each([
	[581, '9:41'],
	[59.2, '1:00'],
	[-3, '0:00']
])('shows a countdown of %d seconds as %s', (remainingSeconds, expected) => {
	expect(formatCountdown(remainingSeconds)).toBe(expected)
})
