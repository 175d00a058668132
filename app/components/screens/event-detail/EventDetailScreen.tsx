import CalendarX from 'lucide-react-native/icons/calendar-x'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { type CalendarEvent, getEventStatus } from '@core/calendar/event'

import { QueryView, Screen, ScreenHeader, ScrollBody } from '@/components/layout'
import { Card, EmptyState, SectionHeader, Text } from '@/components/ui'
import { useEventQuery } from '@/hooks/calendar/useEventQueries'
import { useReminderSync } from '@/hooks/calendar/useReminders'
import type { ScreenProps } from '@/navigation/route-table'

import { EventOverview } from './EventOverview'
import { EventSkeleton } from './EventSkeleton'
import { ReminderFooter } from './ReminderFooter'
import { ReminderRows } from './ReminderRows'

export function EventDetailScreen({ route }: ScreenProps<{ eventId: string }>): ReactElement {
	const { t } = useTranslation('calendar')
	const query = useEventQuery(route.params.eventId)
	useReminderSync(query.isFetchedAfterMount ? query.dataUpdatedAt : 0)

	function renderEvent(event: CalendarEvent): ReactElement {
		const status = getEventStatus(event)
		return (
			<>
				<ScrollBody onRefresh={query.refetch}>
					<EventOverview event={event} status={status} />
					<ReminderRows event={event} />
					{event.description !== '' && (
						<>
							<SectionHeader label={t('detail.about')} className='mt-1' />
							<Card>
								<Text selectable>{event.description}</Text>
							</Card>
						</>
					)}
				</ScrollBody>
				{status !== 'ended' && <ReminderFooter event={event} />}
			</>
		)
	}

	return (
		<Screen>
			<ScreenHeader title={t('detail.title')} />
			<QueryView
				query={query}
				skeleton={<EventSkeleton />}
				notFound={
					<EmptyState
						icon={CalendarX}
						tone='neutral'
						title={t('detail.removedTitle')}
						message={t('detail.removedMessage')}
					/>
				}
			>
				{renderEvent}
			</QueryView>
		</Screen>
	)
}
