import { RefreshCw, TriangleAlert } from 'lucide-react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { NewsChannelWithFeed } from '@core/news/news-channel'

import { RecordActions } from '@admin/components/publishing/RecordActions'
import { Badge, Button, type Column, DateTime } from '@admin/components/ui'
import { useApiAction } from '@admin/hooks/useApiAction'

import { useFeedImport } from './useFeedImport'

export function useChannelColumns(
	onEdit: (channel: NewsChannelWithFeed) => void
): Column<NewsChannelWithFeed>[] {
	const { t } = useTranslation(['consoleNewsChannels', 'console'])
	const runAction = useApiAction()
	const { describeImport, importChannel } = useFeedImport()

	function renderStatus({ lastImport }: NewsChannelWithFeed): ReactElement {
		if (!lastImport) return <Badge tone='neutral' label={t('statuses.none')} />
		if (!lastImport.error) return <Badge tone='success' label={t('statuses.succeeded')} />
		return <Badge tone='danger' icon={TriangleAlert} label={t('statuses.failed')} />
	}

	return [
		{
			header: t('fields.name'),
			className: 'min-w-52',
			renderCell: ({ name, feedUrl }) => (
				<>
					<p className='font-semibold'>{name}</p>
					<p className='line-clamp-2 break-all text-caption text-foreground-muted'>
						{feedUrl}
					</p>
				</>
			)
		},
		{ header: t('console:status'), renderCell: renderStatus },
		{
			header: t('lastImport'),
			className: 'w-1/3',
			renderCell: ({ lastImport }) =>
				lastImport && (
					<>
						<DateTime time={lastImport.finishedAt} />
						<p className='text-caption text-foreground-muted'>
							{describeImport(lastImport)}
						</p>
					</>
				)
		},
		{
			header: t('console:actions'),
			isHeaderHidden: true,
			renderCell: channel => (
				<RecordActions
					recordName={channel.name}
					deleteConfirmation={{
						title: t('deleteTitle'),
						message: t('deleteMessage', { name: channel.name })
					}}
					onEdit={() => onEdit(channel)}
					onDelete={() =>
						runAction('deleteNewsChannel', { channelId: channel.id }, t('deleted'))
					}
				>
					<Button
						size='sm'
						variant='tinted'
						icon={RefreshCw}
						label={t('importNow')}
						onClick={() => importChannel(channel.id)}
						className='mr-1'
					/>
				</RecordActions>
			)
		}
	]
}
