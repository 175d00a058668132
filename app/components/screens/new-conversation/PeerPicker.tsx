import { useMutation } from '@tanstack/react-query'
import type { ReactElement, ReactNode } from 'react'

import type { Profile } from '@core/directory/profile'
import type { WhisperTtlSec } from '@core/messaging/conversation'

import { MemberSearchList } from '@/components/directory/MemberSearchList'
import { Screen, ScreenHeader } from '@/components/layout'
import { Spinner } from '@/components/ui'
import { useMessenger } from '@/hooks/messaging/useMessenger'
import { useRecentProfiles } from '@/hooks/messaging/useRecentProfiles'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useToast } from '@/hooks/useToast'
import { openPairConversation } from '@/services/messaging/conversation.service'

interface PeerPickerProps {
	title: string
	/** Null for a direct conversation. */
	whisperTtlSec: WhisperTtlSec | null
	header: ReactNode
}

/** A member search that gives way to the one-to-one conversation with the chosen member. */
export function PeerPicker({ title, whisperTtlSec, header }: PeerPickerProps): ReactElement {
	const messenger = useMessenger()
	const navigation = useAppNavigation()
	const recentProfiles = useRecentProfiles()
	const { showError } = useToast()
	const { mutate, isPending } = useMutation({
		mutationFn: (peerId: string) => openPairConversation(messenger, peerId, whisperTtlSec),
		onError: showError
	})

	function openConversation({ id }: Profile): void {
		if (!isPending)
			mutate(id, {
				onSuccess: conversationId => navigation.replace('Conversation', { conversationId })
			})
	}

	return (
		<Screen>
			<ScreenHeader title={title} trailing={isPending && <Spinner />} />
			<MemberSearchList
				header={header}
				recentProfiles={recentProfiles}
				onPressMember={openConversation}
			/>
		</Screen>
	)
}
