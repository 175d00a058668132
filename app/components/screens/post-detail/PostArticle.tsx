import Ban from 'lucide-react-native/icons/ban'
import EyeOff from 'lucide-react-native/icons/eye-off'
import Heart from 'lucide-react-native/icons/heart'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { PostDetail } from '@core/community/post'
import { useFormat } from '@core/hooks/useFormat'

import { AuthorAvatar } from '@/components/community/AuthorAvatar'
import { Byline } from '@/components/community/Byline'
import { LinkedText } from '@/components/text/LinkedText'
import { Chip, ChipRow, Notice, Text } from '@/components/ui'
import { useAuthorBlock } from '@/hooks/community/useAuthorBlock'
import { useToggleLike } from '@/hooks/community/useToggleLike'

import { PostImages } from './PostImages'

interface PostArticleProps {
	post: PostDetail
	onCommentPress(): void
	onRefresh(): unknown
}

export function PostArticle({ post, onCommentPress, onRefresh }: PostArticleProps): ReactElement {
	const { t } = useTranslation(['community', 'directory'])
	const { formatNumber } = useFormat()
	const authorBlock = useAuthorBlock(post.id, post.author)
	const toggleLike = useToggleLike(post)

	if (post.isAuthorBlocked && authorBlock) {
		return (
			<Notice
				tone='neutral'
				icon={Ban}
				message={t('block.postNotice')}
				action={{ label: t('directory:block.unblock'), onPress: authorBlock.unblockAuthor }}
			/>
		)
	}

	return (
		<View className='gap-3'>
			{post.isHidden && (
				<Notice
					tone='warning'
					icon={EyeOff}
					title={t('post.hiddenTitle')}
					message={t('post.hiddenMessage')}
				/>
			)}
			<View className='flex-row items-center gap-3'>
				<AuthorAvatar author={post.author} size={40} />
				<Byline content={post} isStacked />
			</View>
			<Text role='heading' variant='title'>
				{post.title}
			</Text>
			<LinkedText text={post.body} isOnPrimary={false} />
			{post.images.length > 0 && <PostImages images={post.images} onRetry={onRefresh} />}
			<ChipRow isWrapping>
				<Chip
					role='checkbox'
					icon={Heart}
					label={formatNumber(post.likeCount)}
					accessibilityLabel={t('post.likeCount', { count: post.likeCount })}
					isSelected={post.isLiked}
					disabled={post.isHidden}
					onPress={toggleLike}
				/>
				<Chip
					icon={MessageCircle}
					label={formatNumber(post.commentCount)}
					accessibilityLabel={t('post.commentCount', { count: post.commentCount })}
					onPress={onCommentPress}
				/>
			</ChipRow>
		</View>
	)
}
