import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'

import type { Conversation } from '@core/messaging/conversation'
import type { EncryptedMessage } from '@core/messaging/message'

import type { ContentTone } from '@/components/ui'
import { useSenderName } from '@/hooks/messaging/useMemberNames'
import {
	summarizeText,
	useMessageSummary,
	useNoticeText
} from '@/hooks/messaging/useMessageSummary'
import { useMessenger } from '@/hooks/messaging/useMessenger'
import { findNewestEntry } from '@/services/messaging/outbox-entry'

interface ConversationPreview {
	text: string
	prefix?: { label: string; tone: ContentTone }
}

export function useConversationPreview({
	id,
	type,
	lastMessage
}: Conversation): ConversationPreview {
	const { t } = useTranslation('messaging')
	const { drafts, outbox, previews, session } = useMessenger()
	const summarizeBody = useMessageSummary()
	const draft = useStore(drafts, state => summarizeText(state[id] ?? ''))
	const unsentEntry = useStore(outbox.store, ({ entries }) => findNewestEntry(entries, id))
	const body = useStore(previews, state => state[id])

	const isOwn = lastMessage?.senderId === session.userId
	const showsSender = body?.status === 'decrypted' && (isOwn || type === 'group')
	const senderName = useSenderName(showsSender && lastMessage ? lastMessage.senderId : null)
	const noticeText = useNoticeText(lastMessage?.kind === 'notice' ? lastMessage.notice : null)

	function concealWhisper(text: string): string {
		return type === 'whisper' ? t('whisper.title') : text
	}

	function describeWhisper({ expiresAt }: EncryptedMessage): string {
		if (expiresAt !== null) return t('preview.openedWhisper')
		return isOwn ? t('preview.sentWhisper') : t('preview.newWhisper')
	}

	if (draft)
		return {
			text: concealWhisper(draft),
			prefix: { label: t('preview.draft'), tone: 'danger' }
		}
	if (unsentEntry) {
		return {
			text: concealWhisper(
				summarizeBody({ status: 'decrypted', content: unsentEntry.content })
			),
			prefix: unsentEntry.failure
				? { label: t('status.failed'), tone: 'danger' }
				: { label: t('status.sending'), tone: 'muted' }
		}
	}
	if (!lastMessage)
		return { text: type === 'whisper' ? t('preview.noWhispers') : t('preview.noMessages') }
	if (lastMessage.kind === 'notice') return { text: noticeText }
	if (lastMessage.deletedFor.includes(session.userId)) return { text: t('preview.deleted') }
	if (type === 'whisper') return { text: describeWhisper(lastMessage) }

	const text = body ? summarizeBody(body) : ''
	return senderName
		? { text, prefix: { label: senderName, tone: isOwn ? 'muted' : 'primary' } }
		: { text }
}
