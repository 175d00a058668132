import MessagesSquare from 'lucide-react-native/icons/messages-square'
import SquarePen from 'lucide-react-native/icons/square-pen'
import { type ReactElement, type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { POST_SORTS, type PostSort } from '@core/community/post'

import { AdCard } from '@/components/ads/AdCard'
import { PagedList, ScreenFooter } from '@/components/layout'
import { Button, Chip, ChipRow, EmptyState } from '@/components/ui'
import { useListWithAds } from '@/hooks/ads/useListWithAds'
import { useBoardPostsQuery } from '@/hooks/community/usePostQueries'
import { useQueuedPosts } from '@/hooks/community/usePostQueue'
import { usePostingAccess } from '@/hooks/community/usePostingAccess'
import { useAppNavigation } from '@/hooks/useAppNavigation'

import { PostCard } from './PostCard'
import { PostingGate } from './PostingGate'
import { QueuedPostCard } from './QueuedPostCard'

interface BoardFeedProps {
	boardId: string
	/** Scrolls with the posts, above the sort chips. */
	header?: ReactNode
	/** Runs beside the reload of the posts on pull to refresh. */
	onRefresh?(): Promise<unknown>
}

/** A board's posts and its composer entry: the body and footer of a screen. */
export function BoardFeed({ boardId, header, onRefresh }: BoardFeedProps): ReactElement {
	const { t } = useTranslation('community')
	const navigation = useAppNavigation()
	const [sort, setSort] = useState<PostSort>('newest')
	const query = useBoardPostsQuery(boardId, sort)
	const rows = useListWithAds(query.items, 'feed')
	const access = usePostingAccess(boardId)
	const queuedPosts = useQueuedPosts(query.items).filter(post => post.boardId === boardId)
	const writeAction = {
		label: t('board.write'),
		onPress: (): void => navigation.navigate('NewPost', { boardId })
	}

	return (
		<>
			<PagedList
				query={{
					...query,
					items: rows,
					refresh: () => Promise.all([query.refresh(), onRefresh?.()])
				}}
				keyExtractor={row => row.id}
				getItemType={row => row.kind}
				renderItem={row =>
					row.kind === 'ad' ? <AdCard ad={row.ad} /> : <PostCard post={row.item} />
				}
				header={
					<>
						{header}
						<ChipRow>
							{POST_SORTS.map(option => (
								<Chip
									key={option}
									role='radio'
									label={t(`board.sorts.${option}`)}
									isSelected={option === sort}
									onPress={() => setSort(option)}
								/>
							))}
						</ChipRow>
						{queuedPosts.map(post => (
							<QueuedPostCard key={post.id} post={post} />
						))}
					</>
				}
				empty={
					queuedPosts.length === 0 && (
						<EmptyState
							icon={MessagesSquare}
							title={t('board.emptyTitle')}
							message={
								access.canPost
									? t('board.emptyMessage')
									: t('board.emptyReadOnlyMessage')
							}
							action={access.canPost ? writeAction : undefined}
						/>
					)
				}
			/>
			<PostingGate access={access}>
				<ScreenFooter>
					<Button icon={SquarePen} {...writeAction} />
				</ScreenFooter>
			</PostingGate>
		</>
	)
}
