import type { FlashListRef } from '@shopify/flash-list'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import { type ReactElement, useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import type { TextInput } from 'react-native'

import { type PostComment, type VisibleComment, arrangeComments } from '@core/community/comment'
import type { PostDetail } from '@core/community/post'
import type { PagedQuery } from '@core/hooks/usePagedQuery'

import { PagedList } from '@/components/layout'
import { Divider, EmptyState, RowsSkeleton, SectionHeader } from '@/components/ui'
import { usePostingAccess } from '@/hooks/community/usePostingAccess'
import { useSheetSubject } from '@/hooks/useSheetSubject'

import { CommentComposer } from './CommentComposer'
import { CommentMenu } from './CommentMenu'
import { CommentRow } from './CommentRow'
import { PostArticle } from './PostArticle'
import { type PendingComment, useCommentDraft } from './useCommentDraft'

interface PostThreadProps {
	post: PostDetail
	commentsQuery: PagedQuery<PostComment>
}

export function PostThread({ post, commentsQuery }: PostThreadProps): ReactElement {
	const { t } = useTranslation('community')
	const access = usePostingAccess(post.boardId)
	const draft = useCommentDraft(post)
	const menu = useSheetSubject<VisibleComment>()
	const listRef = useRef<FlashListRef<PostComment | PendingComment>>(null)
	const inputRef = useRef<TextInput>(null)
	const canComment = access.canPost && !post.isHidden

	const { pendingComment } = draft
	const storedComments = commentsQuery.items.filter(comment => comment.id !== pendingComment?.id)
	const comments = arrangeComments(
		pendingComment ? [...storedComments, pendingComment] : storedComments
	)
	const pendingIndex = comments.findIndex(comment => comment.status === 'sending')
	useEffect(() => {
		if (pendingIndex !== -1)
			void listRef.current?.scrollToIndex({ index: pendingIndex, viewPosition: 0.5 })
	}, [pendingIndex])

	function startComment(repliedComment: VisibleComment | null): void {
		draft.setRepliedComment(repliedComment)
		inputRef.current?.focus()
	}

	function handleCommentCountPress(): void {
		if (canComment) startComment(null)
		else void listRef.current?.scrollToIndex({ index: 0 })
	}

	return (
		<>
			<PagedList
				ref={listRef}
				query={{ ...commentsQuery, items: comments }}
				variant='plain'
				keyExtractor={comment => comment.id}
				getItemType={comment => comment.status}
				renderItem={comment => (
					<CommentRow
						comment={comment}
						onReply={canComment ? startComment : undefined}
						onOptionsPress={menu.openSheet}
					/>
				)}
				header={
					<>
						<PostArticle
							post={post}
							onCommentPress={handleCommentCountPress}
							onRefresh={commentsQuery.refresh}
						/>
						<Divider />
						<SectionHeader
							label={t('post.commentCount', { count: post.commentCount })}
							className='-mb-2'
						/>
					</>
				}
				skeleton={<RowsSkeleton count={3} />}
				empty={
					<EmptyState
						icon={MessageCircle}
						tone='neutral'
						title={t('comment.emptyTitle')}
						message={t('comment.emptyMessage')}
						className='mt-2'
					/>
				}
			/>
			<CommentComposer post={post} access={access} draft={draft} inputRef={inputRef} />
			{menu.subject && (
				<CommentMenu {...menu.sheetProps} postId={post.id} comment={menu.subject} />
			)}
		</>
	)
}
