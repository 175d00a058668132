import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { EDITABLE_EVENT_TYPES, type EditableEvent } from '@core/calendar/event'
import { EVENT_LIMITS, eventInputSchema } from '@core/calendar/event.schema'
import { useZodForm } from '@core/hooks/useZodForm'
import { createId } from '@core/id'
import { LIMITS } from '@core/limits'

import { FormChips, FormDateTimeField, FormDialog, FormTextField } from '@admin/components/ui'
import { useApiAction } from '@admin/hooks/useApiAction'

interface EventDialogProps {
	/** Null creates an event. */
	event: EditableEvent | null
	onClose(): void
}

export function EventDialog({ event, onClose }: EventDialogProps): ReactElement {
	const { t } = useTranslation(['consoleEvents', 'calendar'])
	const runAction = useApiAction()
	const [eventId] = useState(() => event?.id ?? createId())
	const form = useZodForm(eventInputSchema, {
		defaultValues: event ?? {
			type: 'conference',
			title: '',
			place: '',
			url: '',
			description: ''
		}
	})
	const { control } = form

	return (
		<FormDialog
			title={t(event ? 'edit' : 'add')}
			submitLabel={event ? undefined : t('publish')}
			form={form}
			onSubmit={details => runAction('saveEvent', { eventId, details }, t('saved'))}
			onClose={onClose}
		>
			<FormChips
				control={control}
				name='type'
				label={t('fields.type')}
				options={EDITABLE_EVENT_TYPES.map(value => ({
					value,
					label: t(`calendar:types.${value}`)
				}))}
			/>
			<FormTextField
				control={control}
				name='title'
				label={t('fields.title')}
				limit={LIMITS.titleLength}
			/>
			<div className='grid gap-3 sm:grid-cols-2'>
				<FormDateTimeField control={control} name='startsAt' label={t('fields.startsAt')} />
				<FormDateTimeField control={control} name='endsAt' label={t('fields.endsAt')} />
			</div>
			<FormTextField
				control={control}
				name='place'
				label={t('fields.place')}
				placeholder={t('placeHint')}
				limit={EVENT_LIMITS.placeLength}
			/>
			<FormTextField
				isOptional
				control={control}
				name='url'
				inputMode='url'
				label={t('fields.url')}
				placeholder='https://'
			/>
			<FormTextField
				isOptional
				control={control}
				name='description'
				label={t('fields.description')}
				rows={4}
				limit={LIMITS.descriptionLength}
			/>
		</FormDialog>
	)
}
