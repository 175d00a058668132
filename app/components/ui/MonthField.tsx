import CalendarDays from 'lucide-react-native/icons/calendar-days'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left'
import ChevronsRight from 'lucide-react-native/icons/chevrons-right'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useFormat } from '@core/hooks/useFormat'

import { useToday } from '@/hooks/useToday'

import { Button } from './Button'
import { IconButton } from './IconButton'
import { type PickerBaseProps, PickerTrigger } from './PickerTrigger'
import { Sheet } from './Sheet'
import { Text } from './Text'

const MONTH_NUMBERS = Array.from({ length: 12 }, (_, index) => String(index + 1).padStart(2, '0'))

/** Every month is `YYYY-MM`. */
export interface MonthFieldProps extends PickerBaseProps {
	value: string | null
	onChange: (month: string) => void
}

export function MonthField({ value, onChange, ...triggerProps }: MonthFieldProps): ReactElement {
	const { t } = useTranslation()
	const { formatCalendarDate } = useFormat()
	const today = useToday()
	const initialYear = Number((value || today).slice(0, 4))
	const [year, setYear] = useState(initialYear)
	const [isOpen, setIsOpen] = useState(false)

	function openSheet(): void {
		setYear(initialYear)
		setIsOpen(true)
	}

	function selectMonth(month: string): void {
		onChange(month)
		setIsOpen(false)
	}

	return (
		<>
			<PickerTrigger
				{...triggerProps}
				valueText={value && formatCalendarDate(value, 'shortMonth')}
				icon={CalendarDays}
				onPress={openSheet}
			/>
			<Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={triggerProps.label}>
				<View className='flex-row items-center gap-1'>
					<IconButton
						icon={ChevronsLeft}
						accessibilityLabel={t('picker.previousDecade')}
						onPress={() => setYear(year - 10)}
					/>
					<IconButton
						icon={ChevronLeft}
						accessibilityLabel={t('picker.previousYear')}
						onPress={() => setYear(year - 1)}
					/>
					<Text
						accessibilityLiveRegion='polite'
						variant='title'
						className='flex-1 text-center'
					>
						{year}
					</Text>
					<IconButton
						icon={ChevronRight}
						accessibilityLabel={t('picker.nextYear')}
						onPress={() => setYear(year + 1)}
					/>
					<IconButton
						icon={ChevronsRight}
						accessibilityLabel={t('picker.nextDecade')}
						onPress={() => setYear(year + 10)}
					/>
				</View>
				<View className='-m-1 flex-row flex-wrap'>
					{MONTH_NUMBERS.map(monthNumber => `${year}-${monthNumber}`).map(month => (
						<Button
							key={month}
							label={formatCalendarDate(month, 'monthName')}
							accessibilityLabel={formatCalendarDate(month, 'month')}
							variant={month === value ? 'primary' : 'secondary'}
							onPress={() => selectMonth(month)}
							className='w-[33.3%] p-1'
						/>
					))}
				</View>
			</Sheet>
		</>
	)
}
