import Newspaper from 'lucide-react-native/icons/newspaper'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { AdCard } from '@/components/ads/AdCard'
import { PagedList, Screen, ScreenHeader } from '@/components/layout'
import { Chip, ChipRow, EmptyState } from '@/components/ui'
import { useListWithAds } from '@/hooks/ads/useListWithAds'
import { useNewsChannelsQuery, useNewsItemsQuery } from '@/hooks/news/useNewsQueries'

import { ArticleCard } from './ArticleCard'

export function NewsScreen(): ReactElement {
	const { t } = useTranslation(['news', 'common'])
	const [channelId, setChannelId] = useState<string | null>(null)
	const { data: channels = [], refetch: refetchChannels } = useNewsChannelsQuery()
	const query = useNewsItemsQuery(channelId)
	const rows = useListWithAds(query.items, 'news')
	const refreshNews = (): Promise<unknown> => Promise.all([query.refresh(), refetchChannels()])

	return (
		<Screen>
			<ScreenHeader title={t('title')} />
			<PagedList
				query={{ ...query, items: rows, refresh: refreshNews }}
				keyExtractor={row => row.id}
				getItemType={row => row.kind}
				renderItem={(row, index) =>
					row.kind === 'ad' ? (
						<AdCard ad={row.ad} />
					) : (
						<ArticleCard article={row.item} isFeatured={index === 0} />
					)
				}
				header={
					channels.length > 0 && (
						<ChipRow>
							{[{ id: null, name: t('common:all') }, ...channels].map(
								({ id, name }) => (
									<Chip
										key={id ?? 'all'}
										role='radio'
										label={name}
										isSelected={id === channelId}
										onPress={() => setChannelId(id)}
									/>
								)
							)}
						</ChipRow>
					)
				}
				empty={
					<EmptyState
						icon={Newspaper}
						title={t('emptyTitle')}
						message={t('emptyMessage')}
						action={{ label: t('common:refresh'), onPress: refreshNews }}
					/>
				}
			/>
		</Screen>
	)
}
