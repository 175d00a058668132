import { useEffect, useState } from 'react'
import { useStore } from 'zustand'

import type { ApiError } from '@core/api/api-error'
import type { Conversation } from '@core/messaging/conversation'

import { useMessenger } from './useMessenger'

interface ConversationState {
	/** Null while it loads, and once the user is no longer a member. */
	conversation: Conversation | null
	error: ApiError | null
	retryLoading(): void
}

export function useConversation(conversationId: string): ConversationState {
	const { conversations } = useMessenger()
	const conversation = useStore(conversations.store, () =>
		conversations.findConversation(conversationId)
	)
	const [error, setError] = useState<ApiError | null>(null)
	const [attemptNumber, setAttemptNumber] = useState(1)

	useEffect(() => {
		const controller = new AbortController()
		conversations.followConversation(conversationId, controller.signal, setError)
		return (): void => {
			controller.abort()
			setError(null)
		}
	}, [conversations, conversationId, attemptNumber])

	return { conversation, error, retryLoading: () => setAttemptNumber(attemptNumber + 1) }
}
