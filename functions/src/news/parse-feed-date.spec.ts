import { parseFeedDate } from './parse-feed-date'

it.each([
	'Tue, 07 Sep 2027 08:30:00 +0900',
	'Tue, 7 Sept 2027 08:30:00+0900',
	'Mon, 07 September 2027 08:30 +0900',
	'Tue, 07 Sep 2027 08:30:00 KST',
	'Tue, 07 Sep 2027 08:30:00 +0900 (KST)',
	'Mon, 06 Sep 27 23:30:00 GMT',
	'Mon, 06 Sep 2027 19:30:00 EDT',
	'2027-09-06T23:30:00.000Z',
	'2027-09-07T08:30:00+09:00',
	'2027-09-07 08:30:00 KST'
])('news import: reads %s in the zone that it states', text => {
	expect(parseFeedDate(text, 'Europe/London')).toBe(Date.parse('2027-09-06T23:30:00Z'))
})

it.each([
	['2027-01-08 08:30:00', 'Asia/Seoul', '2027-01-07T23:30:00Z'],
	['2027-01-08T08:30:00', 'Asia/Seoul', '2027-01-07T23:30:00Z'],
	['2027.01.08 08:30', 'Asia/Seoul', '2027-01-07T23:30:00Z'],
	['Fri, 08 Jan 2027 08:30:00', 'Asia/Seoul', '2027-01-07T23:30:00Z'],
	['2027-01-08', 'Asia/Seoul', '2027-01-07T15:00:00Z'],
	['2027-07-08 08:30:00', 'America/New_York', '2027-07-08T12:30:00Z']
])('news import: reads %s in the zone of its channel, %s', (text, timeZone, expectedTime) => {
	expect(parseFeedDate(text, timeZone)).toBe(Date.parse(expectedTime))
})

it.each(['', 'yesterday', 'issue 5', '01/02/2027', '2027-13-45', '08 Jan 2027 08:30 XYT'])(
	'news import: does not guess a time for %j',
	text => {
		expect(parseFeedDate(text, 'Asia/Seoul')).toBeNull()
	}
)
