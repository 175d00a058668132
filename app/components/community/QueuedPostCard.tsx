import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Clock from 'lucide-react-native/icons/clock'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { ApiError } from '@core/api/api-error'
import { useErrorMessage } from '@core/hooks/useErrorMessage'

import { Badge, Button, Card, Spinner, Text } from '@/components/ui'
import { usePostQueue } from '@/hooks/community/usePostQueue'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useConfirm } from '@/hooks/useConfirm'
import type { QueuedPost } from '@/services/community/post-queue'

const STATUS_BADGES = {
	sending: { tone: 'primary' },
	waiting: { tone: 'warning', icon: Clock },
	failed: { tone: 'danger', icon: CircleAlert }
} as const

export function QueuedPostCard({ post }: { post: QueuedPost }): ReactElement {
	const { t } = useTranslation(['community', 'common'])
	const getErrorMessage = useErrorMessage()
	const navigation = useAppNavigation()
	const confirm = useConfirm()
	const queue = usePostQueue()
	const { status, failure } = post
	const error =
		failure && new ApiError(failure.code, `postId=${post.id} was refused`, failure.parameters)

	async function discardPost(): Promise<void> {
		const isConfirmed = await confirm({
			title: t('post.deleteTitle'),
			confirmLabel: t('common:delete'),
			isDestructive: true
		})
		if (isConfirmed) await queue.discardPost(post)
	}

	return (
		<Card className='gap-2 border-dashed py-3.5'>
			<View className='flex-row items-center justify-between'>
				<Badge {...STATUS_BADGES[status]} label={t(`queue.statuses.${status}`)} />
				{status === 'sending' && <Spinner />}
			</View>
			<Text variant='headline' numberOfLines={2}>
				{post.title}
			</Text>
			{status !== 'sending' && (
				<>
					<Text variant='secondary' tone='muted'>
						{error ? getErrorMessage(error) : t('queue.waitingMessage')}
					</Text>
					<View className='-mb-1 flex-row flex-wrap gap-x-2'>
						{failure && (
							<>
								<Button
									size='sm'
									label={t('common:retry')}
									onPress={() => queue.enqueuePost(post)}
								/>
								<Button
									size='sm'
									variant='secondary'
									label={t('common:edit')}
									onPress={() => navigation.navigate('EditQueuedPost', { post })}
								/>
							</>
						)}
						<Button
							size='sm'
							variant='danger'
							label={t('common:delete')}
							onPress={discardPost}
						/>
					</View>
				</>
			)}
		</Card>
	)
}
