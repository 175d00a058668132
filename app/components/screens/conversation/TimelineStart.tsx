import Lock from 'lucide-react-native/icons/lock'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useStore } from 'zustand'

import { RetryNotice } from '@/components/layout/RetryNotice'
import { Badge, Spinner } from '@/components/ui'
import { useIsOffline } from '@/hooks/useIsOffline'

import { TimelineCaption } from './TimelineCaption'
import { TimelineSkeleton } from './TimelineSkeleton'
import { useTimelineContext } from './timeline-context'

/** What stands above the oldest loaded row: a loading or failed state, or the start of the conversation. */
export function TimelineStart(): ReactElement {
	const { t } = useTranslation('messaging')
	const { timeline, whisperTtlSec } = useTimelineContext()
	const { rows, isSynced, hasOlderPage, hasUnavailableHistory, error } = useStore(timeline.store)
	const isOffline = useIsOffline()
	const hasStoredRows = rows.some(
		row => row.type === 'notice' || (row.type === 'message' && row.message !== null)
	)
	const isEmpty = rows.length === 0 && !hasUnavailableHistory

	function getCaption(): string | null {
		if (hasUnavailableHistory) return t('timeline.earlierUnavailable')
		if (!isSynced && isOffline && !hasStoredRows) return t('timeline.notCached')
		if (!isEmpty) return null
		return whisperTtlSec === null ? t('timeline.empty') : t('whisper.empty')
	}

	if (error)
		return <RetryNotice error={error} onRetry={timeline.retryLoading} className='mx-4 mb-2' />
	if (hasOlderPage) return <Spinner className='py-4' />
	if (isEmpty && !isSynced && !isOffline)
		return (
			<View className='px-4'>
				<TimelineSkeleton />
			</View>
		)

	const caption = getCaption()
	return (
		<View className='items-center'>
			<Badge icon={Lock} label={t('timeline.encrypted')} />
			{caption !== null && <TimelineCaption text={caption} />}
		</View>
	)
}
