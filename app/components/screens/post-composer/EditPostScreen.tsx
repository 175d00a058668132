import { useQueryClient } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { PostDetail } from '@core/community/post'

import { Screen, ScreenHeader } from '@/components/layout'
import { COMMUNITY_KEYS, invalidatePostLists } from '@/hooks/community/community-cache'
import { useCommunityNames } from '@/hooks/community/useCommunityNames'
import { useSession } from '@/hooks/useSession'
import type { ScreenProps } from '@/navigation/route-table'
import { type PostEdit, savePostEdit } from '@/services/community/post.service'

import { PostForm } from './PostForm'

export function EditPostScreen({ route }: ScreenProps<{ post: PostDetail }>): ReactElement {
	const { t } = useTranslation('community')
	const { getBoardName } = useCommunityNames()
	const session = useSession()
	const queryClient = useQueryClient()
	const { id, boardId, clubName, author, title, body, images } = route.params.post

	async function submitEdit(edit: PostEdit): Promise<void> {
		await savePostEdit(session, id, edit)
		void invalidatePostLists(queryClient)
		await queryClient.invalidateQueries({ queryKey: [...COMMUNITY_KEYS.post, id] })
	}

	return (
		<Screen>
			<ScreenHeader
				title={t('composer.editTitle')}
				subtitle={getBoardName(boardId, clubName)}
			/>
			<PostForm
				boardId={boardId}
				initialValues={{
					title,
					body,
					keptImages: images,
					isAnonymous: author.kind === 'anonymous'
				}}
				isPublished
				onSubmit={submitEdit}
			/>
		</Screen>
	)
}
