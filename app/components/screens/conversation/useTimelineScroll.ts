import { type RefObject, useEffect, useRef, useState } from 'react'
import type { FlatList, FlatListProps } from 'react-native'

import type { TimelineRow } from '@/services/messaging/timeline-row'

/** Within this distance of the newest message, the list follows new ones. */
const FOLLOW_DISTANCE = 160
const SCROLL_RETRY_DELAY_MS = 100
const MAX_SCROLL_ATTEMPT_COUNT = 10
/** From the bottom of the list, as a fraction of its height. */
const UNREAD_MARKER_POSITION = 0.85

const SCROLL_ANCHORING = { minIndexForVisible: 0, autoscrollToTopThreshold: FOLLOW_DISTANCE }

interface TimelineScroll {
	listProps: Partial<FlatListProps<TimelineRow>> & {
		ref: RefObject<FlatList<TimelineRow> | null>
	}
	isAwayFromLatest: boolean
	scrollToLatest(): void
}

/** Starts an inverted list at its unread marker, and returns to the end when the user sends. `rows` is newest first. */
export function useTimelineScroll(rows: TimelineRow[]): TimelineScroll {
	const listRef = useRef<FlatList<TimelineRow>>(null)
	const [isAwayFromLatest, setIsAwayFromLatest] = useState(false)
	// A row can be scrolled to only once the list has measured it.
	const [failedScrollCount, setFailedScrollCount] = useState(0)
	const hasScrolledToMarkerRef = useRef(false)

	const markerIndex = rows.findIndex(({ type }) => type === 'unread')
	useEffect(() => {
		if (markerIndex === -1 || hasScrolledToMarkerRef.current) return undefined
		const timer = setTimeout(() => {
			hasScrolledToMarkerRef.current = true
			listRef.current?.scrollToIndex({
				index: markerIndex,
				viewPosition: UNREAD_MARKER_POSITION,
				animated: false
			})
		}, SCROLL_RETRY_DELAY_MS)
		return (): void => clearTimeout(timer)
	}, [markerIndex, failedScrollCount])

	const [newestRow] = rows
	const sendingId =
		newestRow?.type === 'message' && newestRow.status === 'sending' ? newestRow.id : null
	useEffect(() => {
		if (sendingId !== null) listRef.current?.scrollToOffset({ offset: 0, animated: false })
	}, [sendingId])

	return {
		isAwayFromLatest,
		scrollToLatest: () => listRef.current?.scrollToOffset({ offset: 0 }),
		listProps: {
			ref: listRef,
			maintainVisibleContentPosition: SCROLL_ANCHORING,
			scrollEventThrottle: 100,
			onScroll: ({ nativeEvent }) =>
				setIsAwayFromLatest(nativeEvent.contentOffset.y > FOLLOW_DISTANCE),
			onScrollToIndexFailed({ averageItemLength, index }) {
				listRef.current?.scrollToOffset({
					offset: averageItemLength * index,
					animated: false
				})
				hasScrolledToMarkerRef.current = failedScrollCount >= MAX_SCROLL_ATTEMPT_COUNT
				setFailedScrollCount(failedScrollCount + 1)
			}
		}
	}
}
