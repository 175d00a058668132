import CalendarCheck from 'lucide-react-native/icons/calendar-check'
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { getMonth } from '@core/calendar/calendar-month'
import { EVENT_TYPES, type EventType } from '@core/calendar/event'
import { useFormat } from '@core/hooks/useFormat'
import { SEOUL_TIME_ZONE } from '@core/time/seoul-date'

import { EventRowsSkeleton } from '@/components/calendar/EventRowsSkeleton'
import { HomeHeader, PagedList, Screen } from '@/components/layout'
import { NotificationBell } from '@/components/notifications/NotificationBell'
import { Chip, ChipRow, EmptyState, IconButton, SectionHeader } from '@/components/ui'
import { useDayEventsQuery, useEventCountsQuery } from '@/hooks/calendar/useEventQueries'
import { useReminderSync } from '@/hooks/calendar/useReminders'
import { useToday } from '@/hooks/useToday'

import { EventRow } from './EventRow'
import { MonthCard } from './MonthCard'

export function CalendarScreen(): ReactElement {
	const { t } = useTranslation(['calendar', 'common'])
	const { formatCalendarDate } = useFormat()
	const today = useToday(SEOUL_TIME_ZONE)
	const [selectedDate, setSelectedDate] = useState<string | null>(null)
	const date = selectedDate ?? today
	const [type, setType] = useState<EventType | null>(null)
	const countsQuery = useEventCountsQuery(getMonth(date))
	const query = useDayEventsQuery({ date, type })
	useReminderSync(countsQuery.dataUpdatedAt)

	return (
		<Screen>
			<HomeHeader
				title={t('title')}
				trailing={
					<>
						<IconButton
							icon={CalendarCheck}
							accessibilityLabel={t('goToToday')}
							onPress={() => setSelectedDate(null)}
						/>
						<NotificationBell />
					</>
				}
			/>
			<PagedList
				variant='plain'
				query={{
					...query,
					error: query.error ?? (countsQuery.data ? null : countsQuery.error),
					refresh: () => Promise.all([query.refresh(), countsQuery.refetch()])
				}}
				keyExtractor={event => event.id}
				renderItem={(event, index) => (
					<EventRow
						event={event}
						isFirst={index === 0}
						isLast={index === query.items.length - 1}
					/>
				)}
				header={
					<>
						<ChipRow>
							{[null, ...EVENT_TYPES].map(option => (
								<Chip
									key={option ?? 'all'}
									role='radio'
									label={option ? t(`types.${option}`) : t('common:all')}
									isSelected={option === type}
									onPress={() => setType(option)}
								/>
							))}
						</ChipRow>
						<MonthCard
							today={today}
							selectedDate={date}
							onSelectDate={setSelectedDate}
							eventCounts={countsQuery.data ?? {}}
							visibleTypes={type ? [type] : EVENT_TYPES}
						/>
						<SectionHeader label={formatCalendarDate(date, 'long')} className='-mb-1' />
					</>
				}
				skeleton={<EventRowsSkeleton />}
				empty={
					<EmptyState
						icon={CalendarDays}
						title={t('emptyTitle')}
						message={t('emptyMessage')}
						action={
							type
								? { label: t('showAllTypes'), onPress: () => setType(null) }
								: undefined
						}
						className='py-5'
					/>
				}
			/>
		</Screen>
	)
}
