import SquarePen from 'lucide-react-native/icons/square-pen'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { ANONYMOUS_BOARD_ID } from '@core/community/board'

import { PostCard } from '@/components/community/PostCard'
import { QueuedPostCard } from '@/components/community/QueuedPostCard'
import { PagedList, Screen, ScreenHeader } from '@/components/layout'
import { EmptyState } from '@/components/ui'
import { useMyPostsQuery } from '@/hooks/community/usePostQueries'
import { useQueuedPosts } from '@/hooks/community/usePostQueue'
import { useAppNavigation } from '@/hooks/useAppNavigation'

export function MyPostsScreen(): ReactElement {
	const { t } = useTranslation('community')
	const navigation = useAppNavigation()
	const query = useMyPostsQuery()
	const queuedPosts = useQueuedPosts(query.items)

	return (
		<Screen>
			<ScreenHeader title={t('myPosts.title')} subtitle={t('myPosts.subtitle')} />
			<PagedList
				query={query}
				keyExtractor={post => post.id}
				renderItem={post => <PostCard post={post} isBoardNameVisible />}
				header={
					queuedPosts.length > 0 &&
					queuedPosts.map(post => <QueuedPostCard key={post.id} post={post} />)
				}
				empty={
					<EmptyState
						icon={SquarePen}
						title={t('board.emptyTitle')}
						message={t('myPosts.emptyMessage')}
						action={{
							label: t('board.write'),
							onPress: () =>
								navigation.navigate('NewPost', { boardId: ANONYMOUS_BOARD_ID })
						}}
					/>
				}
			/>
		</Screen>
	)
}
