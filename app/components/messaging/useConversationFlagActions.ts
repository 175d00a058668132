import Bell from 'lucide-react-native/icons/bell'
import BellOff from 'lucide-react-native/icons/bell-off'
import Pin from 'lucide-react-native/icons/pin'
import PinOff from 'lucide-react-native/icons/pin-off'
import { useTranslation } from 'react-i18next'

import type { SheetAction } from '@/components/ui'
import { useMessenger } from '@/hooks/messaging/useMessenger'
import { usePreferences } from '@/hooks/usePreferences'
import { setConversationFlag } from '@/services/messaging/conversation.service'

/** The pin and mute actions of one conversation. */
export function useConversationFlagActions(conversationId: string): SheetAction[] {
	const { t } = useTranslation('messaging')
	const messenger = useMessenger()
	const preferences = usePreferences()
	const isPinned = preferences.pinnedConversationIds.includes(conversationId)
	const isMuted = preferences.mutedConversationIds.includes(conversationId)

	return [
		{
			label: isPinned ? t('options.unpin') : t('options.pin'),
			icon: isPinned ? PinOff : Pin,
			onPress: () =>
				setConversationFlag(messenger, conversationId, 'pinnedConversationIds', !isPinned)
		},
		{
			label: isMuted ? t('options.unmute') : t('options.mute'),
			icon: isMuted ? Bell : BellOff,
			onPress: () =>
				setConversationFlag(messenger, conversationId, 'mutedConversationIds', !isMuted)
		}
	]
}
