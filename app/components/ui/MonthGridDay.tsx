import { type ReactElement, createContext, useContext } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { DateData } from 'react-native-calendars'

import { cn } from '@core/design/cn'
import { TONE_FILL_CLASSES, type Tone } from '@core/design/tones'
import { useFormat } from '@core/hooks/useFormat'

import { Text } from './Text'
import { Touchable } from './Touchable'

export interface DayDot {
	tone: Tone
	/** What the dot means, for screen readers. Unique within its day. */
	label: string
}

/** Every date is `YYYY-MM-DD`. */
export interface DayOptions {
	today: string
	selectedDate: string | null
	onSelectDate: (date: string) => void
	dotsByDate?: Record<string, readonly DayDot[]>
	minDate?: string
	maxDate?: string
}

// The library memoizes its days and forwards only its own props, so the options travel by context.
export const DayOptionsContext = createContext<DayOptions | null>(null)

export function MonthGridDay({ date }: { date?: DateData }): ReactElement | null {
	const { t } = useTranslation()
	const { formatCalendarDate } = useFormat()
	const options = useContext(DayOptionsContext)
	if (!date || !options) return null

	const { dateString } = date
	const { minDate = dateString, maxDate = dateString } = options
	const isOutOfRange = dateString < minDate || dateString > maxDate
	const isSelected = dateString === options.selectedDate
	const isToday = dateString === options.today
	const dots = options.dotsByDate?.[dateString] ?? []

	return (
		<Touchable
			aria-label={[
				formatCalendarDate(dateString, 'full'),
				...dots.map(dot => dot.label)
			].join(', ')}
			accessibilityHint={isToday ? t('time.today') : undefined}
			accessibilityState={{ selected: isSelected }}
			disabled={isOutOfRange}
			onPress={() => options.onSelectDate(dateString)}
			className={cn('h-11 w-full items-center gap-0.5 pt-0.5', isOutOfRange && 'opacity-30')}
		>
			<View
				className={cn(
					'h-8 w-8 items-center justify-center rounded-full border-[1.5px] border-transparent',
					isToday && 'border-primary-text',
					isSelected && 'border-primary bg-primary'
				)}
			>
				<Text
					tone={isSelected ? 'onPrimary' : 'default'}
					weight={isSelected ? 'bold' : 'regular'}
					maxFontSizeMultiplier={1.3}
				>
					{date.day}
				</Text>
			</View>
			<View className='flex-row gap-0.5'>
				{dots.map(dot => (
					<View
						key={dot.label}
						className={cn('h-1.5 w-1.5 rounded-full', TONE_FILL_CLASSES[dot.tone])}
					/>
				))}
			</View>
		</Touchable>
	)
}
