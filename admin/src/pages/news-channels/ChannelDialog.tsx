import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useZodForm } from '@core/hooks/useZodForm'
import { createId } from '@core/id'
import { LIMITS } from '@core/limits'
import {
	type NewsChannelInput,
	type NewsChannelWithFeed,
	newsChannelInputSchema
} from '@core/news/news-channel'
import { SEOUL_TIME_ZONE } from '@core/time/seoul-date'

import { FormDialog, FormSelect, FormTextField } from '@admin/components/ui'
import { useApiAction } from '@admin/hooks/useApiAction'

import { useFeedImport } from './useFeedImport'

const TIME_ZONES = new Set([SEOUL_TIME_ZONE, 'UTC', ...Intl.supportedValuesOf('timeZone')])
const TIME_ZONE_OPTIONS = [...TIME_ZONES].map(value => ({ value, label: value }))

interface ChannelDialogProps {
	/** Null creates a channel. */
	channel: NewsChannelWithFeed | null
	onClose(): void
}

export function ChannelDialog({ channel, onClose }: ChannelDialogProps): ReactElement {
	const { t } = useTranslation('consoleNewsChannels')
	const runAction = useApiAction()
	const { importChannel } = useFeedImport()
	const [channelId] = useState(() => channel?.id ?? createId())
	const form = useZodForm(newsChannelInputSchema, {
		defaultValues: channel ?? { name: '', feedUrl: '', timeZone: SEOUL_TIME_ZONE }
	})
	const { control } = form

	// Importing at once shows the moderator whether the address works.
	async function saveAndImport(details: NewsChannelInput): Promise<void> {
		await runAction('saveNewsChannel', { channelId, details })
		await importChannel(channelId)
	}

	return (
		<FormDialog
			title={t(channel ? 'edit' : 'add')}
			submitLabel={t('submit')}
			form={form}
			onSubmit={saveAndImport}
			onClose={onClose}
		>
			<FormTextField
				control={control}
				name='name'
				label={t('fields.name')}
				hint={t('nameHint')}
				limit={LIMITS.nameLength}
			/>
			<FormTextField
				control={control}
				name='feedUrl'
				inputMode='url'
				label={t('fields.feedUrl')}
				placeholder='https://'
			/>
			<FormSelect
				control={control}
				name='timeZone'
				label={t('fields.timeZone')}
				hint={t('timeZoneHint')}
				options={TIME_ZONE_OPTIONS}
			/>
		</FormDialog>
	)
}
