import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Calendar } from 'react-native-calendars'

import { useFormat } from '@core/hooks/useFormat'

import { IconButton } from './IconButton'
import { type DayOptions, DayOptionsContext, MonthGridDay } from './MonthGridDay'
import { Text } from './Text'

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 }
const CALENDAR_STYLE = { paddingLeft: 0, paddingRight: 0 }
/** Any Sunday to Saturday, to format the weekday names from. */
const REFERENCE_WEEK = [1, 2, 3, 4, 5, 6, 7].map(day => `2023-01-0${day}`)

interface MonthGridProps extends DayOptions {
	/** `YYYY-MM` */
	month: string
	onMonthChange: (month: string) => void
}

function addMonths(month: string, monthCount: number): string {
	const date = new Date(`${month}-01`)
	date.setUTCMonth(date.getUTCMonth() + monthCount)
	return date.toISOString().slice(0, 7)
}

// The library's header takes its language from a global, so the grid draws its own.
function EmptyHeader(): null {
	return null
}

/** A month with dots under its days. It has no card of its own. */
export function MonthGrid({ month, onMonthChange, ...dayOptions }: MonthGridProps): ReactElement {
	const { t } = useTranslation()
	const { formatCalendarDate } = useFormat()
	return (
		<View>
			<View className='flex-row items-center pl-2'>
				<Text
					role='heading'
					accessibilityLiveRegion='polite'
					variant='headline'
					className='flex-1'
				>
					{formatCalendarDate(month, 'month')}
				</Text>
				<IconButton
					icon={ChevronLeft}
					variant='plain'
					accessibilityLabel={t('picker.previousMonth')}
					onPress={() => onMonthChange(addMonths(month, -1))}
				/>
				<IconButton
					icon={ChevronRight}
					variant='plain'
					accessibilityLabel={t('picker.nextMonth')}
					onPress={() => onMonthChange(addMonths(month, 1))}
				/>
			</View>
			<View aria-hidden className='flex-row pb-1'>
				{REFERENCE_WEEK.map(date => (
					<Text key={date} variant='caption' tone='muted' className='flex-1 text-center'>
						{formatCalendarDate(date, 'weekdayInitial')}
					</Text>
				))}
			</View>
			<DayOptionsContext value={dayOptions}>
				<Calendar
					key={month}
					current={`${month}-01`}
					hideExtraDays
					customHeader={EmptyHeader}
					dayComponent={MonthGridDay}
					theme={CALENDAR_THEME}
					style={CALENDAR_STYLE}
				/>
			</DayOptionsContext>
		</View>
	)
}
