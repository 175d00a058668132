import { DateTime } from 'luxon'

const MAX_DATE_LENGTH = 80

/** The year comes first or the month is a word. `01/02/2027` could be January or February. */
const UNAMBIGUOUS_DATE = /^\d{4}\D|\b(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec).*\d\d/i
const ZONE_SUFFIX = /(Z|UTC?|GMT|[ECMP][SD]T|:\d\d.*[+-]\d\d(:?\d\d)?)$/i

/**
 * Returns null when `text` is unreadable or ambiguous. `Date.parse` does the reading because feeds
 * bend RFC 822 in ways that strict parsers refuse: "Sept", a wrong weekday, no space before the offset.
 */
export function parseFeedDate(text: string, timeZone: string): number | null {
	if (text.length > MAX_DATE_LENGTH || !UNAMBIGUOUS_DATE.test(text)) return null

	const date = text.replace(/\s*\(.*\)$/, '').replace(/KST$/, '+0900')
	const dateTime = ZONE_SUFFIX.test(date)
		? DateTime.fromJSDate(new Date(date))
		: DateTime.fromJSDate(new Date(`${date.replace(/(?<=\d)T/, ' ')} UTC`))
				.toUTC()
				.setZone(timeZone, { keepLocalTime: true })
	return dateTime.isValid ? dateTime.toMillis() : null
}
