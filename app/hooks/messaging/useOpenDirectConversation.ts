import { openPairConversation } from '@/services/messaging/conversation.service'

import { useAppNavigation } from '../useAppNavigation'
import { useMessenger } from './useMessenger'

export function useOpenDirectConversation(): (userId: string) => Promise<void> {
	const messenger = useMessenger()
	const navigation = useAppNavigation()

	return async userId => {
		const conversationId = await openPairConversation(messenger, userId)
		navigation.navigate('Conversation', { conversationId }, { pop: true })
	}
}
