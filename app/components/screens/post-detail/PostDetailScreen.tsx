import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { getBoard } from '@core/community/board'

import { ListSubjectView, getAvailableData } from '@/components/community/ListSubjectView'
import { Screen, ScreenHeader } from '@/components/layout'
import { useCommunityNames } from '@/hooks/community/useCommunityNames'
import { useCommentsQuery, usePostQuery } from '@/hooks/community/usePostQueries'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import type { ScreenProps } from '@/navigation/route-table'

import { PostMenu } from './PostMenu'
import { PostSkeleton } from './PostSkeleton'
import { PostThread } from './PostThread'

export function PostDetailScreen({ route }: ScreenProps<{ postId: string }>): ReactElement {
	const { t } = useTranslation('community')
	const { getBoardName } = useCommunityNames()
	const navigation = useAppNavigation()
	const { postId } = route.params
	const postQuery = usePostQuery(postId)
	// Started here, so that the comments do not wait for the post.
	const commentsQuery = useCommentsQuery(postId)
	const post = getAvailableData(postQuery)

	function openBoard(boardId: string): void {
		const { clubId } = getBoard(boardId)
		if (clubId === null) navigation.navigate('Board', { boardId }, { pop: true })
		else navigation.navigate('ClubDetail', { clubId }, { pop: true })
	}

	function refreshThread(): Promise<unknown> {
		return Promise.all([postQuery.refetch(), commentsQuery.refresh()])
	}

	return (
		// A notification can replace `postId`, and a typed comment must not move to another thread.
		<Screen key={postId}>
			<ScreenHeader
				title={post ? getBoardName(post.boardId, post.clubName) : t('post.title')}
				onTitlePress={post && ((): void => openBoard(post.boardId))}
				trailing={post && <PostMenu post={post} />}
			/>
			<ListSubjectView query={postQuery} skeleton={<PostSkeleton />}>
				{loadedPost => (
					<PostThread
						post={loadedPost}
						commentsQuery={{ ...commentsQuery, refresh: refreshThread }}
					/>
				)}
			</ListSubjectView>
		</Screen>
	)
}
