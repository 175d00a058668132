import Bell from 'lucide-react-native/icons/bell'
import BellPlus from 'lucide-react-native/icons/bell-plus'
import BellRing from 'lucide-react-native/icons/bell-ring'
import CalendarPlus from 'lucide-react-native/icons/calendar-plus'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { EventDetails } from '@core/calendar/event'
import { SEOUL_SHORT_FORMAT } from '@core/calendar/event-time'
import { useFormat } from '@core/hooks/useFormat'

import { ScreenFooter } from '@/components/layout'
import { ActionSheet, Button } from '@/components/ui'
import { useReminder } from '@/hooks/calendar/useReminders'
import { LEAD_TIMES_MS, listLeadTimes } from '@/services/calendar/reminder.service'

import { useReminderActions } from './useReminderActions'

export function ReminderFooter({ event }: { event: EventDetails }): ReactElement | null {
	const { t } = useTranslation('calendar')
	const { formatDateTime } = useFormat()
	const { notification, calendarEntryId } = useReminder(event.id)
	const { isPending, setNotification, addCalendarEntry } = useReminderActions(event)
	const [isSheetOpen, setIsSheetOpen] = useState(false)
	const leadTimes = listLeadTimes(event)
	const label = t(notification ? 'reminder.change' : 'reminder.add')
	if (leadTimes.length === 0 && calendarEntryId) return null

	return (
		<>
			<ScreenFooter>
				<Button
					label={label}
					icon={notification ? BellRing : BellPlus}
					variant={notification ? 'secondary' : 'primary'}
					isLoading={isPending}
					onPress={() => setIsSheetOpen(true)}
				/>
			</ScreenFooter>
			<ActionSheet
				isOpen={isSheetOpen}
				onClose={() => setIsSheetOpen(false)}
				title={label}
				subtitle={event.title}
				actions={[
					...leadTimes.map(leadTime => ({
						label: t(`reminder.leadTimes.${leadTime}`),
						description: t('reminder.notifyAt', {
							time: formatDateTime(
								event.startsAt - LEAD_TIMES_MS[leadTime],
								SEOUL_SHORT_FORMAT
							)
						}),
						icon: Bell,
						onPress: () => setNotification(leadTime)
					})),
					calendarEntryId === null && {
						label: t('reminder.addEntry'),
						description: t('reminder.addEntryHint'),
						icon: CalendarPlus,
						tone: 'info',
						onPress: addCalendarEntry
					}
				]}
			/>
		</>
	)
}
