import { useTranslation } from 'react-i18next'

import { EVENT_TONES, type EditableEvent } from '@core/calendar/event'
import { formatEventTime } from '@core/calendar/event-time'
import { useFormat } from '@core/hooks/useFormat'

import { RecordActions } from '@admin/components/publishing/RecordActions'
import { Badge, type Column, DateTime } from '@admin/components/ui'
import { useApiAction } from '@admin/hooks/useApiAction'

export function useEventColumns(onEdit: (event: EditableEvent) => void): Column<EditableEvent>[] {
	const { t } = useTranslation(['consoleEvents', 'console', 'calendar'])
	const formatters = useFormat()
	const runAction = useApiAction()

	return [
		{
			header: t('fields.title'),
			className: 'w-2/5 min-w-52',
			renderCell: ({ title, description }) => (
				<>
					<p className='font-semibold'>{title}</p>
					<p className='line-clamp-1 text-caption text-foreground-muted'>{description}</p>
				</>
			)
		},
		{
			header: t('fields.type'),
			renderCell: ({ type }) => (
				<Badge tone={EVENT_TONES[type]} label={t(`calendar:types.${type}`)} />
			)
		},
		{
			header: t('when'),
			className: 'whitespace-nowrap',
			renderCell: event => (
				<>
					<DateTime isDateOnly time={event.startsAt} />
					<p className='text-caption text-foreground-muted'>
						{formatEventTime(formatters, event)}
					</p>
				</>
			)
		},
		{ header: t('fields.place'), renderCell: event => event.place },
		{
			header: t('console:actions'),
			isHeaderHidden: true,
			renderCell: event => (
				<RecordActions
					recordName={event.title}
					deleteConfirmation={{
						title: t('deleteTitle'),
						message: t('deleteMessage', { title: event.title })
					}}
					onEdit={() => onEdit(event)}
					onDelete={() => runAction('deleteEvent', { eventId: event.id }, t('deleted'))}
				/>
			)
		}
	]
}
