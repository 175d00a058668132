import { setStringAsync } from 'expo-clipboard'
import Copy from 'lucide-react-native/icons/copy'
import Flag from 'lucide-react-native/icons/flag'
import MessageCircleX from 'lucide-react-native/icons/message-circle-x'
import Reply from 'lucide-react-native/icons/reply'
import Trash from 'lucide-react-native/icons/trash'
import { type ComponentProps, type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { type EncryptedMessage, canDeleteForEveryone } from '@core/messaging/message'

import { useFailedEntryActions } from '@/components/messaging/useFailedEntryActions'
import { ReportSheet } from '@/components/moderation/ReportSheet'
import { ActionSheet, type SheetAction } from '@/components/ui'
import { useMessenger } from '@/hooks/messaging/useMessenger'
import { useConfirm } from '@/hooks/useConfirm'
import type { SheetVisibility } from '@/hooks/useSheetSubject'
import { useToast } from '@/hooks/useToast'
import { revealEnvelope } from '@/services/messaging/message.service'
import type { MessageRow } from '@/services/messaging/timeline-row'

import { useTimelineContext } from './timeline-context'

interface MessageOptionsSheetProps extends SheetVisibility {
	row: MessageRow
	onReply(messageId: string): void
}

export function MessageOptionsSheet({
	row,
	onReply,
	...visibility
}: MessageOptionsSheetProps): ReactElement {
	const { t } = useTranslation(['messaging', 'common'])
	const { timeline, whisperTtlSec } = useTimelineContext()
	const { showSuccess } = useToast()
	const messenger = useMessenger()
	const confirm = useConfirm()
	const failure = useFailedEntryActions(row.outboxEntry)
	const [reportSubject, setReportSubject] =
		useState<ComponentProps<typeof ReportSheet>['subject']>(null)

	const content = row.body.status === 'decrypted' ? row.body.content : null
	const isQuotable = content !== null && whisperTtlSec === null

	async function copyText(text: string): Promise<void> {
		await setStringAsync(text)
		showSuccess(t('common:copied'))
	}

	async function deleteMessage(scope: 'deleteForMe' | 'deleteForEveryone'): Promise<void> {
		const isConfirmed = await confirm({
			title: t(`message.${scope}Title`),
			message: t(`message.${scope}Message`),
			confirmLabel: t('common:delete'),
			isDestructive: true
		})
		if (isConfirmed) await timeline[scope](row.id)
	}

	async function startReport(message: EncryptedMessage): Promise<void> {
		const revealedEnvelope = await revealEnvelope(messenger, message)
		setReportSubject({
			target: { type: 'message', id: message.id, parentId: message.conversationId },
			revealedEnvelope
		})
	}

	function getDestructiveActions(message: EncryptedMessage): (SheetAction | false)[] {
		return [
			{
				label: t('message.deleteForMe'),
				icon: Trash,
				tone: 'danger',
				onPress: () => deleteMessage('deleteForMe')
			},
			canDeleteForEveryone(message, messenger.session.userId, Date.now()) && {
				label: t('message.deleteForEveryone'),
				icon: MessageCircleX,
				tone: 'danger',
				onPress: () => deleteMessage('deleteForEveryone')
			},
			!row.isOwn &&
				content !== null && {
					label: t('message.report'),
					icon: Flag,
					tone: 'danger',
					onPress: () => startReport(message)
				}
		]
	}

	return (
		<>
			<ActionSheet
				{...visibility}
				title={t('message.title')}
				subtitle={row.status === 'sending' ? t('message.queued') : failure?.reason}
				actions={[
					isQuotable &&
						row.message && {
							label: t('message.reply'),
							icon: Reply,
							onPress: () => onReply(row.id)
						},
					isQuotable &&
						content.text !== '' && {
							label: t('common:copy'),
							icon: Copy,
							onPress: () => copyText(content.text)
						},
					...(row.message ? getDestructiveActions(row.message) : []),
					...(failure?.actions ?? [])
				]}
			/>
			<ReportSheet subject={reportSubject} onClose={() => setReportSubject(null)} />
		</>
	)
}
