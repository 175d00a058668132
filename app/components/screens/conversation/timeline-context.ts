import { createContext } from 'react'

import { useRequiredContext } from '@core/hooks/useRequiredContext'
import type { WhisperTtlSec } from '@core/messaging/conversation'

import type { Timeline } from '@/services/messaging/timeline'
import type { MessageRow } from '@/services/messaging/timeline-row'

/** What every row needs. It never changes while the timeline is open, so it renders no row again. */
export interface TimelineContextValue {
	timeline: Timeline
	isGroup: boolean
	whisperTtlSec: WhisperTtlSec | null
	openMessageOptions(row: MessageRow): void
	openPhoto(messageId: string): void
}

export const TimelineContext = createContext<TimelineContextValue | null>(null)

export function useTimelineContext(): TimelineContextValue {
	return useRequiredContext(TimelineContext, 'ConversationBody')
}
