import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { type EventCounts, getMonth } from '@core/calendar/calendar-month'
import { EVENT_TONES, type EventType } from '@core/calendar/event'
import { TONE_FILL_CLASSES } from '@core/design/tones'

import { Card, MonthGrid, Text, cn } from '@/components/ui'

interface MonthCardProps {
	today: string
	selectedDate: string
	onSelectDate(date: string): void
	eventCounts: EventCounts
	visibleTypes: readonly EventType[]
}

/** The month of `selectedDate`. Moving to another month selects its first day, or today. */
export function MonthCard({
	eventCounts,
	visibleTypes,
	...dayProps
}: MonthCardProps): ReactElement {
	const { t } = useTranslation('calendar')
	const { today, selectedDate, onSelectDate } = dayProps
	const legend = visibleTypes.map(type => ({
		type,
		tone: EVENT_TONES[type],
		label: t(`types.${type}`)
	}))
	const dotsByDate = Object.fromEntries(
		Object.entries(eventCounts).map(([date, counts]) => [
			date,
			legend.filter(({ type }) => (counts[type] ?? 0) > 0)
		])
	)

	return (
		<Card className='p-2'>
			<MonthGrid
				{...dayProps}
				month={getMonth(selectedDate)}
				onMonthChange={month =>
					onSelectDate(month === getMonth(today) ? today : `${month}-01`)
				}
				dotsByDate={dotsByDate}
			/>
			<View aria-hidden className='flex-row flex-wrap justify-center gap-x-4 py-1.5'>
				{legend.map(({ type, tone, label }) => (
					<View key={type} className='flex-row items-center gap-1.5'>
						<View className={cn('h-1.5 w-1.5 rounded-full', TONE_FILL_CLASSES[tone])} />
						<Text variant='caption' tone='muted'>
							{label}
						</Text>
					</View>
				))}
			</View>
		</Card>
	)
}
