import { getSeoulDate, getSeoulDayStart } from '@core/time/seoul-date'

/** Returns the `YYYY-MM-DDTHH:mm` value of a `datetime-local` input that shows `time` in Seoul. */
export function formatSeoulInput(time: number | null): string {
	if (time === null) return ''
	const date = getSeoulDate(time)
	const timeOfDay = new Date(time - getSeoulDayStart(date)).toISOString().slice(11, 16)
	return `${date}T${timeOfDay}`
}

export function parseSeoulInput(value: string): number | null {
	return value === '' ? null : Date.parse(`${value}+09:00`)
}
