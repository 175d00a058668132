import Trash2 from 'lucide-react-native/icons/trash-2'
import { type ReactElement, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { getBoard } from '@core/community/board'
import { createId } from '@core/id'

import { Screen, ScreenHeader } from '@/components/layout'
import { IconButton } from '@/components/ui'
import { useClubQuery } from '@/hooks/community/useClubQueries'
import { useCommunityNames } from '@/hooks/community/useCommunityNames'
import { usePostQueue } from '@/hooks/community/usePostQueue'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useConfirm } from '@/hooks/useConfirm'
import { useStoredValue } from '@/hooks/useStoredValue'
import { useToast } from '@/hooks/useToast'
import type { ScreenProps } from '@/navigation/route-table'
import { type UnsentPost, getPostDraftKey } from '@/services/community/unsent-posts'

import { PostForm } from './PostForm'

export function NewPostScreen({ route }: ScreenProps<{ boardId: string }>): ReactElement {
	const { t } = useTranslation(['community', 'common'])
	const { showError } = useToast()
	const { boardId } = route.params
	const navigation = useAppNavigation()
	const confirm = useConfirm()
	const queue = usePostQueue()
	const { data: club } = useClubQuery(getBoard(boardId).clubId)
	const boardName = useCommunityNames().getBoardName(boardId, club?.name)
	const { value: draft, saveValue: saveDraft } = useStoredValue<UnsentPost>(
		getPostDraftKey(boardId)
	)
	const [postId] = useState(createId)
	// A Korean keyboard commits its last syllable as the screen closes, which would save the draft again.
	const isDraftClosedRef = useRef(false)

	function changeDraft(post: UnsentPost): void {
		if (isDraftClosedRef.current) return
		const isEmpty = post.title === '' && post.body === '' && post.uploads.length === 0
		saveDraft(isEmpty ? null : { ...post }).catch(showError)
	}

	function closeDraft(): Promise<void> {
		isDraftClosedRef.current = true
		return saveDraft(null)
	}

	async function deleteDraft(): Promise<void> {
		const isConfirmed = await confirm({
			title: t('composer.deleteDraftTitle'),
			confirmLabel: t('common:delete'),
			isDestructive: true
		})
		if (!isConfirmed) return
		await closeDraft()
		navigation.goBack()
	}

	async function submitPost(post: UnsentPost): Promise<void> {
		await queue.enqueuePost({ ...post, id: postId, boardId })
		await closeDraft()
	}

	return (
		<Screen>
			<ScreenHeader
				title={t('composer.newTitle')}
				subtitle={draft ? `${boardName} · ${t('composer.draftSaved')}` : boardName}
				trailing={
					draft && (
						<IconButton
							icon={Trash2}
							accessibilityLabel={t('composer.deleteDraft')}
							onPress={deleteDraft}
						/>
					)
				}
			/>
			{draft !== undefined && (
				<PostForm
					boardId={boardId}
					initialValues={draft}
					onDraftChange={changeDraft}
					onSubmit={submitPost}
				/>
			)}
		</Screen>
	)
}
