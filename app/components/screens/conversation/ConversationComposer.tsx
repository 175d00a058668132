import Ban from 'lucide-react-native/icons/ban'
import UserX from 'lucide-react-native/icons/user-x'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { type Conversation, findPeerId, hasDeletedPeer } from '@core/messaging/conversation'

import { ComposerAttachment } from '@/components/messaging/ComposerAttachment'
import { MessageComposer } from '@/components/messaging/MessageComposer'
import { ComposerLock } from '@/components/ui'
import { useProfileQuery } from '@/hooks/directory/useProfileQuery'
import { useUserBlock } from '@/hooks/directory/useUserBlock'
import { useMessenger } from '@/hooks/messaging/useMessenger'
import { type MessageDraft, sendMessage } from '@/services/messaging/send.service'

import { MessageQuote } from './message/MessageQuote'

interface ConversationComposerProps {
	conversation: Conversation
	replyToId: string | null
	onClearReply(): void
}

export function ConversationComposer({
	conversation,
	replyToId,
	onClearReply
}: ConversationComposerProps): ReactElement {
	const { t } = useTranslation('messaging')
	const messenger = useMessenger()
	const peerId = findPeerId(conversation, messenger.session.userId)

	async function sendDraft(draft: MessageDraft): Promise<void> {
		await sendMessage(messenger, conversation.id, { ...draft, replyToId })
		onClearReply()
	}

	const composer = (
		<MessageComposer
			draftKey={conversation.id}
			placeholder={
				conversation.type === 'whisper' ? t('whisper.title') : t('composer.placeholder')
			}
			recipientIds={conversation.memberIds}
			onSend={sendDraft}
			replyPreview={
				replyToId === null ? null : (
					<ComposerAttachment
						removeLabel={t('composer.cancelReply')}
						onRemove={onClearReply}
					>
						<MessageQuote messageId={replyToId} />
					</ComposerAttachment>
				)
			}
		/>
	)
	return peerId === null ? (
		composer
	) : (
		<PeerAvailabilityGate peerId={peerId} isDeleted={hasDeletedPeer(conversation)}>
			{composer}
		</PeerAvailabilityGate>
	)
}

function PeerAvailabilityGate({
	peerId,
	isDeleted,
	children
}: {
	peerId: string
	isDeleted: boolean
	children: ReactElement
}): ReactElement {
	const { t } = useTranslation(['messaging', 'directory'])
	const { data: profile } = useProfileQuery(peerId)
	const { isBlocked, unblockUser } = useUserBlock(peerId)

	if (isDeleted || profile === null)
		return (
			<ComposerLock
				icon={UserX}
				title={t('composer.goneTitle')}
				message={t('composer.goneMessage')}
			/>
		)
	if (!isBlocked) return children
	return (
		<ComposerLock
			icon={Ban}
			title={t('composer.blockedTitle')}
			message={t('composer.blockedMessage')}
			action={{ label: t('directory:block.unblock'), onPress: unblockUser }}
		/>
	)
}
