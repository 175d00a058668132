import RotateCw from 'lucide-react-native/icons/rotate-cw'
import Trash from 'lucide-react-native/icons/trash'
import { useTranslation } from 'react-i18next'

import { ApiError } from '@core/api/api-error'
import { useErrorMessage } from '@core/hooks/useErrorMessage'

import type { SheetAction } from '@/components/ui'
import { useConfirmKeyChanges } from '@/hooks/messaging/useConfirmKeyChanges'
import { useMessenger } from '@/hooks/messaging/useMessenger'
import { useConfirm } from '@/hooks/useConfirm'
import type { OutboxEntry } from '@/services/messaging/outbox-entry'

/** Returns why `entry` was refused and what the user can do about it, or null unless it was refused. */
export function useFailedEntryActions(
	entry: OutboxEntry | null
): { reason: string; actions: SheetAction[] } | null {
	const { t } = useTranslation(['messaging', 'common'])
	const { conversations, outbox } = useMessenger()
	const getErrorMessage = useErrorMessage()
	const confirmKeyChanges = useConfirmKeyChanges()
	const confirm = useConfirm()

	async function resendEntry(failedEntry: OutboxEntry): Promise<void> {
		const { destination } = failedEntry
		const recipientIds =
			destination.type === 'shooter'
				? destination.recipientIds
				: conversations.findConversation(destination.conversationId)?.memberIds
		if (await confirmKeyChanges(recipientIds ?? [])) await outbox.retryEntry(failedEntry)
	}

	async function deleteEntry(failedEntry: OutboxEntry): Promise<void> {
		const isConfirmed = await confirm({
			title: t('message.discardTitle'),
			confirmLabel: t('common:delete'),
			isDestructive: true
		})
		if (isConfirmed) await outbox.discardEntry(failedEntry)
	}

	if (!entry?.failure) return null
	const { code, parameters } = entry.failure
	return {
		reason: getErrorMessage(new ApiError(code, `entryId=${entry.id} was refused`, parameters)),
		actions: [
			{ label: t('message.resend'), icon: RotateCw, onPress: () => resendEntry(entry) },
			{
				label: t('common:delete'),
				icon: Trash,
				tone: 'danger',
				onPress: () => deleteEntry(entry)
			}
		]
	}
}
