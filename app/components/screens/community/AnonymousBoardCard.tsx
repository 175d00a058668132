import Flame from 'lucide-react-native/icons/flame'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import VenetianMask from 'lucide-react-native/icons/venetian-mask'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { ANONYMOUS_BOARD_ID } from '@core/community/board'
import type { PostSummary } from '@core/community/post'

import { IconCount } from '@/components/community/IconCount'
import { Badge, Card, Divider, Gradient, ListRow, Text, Touchable } from '@/components/ui'
import { useAppNavigation } from '@/hooks/useAppNavigation'

export function AnonymousBoardCard({ hotPost }: { hotPost: PostSummary | null }): ReactElement {
	const { t } = useTranslation('community')
	const navigation = useAppNavigation()

	return (
		<Card className='overflow-hidden py-1'>
			<Gradient direction='diagonal' />
			<ListRow
				icon={VenetianMask}
				tone='primary'
				iconSize='md'
				title={t('board.anonymous')}
				subtitle={t('home.anonymousTagline')}
				onPress={() => navigation.navigate('Board', { boardId: ANONYMOUS_BOARD_ID })}
			/>
			{hotPost && (
				<>
					<Divider />
					<Touchable
						onPress={() => navigation.navigate('PostDetail', { postId: hotPost.id })}
						className='min-h-11 flex-row items-center gap-2'
					>
						<Badge tone='danger' icon={Flame} label={t('board.sorts.hot')} />
						<Text numberOfLines={1} className='flex-1'>
							{hotPost.title}
						</Text>
						<IconCount
							icon={MessageCircle}
							count={hotPost.commentCount}
							accessibilityLabel={t('post.commentCount', {
								count: hotPost.commentCount
							})}
						/>
					</Touchable>
				</>
			)}
		</Card>
	)
}
