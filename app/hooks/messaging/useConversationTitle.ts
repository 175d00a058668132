import { useTranslation } from 'react-i18next'

import { type Conversation, findPeerId, hasDeletedPeer } from '@core/messaging/conversation'

import { useSession } from '../useSession'
import { useMemberName } from './useMemberNames'

export function useConversationTitle(conversation: Conversation): string {
	const { t } = useTranslation('directory')
	const peerName = useMemberName(findPeerId(conversation, useSession().userId))
	if (hasDeletedPeer(conversation)) return t('deletedMember')
	return conversation.title ?? peerName
}

export function useMemberCountLabel({ memberIds }: Conversation): string {
	const { t } = useTranslation('messaging')
	return memberIds.length === 1
		? t('group.onlyMember')
		: t('group.memberCount', { total: memberIds.length })
}
