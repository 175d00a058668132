import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/durations'
import { commonStrings } from './common.strings'
import type { Language } from './define-strings'

const DAYS_PER_WEEK = 7

const LOCALES: Record<Language, string> = { en: 'en-GB', ko: 'ko-KR' }

const DATE_STYLES = {
	/** 3 Jan */
	short: { day: 'numeric', month: 'short' },
	/** 3 Jan 2027 */
	medium: { day: 'numeric', month: 'short', year: 'numeric' },
	/** Sunday 3 January */
	long: { weekday: 'long', day: 'numeric', month: 'long' },
	/** 3 January 2027 */
	full: { day: 'numeric', month: 'long', year: 'numeric' },
	/** January 2027 */
	month: { month: 'long', year: 'numeric' },
	/** Jan 2027 */
	shortMonth: { month: 'short', year: 'numeric' },
	/** Jan */
	monthName: { month: 'short' },
	/** Sun */
	weekday: { weekday: 'short' },
	/** S */
	weekdayInitial: { weekday: 'narrow' }
} satisfies Record<string, Intl.DateTimeFormatOptions>

export type DateStyle = keyof typeof DATE_STYLES

export interface TimeOptions {
	/** An IANA zone. The default is the device's. */
	timeZone?: string
}

export interface DateOptions extends TimeOptions {
	style?: DateStyle
}

export interface RelativeOptions extends TimeOptions {
	now?: number
}

// Constructing an Intl formatter costs far more than using one.
const dateFormatters = new Map<string, Intl.DateTimeFormat>()
const numberFormatters = new Map<string, Intl.NumberFormat>()

function getDateFormatter(
	language: Language,
	options: Intl.DateTimeFormatOptions
): Intl.DateTimeFormat {
	const cacheKey = language + JSON.stringify(options)
	const formatter =
		dateFormatters.get(cacheKey) ?? new Intl.DateTimeFormat(LOCALES[language], options)
	dateFormatters.set(cacheKey, formatter)
	return formatter
}

/** Returns the `YYYY-MM-DD` date on which `epochMs` falls in `timeZone`. */
export function toCalendarDate(epochMs: number, timeZone?: string): string {
	return getDateFormatter('en', { day: '2-digit', month: '2-digit', year: 'numeric', timeZone })
		.format(epochMs)
		.split('/')
		.reverse()
		.join('-')
}

function compareWithToday(
	epochMs: number,
	{ now = Date.now(), timeZone }: RelativeOptions
): { daysAgo: number; isCurrentYear: boolean } {
	const date = toCalendarDate(epochMs, timeZone)
	const today = toCalendarDate(now, timeZone)
	return {
		daysAgo: (Date.parse(today) - Date.parse(date)) / DAY_MS,
		isCurrentYear: date.slice(0, 4) === today.slice(0, 4)
	}
}

/** "21:48" */
export function formatTime(
	language: Language,
	epochMs: number,
	{ timeZone }: TimeOptions = {}
): string {
	return getDateFormatter(language, {
		hour: '2-digit',
		minute: '2-digit',
		hourCycle: 'h23',
		timeZone
	}).format(epochMs)
}

/** "3 Jan 2027", or another `style`. */
export function formatDate(
	language: Language,
	epochMs: number,
	{ style = 'medium', timeZone }: DateOptions = {}
): string {
	return getDateFormatter(language, { ...DATE_STYLES[style], timeZone }).format(epochMs)
}

/** "3 Jan 2027, 21:48" */
export function formatDateTime(
	language: Language,
	epochMs: number,
	options: DateOptions = {}
): string {
	const separator = language === 'ko' ? ' ' : ', '
	return (
		formatDate(language, epochMs, options) + separator + formatTime(language, epochMs, options)
	)
}

/** Formats a `YYYY-MM-DD` or `YYYY-MM` string. The result is the same in every time zone. */
export function formatCalendarDate(
	language: Language,
	calendarDate: string,
	style?: DateStyle
): string {
	return formatDate(language, Date.parse(calendarDate), { style, timeZone: 'UTC' })
}

/** For list rows: "21:48", "Yesterday", "Tue", "3 Jan" or "3 Jan 2026". */
export function formatListTime(
	language: Language,
	epochMs: number,
	options: RelativeOptions = {}
): string {
	const { daysAgo, isCurrentYear } = compareWithToday(epochMs, options)
	if (daysAgo === 0) return formatTime(language, epochMs, options)
	if (daysAgo === 1) return commonStrings[language].time.yesterday
	if (daysAgo > 1 && daysAgo < DAYS_PER_WEEK) {
		return formatDate(language, epochMs, { ...options, style: 'weekday' })
	}
	return formatDate(language, epochMs, { ...options, style: isCurrentYear ? 'short' : 'medium' })
}

/** For day separators: "Today", "Yesterday", "Sunday 3 January" or "3 January 2026". */
export function formatDayLabel(
	language: Language,
	epochMs: number,
	options: RelativeOptions = {}
): string {
	const { daysAgo, isCurrentYear } = compareWithToday(epochMs, options)
	if (daysAgo === 0) return commonStrings[language].time.today
	if (daysAgo === 1) return commonStrings[language].time.yesterday
	return formatDate(language, epochMs, { ...options, style: isCurrentYear ? 'long' : 'full' })
}

/** "just now", "38 min", "2 h", "3 d", and the date after a week. */
export function formatRelativeTime(
	language: Language,
	epochMs: number,
	options: RelativeOptions = {}
): string {
	const strings = commonStrings[language].time
	const elapsedMs = (options.now ?? Date.now()) - epochMs
	const fillTemplate = (template: string, unitMs: number): string =>
		template.replace('{{amount}}', String(Math.floor(elapsedMs / unitMs)))

	if (elapsedMs < MINUTE_MS) return strings.justNow
	if (elapsedMs < HOUR_MS) return fillTemplate(strings.minutes, MINUTE_MS)
	if (elapsedMs < DAY_MS) return fillTemplate(strings.hours, HOUR_MS)
	if (elapsedMs < DAYS_PER_WEEK * DAY_MS) return fillTemplate(strings.days, DAY_MS)
	return formatListTime(language, epochMs, options)
}

/** "1,300". With `fractionDigits`, exactly that many decimals: "4.0". */
export function formatNumber(language: Language, value: number, fractionDigits?: number): string {
	const cacheKey = `${language}:${fractionDigits}`
	const formatter =
		numberFormatters.get(cacheKey) ??
		new Intl.NumberFormat(LOCALES[language], {
			minimumFractionDigits: fractionDigits,
			maximumFractionDigits: fractionDigits
		})
	numberFormatters.set(cacheKey, formatter)
	return formatter.format(value)
}

/** "9:41" */
export function formatCountdown(remainingSeconds: number): string {
	const totalSeconds = Math.max(0, Math.ceil(remainingSeconds))
	return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`
}

type WithoutLanguage<Formatter> = Formatter extends (
	language: Language,
	...parameters: infer Rest
) => string
	? (...parameters: Rest) => string
	: never

export interface Formatters {
	formatTime: WithoutLanguage<typeof formatTime>
	formatDate: WithoutLanguage<typeof formatDate>
	formatDateTime: WithoutLanguage<typeof formatDateTime>
	formatCalendarDate: WithoutLanguage<typeof formatCalendarDate>
	formatListTime: WithoutLanguage<typeof formatListTime>
	formatDayLabel: WithoutLanguage<typeof formatDayLabel>
	formatRelativeTime: WithoutLanguage<typeof formatRelativeTime>
	formatNumber: WithoutLanguage<typeof formatNumber>
	formatCountdown: typeof formatCountdown
}

/** Returns every formatter bound to `language`. */
export function createFormatters(language: Language): Formatters {
	return {
		formatTime: formatTime.bind(null, language),
		formatDate: formatDate.bind(null, language),
		formatDateTime: formatDateTime.bind(null, language),
		formatCalendarDate: formatCalendarDate.bind(null, language),
		formatListTime: formatListTime.bind(null, language),
		formatDayLabel: formatDayLabel.bind(null, language),
		formatRelativeTime: formatRelativeTime.bind(null, language),
		formatNumber: formatNumber.bind(null, language),
		formatCountdown
	}
}
