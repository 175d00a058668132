import { useMutation, useQueryClient } from '@tanstack/react-query'
import { openSettings } from 'expo-linking'
import { useTranslation } from 'react-i18next'

import type { EventDetails } from '@core/calendar/event'

import { REMINDERS_QUERY_KEY, useDescribeEvent } from '@/hooks/calendar/useReminders'
import { useConfirm } from '@/hooks/useConfirm'
import { useSession } from '@/hooks/useSession'
import { useToast } from '@/hooks/useToast'
import * as reminders from '@/services/calendar/reminder.service'

interface ReminderActions {
	isPending: boolean
	setNotification(leadTime: reminders.LeadTime): Promise<void>
	removeNotification(): Promise<void>
	addCalendarEntry(): Promise<void>
	removeCalendarEntry(): Promise<void>
}

/** Each action asks for the permission that it needs, and explains a refusal. */
export function useReminderActions(event: EventDetails): ReminderActions {
	const { t } = useTranslation(['calendar', 'common'])
	const session = useSession()
	const queryClient = useQueryClient()
	const confirm = useConfirm()
	const { showSuccess, showError } = useToast()
	const describeEvent = useDescribeEvent()
	const { mutateAsync: runChange, isPending } = useMutation({
		mutationFn: (applyChange: () => Promise<void>) => applyChange(),
		onSettled: () => queryClient.invalidateQueries({ queryKey: REMINDERS_QUERY_KEY })
	})

	async function explainDeniedPermission(
		permission: 'notifications' | 'calendar'
	): Promise<void> {
		const shouldOpenSettings = await confirm({
			title: t(`permission.${permission}.title`),
			message: t(`permission.${permission}.message`),
			confirmLabel: t('common:openSettings')
		})
		if (shouldOpenSettings) await openSettings()
	}

	async function setNotification(leadTime: reminders.LeadTime): Promise<void> {
		if (!(await session.reminderScheduler.requestPermission()))
			return explainDeniedPermission('notifications')
		await reminders.setNotification(session, event, { leadTime, body: describeEvent(event) })
		showSuccess(t('reminder.notificationSet'))
	}

	async function addCalendarEntry(): Promise<void> {
		if (!(await session.deviceCalendar.requestPermission()))
			return explainDeniedPermission('calendar')
		if (await reminders.addCalendarEntry(session, event)) showSuccess(t('reminder.entryAdded'))
		else showError(t('reminder.noCalendar'))
	}

	return {
		isPending,
		setNotification: leadTime => runChange(() => setNotification(leadTime)),
		removeNotification: () => runChange(() => reminders.removeNotification(session, event)),
		addCalendarEntry: () => runChange(addCalendarEntry),
		removeCalendarEntry: () => runChange(() => reminders.removeCalendarEntry(session, event))
	}
}
