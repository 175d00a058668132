import Ellipsis from 'lucide-react-native/icons/ellipsis'
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off'
import type { PropsWithChildren, ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { PostComment, VisibleComment } from '@core/community/comment'

import { AuthorAvatar } from '@/components/community/AuthorAvatar'
import { Byline } from '@/components/community/Byline'
import { LinkedText } from '@/components/text/LinkedText'
import { Avatar, IconButton, Spinner, Text, Touchable, cn } from '@/components/ui'
import { useCommunityNames } from '@/hooks/community/useCommunityNames'

import type { PendingComment } from './useCommentDraft'

const AVATAR_SIZE = 32

interface CommentRowProps {
	comment: PostComment | PendingComment
	/** Absent when the member may not comment. */
	onReply?(comment: VisibleComment): void
	onOptionsPress(comment: VisibleComment): void
}

export function CommentRow({ comment, onReply, onOptionsPress }: CommentRowProps): ReactElement {
	const { t } = useTranslation('community')
	const { getAuthorName } = useCommunityNames()
	const isReply = comment.parentId !== null

	if (comment.status === 'sending') {
		return (
			<RowFrame isReply={isReply} leading={<Spinner className='h-8 w-8' />}>
				<Text variant='caption' tone='muted'>
					{t('comment.sending')}
				</Text>
				<Text tone='muted'>{comment.body}</Text>
			</RowFrame>
		)
	}
	if (comment.status !== 'visible') {
		return (
			<RowFrame
				isReply={isReply}
				leading={<Avatar icon={MessageCircleOff} tone='neutral' size={AVATAR_SIZE} />}
			>
				<Text variant='secondary' tone='muted' className='py-1.5'>
					{t(`comment.placeholders.${comment.status}`)}
				</Text>
			</RowFrame>
		)
	}

	const name = getAuthorName(comment.author)
	return (
		<RowFrame
			isReply={isReply}
			leading={<AuthorAvatar author={comment.author} size={AVATAR_SIZE} />}
		>
			<View className='flex-row items-center'>
				<Byline content={comment} />
				<IconButton
					icon={Ellipsis}
					variant='plain'
					tone='muted'
					accessibilityLabel={t('comment.options', { name })}
					onPress={() => onOptionsPress(comment)}
					className='-my-2.5 -mr-2.5'
				/>
			</View>
			<LinkedText text={comment.body} isOnPrimary={false} />
			{onReply && (
				<Touchable
					aria-label={t('comment.replyTo', { name })}
					onPress={() => onReply(comment)}
					className='-my-2.5 min-h-11 min-w-11 justify-center self-start'
				>
					<Text variant='label' tone='muted'>
						{t('comment.reply')}
					</Text>
				</Touchable>
			)}
		</RowFrame>
	)
}

function RowFrame({
	isReply,
	leading,
	children
}: PropsWithChildren<{ isReply: boolean; leading: ReactNode }>): ReactElement {
	return (
		<View className={cn('flex-row items-start gap-2.5 px-4 py-2', isReply && 'pl-[58px]')}>
			{leading}
			<View className='flex-1 gap-0.5'>{children}</View>
		</View>
	)
}
