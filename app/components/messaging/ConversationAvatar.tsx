import Users from 'lucide-react-native/icons/users'
import type { ReactElement } from 'react'

import { type Conversation, findPeerId } from '@core/messaging/conversation'

import { Avatar } from '@/components/ui'
import { useSession } from '@/hooks/useSession'

import { ParticipantAvatar } from './ParticipantAvatar'

export function ConversationAvatar({
	conversation,
	size
}: {
	conversation: Conversation
	size?: number
}): ReactElement {
	const peerId = findPeerId(conversation, useSession().userId)
	return peerId === null ? (
		<Avatar icon={Users} seed={conversation.id} size={size} />
	) : (
		<ParticipantAvatar userId={peerId} size={size} />
	)
}
