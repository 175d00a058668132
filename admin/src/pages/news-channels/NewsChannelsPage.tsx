import { Newspaper, Plus } from 'lucide-react'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { IMPORT_INTERVAL_MINUTES, type NewsChannelWithFeed } from '@core/news/news-channel'

import {
	Button,
	Card,
	EmptyState,
	PageFrame,
	QueryView,
	Skeleton,
	Table
} from '@admin/components/ui'
import { useApiQuery } from '@admin/hooks/useApiQuery'

import { ChannelDialog } from './ChannelDialog'
import { useChannelColumns } from './useChannelColumns'

export function NewsChannelsPage(): ReactElement {
	const { t } = useTranslation(['consoleNewsChannels', 'console'])
	const query = useApiQuery('listNewsChannels', {})
	const [dialog, setDialog] = useState<{ channel: NewsChannelWithFeed | null } | null>(null)
	const columns = useChannelColumns(channel => setDialog({ channel }))
	const title = t('console:pages.newsChannels')

	return (
		<PageFrame
			title={title}
			description={t('description', { minuteCount: IMPORT_INTERVAL_MINUTES })}
			actions={
				<Button icon={Plus} label={t('add')} onClick={() => setDialog({ channel: null })} />
			}
		>
			<QueryView query={query} skeleton={<Skeleton count={4} className='h-16' />}>
				{channels =>
					channels.length > 0 ? (
						<Table label={title} rows={channels} columns={columns} />
					) : (
						<Card>
							<EmptyState
								icon={Newspaper}
								title={t('emptyTitle')}
								message={t('emptyMessage')}
							/>
						</Card>
					)
				}
			</QueryView>
			{dialog && <ChannelDialog channel={dialog.channel} onClose={() => setDialog(null)} />}
		</PageFrame>
	)
}
