import CalendarDays from 'lucide-react-native/icons/calendar-days'
import { type ReactElement, useState } from 'react'

import { useFormat } from '@core/hooks/useFormat'

import { useToday } from '@/hooks/useToday'

import { MonthGrid } from './MonthGrid'
import { type PickerBaseProps, PickerTrigger } from './PickerTrigger'
import { Sheet } from './Sheet'

/** Every date is `YYYY-MM-DD`. */
export interface DateFieldProps extends PickerBaseProps {
	value: string | null
	onChange: (date: string) => void
	minDate?: string
	maxDate?: string
}

export function DateField({
	value,
	onChange,
	minDate,
	maxDate,
	...triggerProps
}: DateFieldProps): ReactElement {
	const { formatCalendarDate } = useFormat()
	const today = useToday()
	const [visibleMonth, setVisibleMonth] = useState<string | null>(null)
	const initialDate = value || (minDate && minDate > today ? minDate : today)

	function selectDate(date: string): void {
		onChange(date)
		setVisibleMonth(null)
	}

	return (
		<>
			<PickerTrigger
				{...triggerProps}
				valueText={value && formatCalendarDate(value)}
				icon={CalendarDays}
				onPress={() => setVisibleMonth(initialDate.slice(0, 7))}
			/>
			<Sheet
				isOpen={visibleMonth !== null}
				onClose={() => setVisibleMonth(null)}
				title={triggerProps.label}
				className='min-h-[360px] px-3'
			>
				{visibleMonth !== null && (
					<MonthGrid
						month={visibleMonth}
						onMonthChange={setVisibleMonth}
						selectedDate={value}
						onSelectDate={selectDate}
						today={today}
						minDate={minDate}
						maxDate={maxDate}
					/>
				)}
			</Sheet>
		</>
	)
}
