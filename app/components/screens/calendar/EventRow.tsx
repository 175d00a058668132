import BellRing from 'lucide-react-native/icons/bell-ring'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { type CalendarEvent, EVENT_TONES } from '@core/calendar/event'
import { SEOUL_SHORT_FORMAT, formatEventTime } from '@core/calendar/event-time'
import { useFormat } from '@core/hooks/useFormat'

import { EVENT_ICONS } from '@/components/calendar/event-icons'
import { Divider, Icon, ListRow, cn } from '@/components/ui'
import { useOpenEvent } from '@/hooks/calendar/useEventQueries'
import { useReminder } from '@/hooks/calendar/useReminders'

interface EventRowProps {
	event: CalendarEvent
	isFirst: boolean
	isLast: boolean
}

/** One slice of the day's card. The list is virtualised, so no single view can wrap its rows. */
export function EventRow({ event, isFirst, isLast }: EventRowProps): ReactElement {
	const { t } = useTranslation('calendar')
	const formatters = useFormat()
	const openEvent = useOpenEvent()
	const { notification, calendarEntryId } = useReminder(event.id)
	const hasReminder = notification !== null || calendarEntryId !== null
	const time =
		event.type === 'job'
			? t('closesAt', { time: formatters.formatTime(event.endsAt, SEOUL_SHORT_FORMAT) })
			: formatEventTime(formatters, event)

	return (
		<View
			className={cn(
				'mx-4 border-x border-border bg-surface px-4',
				isFirst && 'rounded-t-card border-t pt-1',
				isLast && 'rounded-b-card border-b pb-1'
			)}
		>
			{!isFirst && <Divider />}
			<ListRow
				icon={EVENT_ICONS[event.type]}
				tone={EVENT_TONES[event.type]}
				iconSize='md'
				title={event.title}
				subtitle={`${time} · ${event.place}`}
				accessibilityLabel={[
					event.title,
					t(`types.${event.type}`),
					time,
					event.place,
					...(hasReminder ? [t('reminder.notificationSet')] : [])
				].join(', ')}
				trailing={hasReminder && <Icon icon={BellRing} size={16} tone='primary' />}
				hasChevron
				onPress={() => openEvent(event)}
			/>
		</View>
	)
}
