import BellRing from 'lucide-react-native/icons/bell-ring'
import CalendarCheck from 'lucide-react-native/icons/calendar-check'
import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { EventDetails } from '@core/calendar/event'
import { SEOUL_SHORT_FORMAT } from '@core/calendar/event-time'
import { useFormat } from '@core/hooks/useFormat'

import { IconButton, ListRow, RowGroup, SectionHeader } from '@/components/ui'
import { useReminder } from '@/hooks/calendar/useReminders'

import { useReminderActions } from './useReminderActions'

export function ReminderRows({ event }: { event: EventDetails }): ReactElement | null {
	const { t } = useTranslation('calendar')
	const { formatDateTime } = useFormat()
	const { notification, calendarEntryId } = useReminder(event.id)
	const { removeNotification, removeCalendarEntry } = useReminderActions(event)
	if (!notification && !calendarEntryId) return null

	return (
		<>
			<SectionHeader label={t('reminder.title')} className='mt-1' />
			<RowGroup>
				{notification && (
					<ListRow
						icon={BellRing}
						tone='primary'
						title={t(`reminder.leadTimes.${notification.leadTime}`)}
						subtitle={t('reminder.notifyAt', {
							time: formatDateTime(notification.notifyAt, SEOUL_SHORT_FORMAT)
						})}
						accessory={
							<IconButton
								icon={X}
								variant='plain'
								tone='muted'
								accessibilityLabel={t('reminder.removeNotification')}
								onPress={removeNotification}
							/>
						}
					/>
				)}
				{calendarEntryId !== null && (
					<ListRow
						icon={CalendarCheck}
						tone='info'
						title={t('reminder.hasEntry')}
						accessory={
							<IconButton
								icon={X}
								variant='plain'
								tone='muted'
								accessibilityLabel={t('reminder.removeEntry')}
								onPress={removeCalendarEntry}
							/>
						}
					/>
				)}
			</RowGroup>
		</>
	)
}
