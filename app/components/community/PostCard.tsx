import EyeOff from 'lucide-react-native/icons/eye-off'
import Heart from 'lucide-react-native/icons/heart'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { PostSummary } from '@core/community/post'

import { RemoteImage } from '@/components/media/RemoteImage'
import { Badge, Card, Text } from '@/components/ui'
import { useCommunityNames } from '@/hooks/community/useCommunityNames'
import { useAppNavigation } from '@/hooks/useAppNavigation'

import { AuthorAvatar } from './AuthorAvatar'
import { Byline } from './Byline'
import { IconCount } from './IconCount'
import { toPostImageSource } from './post-image-source'

interface PostCardProps {
	post: PostSummary
	/** For a list that spans boards. */
	isBoardNameVisible?: boolean
}

export function PostCard({ post, isBoardNameVisible = false }: PostCardProps): ReactElement {
	const { t } = useTranslation('community')
	const { getBoardName } = useCommunityNames()
	const navigation = useAppNavigation()
	const { likeCount, commentCount, thumbnail } = post

	return (
		<Card
			onPress={() => navigation.navigate('PostDetail', { postId: post.id })}
			className='gap-2.5 py-3.5'
		>
			<View className='flex-row items-center gap-2'>
				<AuthorAvatar author={post.author} size={28} />
				<Byline content={post} />
				{post.isHidden && <Badge tone='warning' icon={EyeOff} label={t('post.hidden')} />}
			</View>
			<View className='flex-row items-start gap-3'>
				<View className='flex-1 gap-1'>
					<Text variant='headline' numberOfLines={2}>
						{post.title}
					</Text>
					<Text variant='secondary' tone='muted' numberOfLines={thumbnail ? 2 : 3}>
						{post.excerpt}
					</Text>
				</View>
				{thumbnail && (
					<View>
						<RemoteImage
							source={toPostImageSource(thumbnail)}
							accessibilityLabel=''
							className='h-[72px] w-[72px] rounded-control border border-border'
						/>
						{post.imageCount > 1 && (
							<View className='absolute bottom-1 right-1 rounded-md bg-surface px-1.5 py-0.5'>
								<Text
									variant='micro'
									weight='semibold'
								>{`+${post.imageCount - 1}`}</Text>
							</View>
						)}
					</View>
				)}
			</View>
			<View className='flex-row items-center gap-4'>
				<IconCount
					icon={Heart}
					count={likeCount}
					accessibilityLabel={t('post.likeCount', { count: likeCount })}
				/>
				<IconCount
					icon={MessageCircle}
					count={commentCount}
					accessibilityLabel={t('post.commentCount', { count: commentCount })}
				/>
				{isBoardNameVisible && (
					<View className='flex-1 items-end'>
						<Badge label={getBoardName(post.boardId, post.clubName)} />
					</View>
				)}
			</View>
		</Card>
	)
}
