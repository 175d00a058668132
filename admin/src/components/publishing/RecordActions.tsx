import { Pencil, Trash2 } from 'lucide-react'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { IconButton } from '@admin/components/ui'
import { requestConfirmation } from '@admin/store/confirmation.store'

interface RecordActionsProps {
	/** Names the group for screen readers. */
	recordName: string
	deleteConfirmation: { title: string; message: string }
	onEdit(): void
	onDelete(): Promise<unknown>
	/** Further buttons, placed first. */
	children?: ReactNode
}

export function RecordActions({
	recordName,
	deleteConfirmation,
	onEdit,
	onDelete,
	children
}: RecordActionsProps): ReactElement {
	const { t } = useTranslation()

	async function confirmDeletion(): Promise<void> {
		const options = { ...deleteConfirmation, confirmLabel: t('delete'), isDestructive: true }
		if (await requestConfirmation(options)) await onDelete()
	}

	return (
		<div role='group' aria-label={recordName} className='flex items-center justify-end gap-1'>
			{children}
			<IconButton icon={Pencil} label={t('edit')} onClick={onEdit} />
			<IconButton icon={Trash2} label={t('delete')} onClick={confirmDeletion} />
		</div>
	)
}
