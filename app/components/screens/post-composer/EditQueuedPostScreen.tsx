import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Screen, ScreenHeader } from '@/components/layout'
import { usePostQueue } from '@/hooks/community/usePostQueue'
import type { ScreenProps } from '@/navigation/route-table'
import type { QueuedPost } from '@/services/community/post-queue'

import { PostForm } from './PostForm'

/** Corrects a post that the server refused, and queues it again. */
export function EditQueuedPostScreen({ route }: ScreenProps<{ post: QueuedPost }>): ReactElement {
	const { t } = useTranslation('community')
	const { post } = route.params
	const queue = usePostQueue()

	return (
		<Screen>
			<ScreenHeader title={t('composer.editTitle')} subtitle={t('queue.statuses.failed')} />
			<PostForm
				boardId={post.boardId}
				initialValues={post}
				onSubmit={values => queue.enqueuePost({ ...post, ...values })}
			/>
		</Screen>
	)
}
