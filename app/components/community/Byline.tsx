import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { PostSummary } from '@core/community/post'
import { useFormat } from '@core/hooks/useFormat'

import { Badge, Text, cn } from '@/components/ui'
import { useCommunityNames } from '@/hooks/community/useCommunityNames'

interface BylineProps {
	content: Pick<PostSummary, 'author' | 'isOwn' | 'isEdited' | 'createdAt'> & {
		isPostAuthor?: boolean
	}
	/** Puts the time on a line of its own. */
	isStacked?: boolean
}

/** The author's name, badges and time of a post or a comment. It fills the rest of a row. */
export function Byline({ content, isStacked = false }: BylineProps): ReactElement {
	const { t } = useTranslation('community')
	const { getAuthorName } = useCommunityNames()
	const { author, isOwn, isPostAuthor, isEdited, createdAt } = content
	const time = useFormat().formatRelativeTime(createdAt)
	const isAuthorAbsent = author.kind === 'deleted' || author.kind === 'unavailable'

	return (
		<View className='flex-1 flex-row flex-wrap items-center gap-x-1.5 gap-y-0.5'>
			<Text
				variant='secondary'
				weight='semibold'
				tone={isAuthorAbsent ? 'muted' : 'default'}
				numberOfLines={1}
				className='max-w-full'
			>
				{getAuthorName(author)}
			</Text>
			{isPostAuthor && <Badge tone='primary' label={t('author.postAuthor')} />}
			{isOwn && author.kind === 'anonymous' && <Badge label={t('author.own')} />}
			<Text variant='caption' tone='muted' className={cn(isStacked && 'w-full')}>
				{isEdited ? t('author.edited', { time }) : time}
			</Text>
		</View>
	)
}
