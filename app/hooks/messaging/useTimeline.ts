import { useEffectEvent, useLayoutEffect, useState } from 'react'

import type { Conversation } from '@core/messaging/conversation'

import { type Timeline, openTimeline } from '@/services/messaging/timeline'

import { useMessenger } from './useMessenger'

/** Null only before the first paint. */
export function useTimeline(conversation: Conversation): Timeline | null {
	const messenger = useMessenger()
	const [timeline, setTimeline] = useState<Timeline | null>(null)
	const startTimeline = useEffectEvent((signal: AbortSignal) =>
		setTimeline(openTimeline(messenger, conversation, signal))
	)
	// A member who leaves and is added again has a new history.
	const joinTime = conversation.joinTimes[messenger.session.userId]

	useLayoutEffect(() => {
		const controller = new AbortController()
		startTimeline(controller.signal)
		return (): void => controller.abort()
	}, [conversation.id, joinTime])

	return timeline
}
