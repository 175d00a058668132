import { useQueryClient } from '@tanstack/react-query'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { PostDetail } from '@core/community/post'

import { IconButton } from '@/components/ui'
import { removeCachedPost } from '@/hooks/community/community-cache'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useConfirm } from '@/hooks/useConfirm'
import { useSession } from '@/hooks/useSession'
import { useToast } from '@/hooks/useToast'

import { ContentOptionsSheet } from './ContentOptionsSheet'

export function PostMenu({ post }: { post: PostDetail }): ReactElement {
	const { t } = useTranslation(['community', 'common'])
	const { callApi } = useSession()
	const { showSuccess } = useToast()
	const navigation = useAppNavigation()
	const queryClient = useQueryClient()
	const confirm = useConfirm()
	const [isOpen, setIsOpen] = useState(false)

	async function deletePost(): Promise<void> {
		const isConfirmed = await confirm({
			title: t('post.deleteTitle'),
			message: t('post.deleteMessage'),
			confirmLabel: t('common:delete'),
			isDestructive: true
		})
		if (!isConfirmed) return
		await callApi('deletePost', { postId: post.id })
		removeCachedPost(queryClient, post.id)
		showSuccess(t('post.deleted'))
		if (navigation.isFocused()) navigation.goBack()
	}

	return (
		<>
			<IconButton
				icon={Ellipsis}
				accessibilityLabel={t('common:moreOptions')}
				onPress={() => setIsOpen(true)}
			/>
			<ContentOptionsSheet
				isOpen={isOpen}
				onClose={() => setIsOpen(false)}
				title={t('post.title')}
				content={post}
				target={{ type: 'post', id: post.id, parentId: null }}
				onEdit={() => navigation.navigate('EditPost', { post })}
				onDelete={deletePost}
			/>
		</>
	)
}
