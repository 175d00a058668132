import type { ReactElement } from 'react'

import { useFormat } from '@core/hooks/useFormat'
import type { DateStyle } from '@core/i18n/format'
import { SEOUL_TIME_ZONE } from '@core/time/seoul-date'

interface DateTimeProps {
	time: number
	style?: DateStyle
	isDateOnly?: boolean
}

/** Shows `time` in Seoul time, wherever the moderator is. */
export function DateTime({ time, style, isDateOnly }: DateTimeProps): ReactElement {
	const { formatDate, formatDateTime } = useFormat()
	const formatValue = isDateOnly ? formatDate : formatDateTime
	return (
		<time dateTime={new Date(time).toISOString()} className='whitespace-nowrap'>
			{formatValue(time, { style, timeZone: SEOUL_TIME_ZONE })}
		</time>
	)
}
