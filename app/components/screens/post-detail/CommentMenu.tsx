import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { VisibleComment } from '@core/community/comment'

import type { SheetProps } from '@/components/ui'
import { useCommentChanges } from '@/hooks/community/useCommentChanges'
import { useConfirm } from '@/hooks/useConfirm'

import { ContentOptionsSheet } from './ContentOptionsSheet'
import { EditCommentSheet } from './EditCommentSheet'

interface CommentMenuProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
	postId: string
	comment: VisibleComment
}

export function CommentMenu({ postId, comment, ...sheetProps }: CommentMenuProps): ReactElement {
	const { t } = useTranslation(['community', 'common'])
	const { editComment, deleteComment } = useCommentChanges(postId)
	const confirm = useConfirm()
	const [isEditing, setIsEditing] = useState(false)

	async function confirmDeletion(): Promise<void> {
		const isConfirmed = await confirm({
			title: t('comment.deleteTitle'),
			confirmLabel: t('common:delete'),
			isDestructive: true
		})
		if (isConfirmed) await deleteComment(comment)
	}

	return (
		<>
			<ContentOptionsSheet
				{...sheetProps}
				title={t('comment.title')}
				content={comment}
				target={{ type: 'comment', id: comment.id, parentId: postId }}
				onEdit={() => setIsEditing(true)}
				onDelete={confirmDeletion}
			/>
			<EditCommentSheet
				isOpen={isEditing}
				onClose={() => setIsEditing(false)}
				initialBody={comment.body}
				onSave={body => editComment(comment, body)}
			/>
		</>
	)
}
