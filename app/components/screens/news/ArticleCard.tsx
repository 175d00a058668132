import type { ReactElement } from 'react'
import { View } from 'react-native'

import { getSeededTone } from '@core/design/tones'
import { useFormat } from '@core/hooks/useFormat'
import type { NewsItem } from '@core/news/news-item'

import { Badge, Card, Gradient, Text } from '@/components/ui'
import { useInAppBrowser } from '@/hooks/useInAppBrowser'

interface ArticleCardProps {
	article: NewsItem
	/** The newest article is set larger, with more of its summary. */
	isFeatured: boolean
}

export function ArticleCard({ article, isFeatured }: ArticleCardProps): ReactElement {
	const { formatRelativeTime } = useFormat()
	const openPage = useInAppBrowser()

	return (
		<Card
			role='link'
			onPress={() => openPage(article.url, { readerMode: true })}
			className='gap-1.5 overflow-hidden'
		>
			{isFeatured && <Gradient className='opacity-50' />}
			<View className='mb-0.5 flex-row items-center justify-between gap-3'>
				<Badge
					label={article.channel}
					tone={getSeededTone(article.channelId)}
					className='shrink'
				/>
				<Text variant='caption' tone='muted'>
					{formatRelativeTime(article.publishedAt)}
				</Text>
			</View>
			<Text variant={isFeatured ? 'title' : 'headline'} numberOfLines={4}>
				{article.title}
			</Text>
			{article.summary !== '' && (
				<Text variant='secondary' tone='muted' numberOfLines={isFeatured ? 4 : 2}>
					{article.summary}
				</Text>
			)}
		</Card>
	)
}
