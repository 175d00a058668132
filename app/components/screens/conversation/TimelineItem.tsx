import ShieldAlert from 'lucide-react-native/icons/shield-alert'
import { type ReactElement, memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useFormat } from '@core/hooks/useFormat'
import type { GroupNotice } from '@core/messaging/message'

import { Icon, Text, Touchable } from '@/components/ui'
import { useMemberName } from '@/hooks/messaging/useMemberNames'
import { useNoticeText } from '@/hooks/messaging/useMessageSummary'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useToday } from '@/hooks/useToday'
import type { TimelineRow } from '@/services/messaging/timeline-row'

import { TimelineCaption } from './TimelineCaption'
import { MessageItem } from './message/MessageItem'

export const TimelineItem = memo(function TimelineItem({
	row
}: {
	row: TimelineRow
}): ReactElement {
	switch (row.type) {
		case 'message':
			return <MessageItem row={row} />
		case 'notice':
			return <NoticeItem notice={row.notice} />
		case 'keyChange':
			return <KeyChangeItem userId={row.userId} />
		case 'day':
			return <DaySeparator time={row.sentAt} />
		case 'unread':
			return <UnreadMarker count={row.count} />
	}
})

function NoticeItem({ notice }: { notice: GroupNotice }): ReactElement {
	return <TimelineCaption text={useNoticeText(notice)} />
}

function DaySeparator({ time }: { time: number }): ReactElement {
	const { formatDayLabel } = useFormat()
	// Renders again at midnight, when "Today" becomes "Yesterday".
	useToday()
	return <TimelineCaption text={formatDayLabel(time)} />
}

function KeyChangeItem({ userId }: { userId: string }): ReactElement {
	const { t } = useTranslation('messaging')
	const navigation = useAppNavigation()
	const name = useMemberName(userId)

	return (
		<Touchable
			onPress={() => navigation.navigate('SafetyNumber', { userId })}
			className='mt-1 min-h-11 flex-row items-center justify-center gap-1.5 px-6'
		>
			<Icon icon={ShieldAlert} size={14} tone='warning' />
			<Text variant='caption' weight='semibold' tone='warning' className='shrink'>
				{t('timeline.keyChanged', { name })}
			</Text>
		</Touchable>
	)
}

function UnreadMarker({ count }: { count: number }): ReactElement {
	const { t } = useTranslation()
	return (
		<View className='flex-row items-center gap-3 px-4 pb-1.5 pt-4'>
			<View className='h-px flex-1 bg-border' />
			<Text variant='caption' weight='semibold' tone='primary'>
				{t('unreadCount', { total: count })}
			</Text>
			<View className='h-px flex-1 bg-border' />
		</View>
	)
}
