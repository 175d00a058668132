import { useIsFocused } from '@react-navigation/native'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { type ReactElement, memo, useEffect, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, View } from 'react-native'
import { useStore } from 'zustand'

import { IconButton } from '@/components/ui'
import { useIsAppActive } from '@/hooks/useIsAppActive'
import type { TimelineRow } from '@/services/messaging/timeline-row'

import { TimelineItem } from './TimelineItem'
import { TimelineStart } from './TimelineStart'
import { useTimelineContext } from './timeline-context'
import { useTimelineScroll } from './useTimelineScroll'

const CONTENT_STYLE = { paddingVertical: 12 }

function renderRow({ item }: { item: TimelineRow }): ReactElement {
	return <TimelineItem row={item} />
}

/** The list is inverted, so the newest message stays above the composer when the keyboard resizes it. */
export const TimelineList = memo(function TimelineList(): ReactElement {
	const { t } = useTranslation('messaging')
	const { timeline } = useTimelineContext()
	const { rows, hasOlderPage } = useStore(timeline.store)
	const newestFirstRows = useMemo(() => [...rows].reverse(), [rows])
	const { listProps, isAwayFromLatest, scrollToLatest } = useTimelineScroll(newestFirstRows)

	const isFocused = useIsFocused()
	const isAppActive = useIsAppActive()
	useEffect(() => {
		if (isFocused && isAppActive) timeline.markRead()
	}, [isFocused, isAppActive, timeline, rows])

	return (
		<View className='flex-1'>
			<FlatList
				{...listProps}
				inverted
				data={newestFirstRows}
				renderItem={renderRow}
				initialNumToRender={16}
				ListFooterComponent={TimelineStart}
				onEndReached={hasOlderPage ? timeline.loadOlderPage : null}
				onEndReachedThreshold={0.5}
				keyboardDismissMode='interactive'
				keyboardShouldPersistTaps='handled'
				contentContainerStyle={CONTENT_STYLE}
			/>
			{isAwayFromLatest && (
				<View className='absolute bottom-3 right-3 rounded-full border border-border bg-surface'>
					<IconButton
						icon={ChevronDown}
						variant='plain'
						accessibilityLabel={t('timeline.jumpToLatest')}
						onPress={scrollToLatest}
					/>
				</View>
			)}
		</View>
	)
})
