import BellOff from 'lucide-react-native/icons/bell-off'
import Pin from 'lucide-react-native/icons/pin'
import { type ReactElement, memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useStore } from 'zustand'

import { useFormat } from '@core/hooks/useFormat'
import type { Conversation } from '@core/messaging/conversation'

import { ConversationAvatar } from '@/components/messaging/ConversationAvatar'
import { WhisperTimerBadge } from '@/components/messaging/WhisperTimerBadge'
import { CountBadge, Icon, Skeleton, SkeletonGroup, Text, Touchable, cn } from '@/components/ui'
import { useConversationTitle } from '@/hooks/messaging/useConversationTitle'
import { useMessenger } from '@/hooks/messaging/useMessenger'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { usePreferences } from '@/hooks/usePreferences'
import { getActivityTime } from '@/services/messaging/outbox-entry'

import { useConversationPreview } from './useConversationPreview'

interface ConversationRowProps {
	conversation: Conversation
	/** Not read: a new value renders the row again, so that a time becomes "Yesterday". */
	today: string
	onLongPress(conversation: Conversation): void
}

export const ConversationRow = memo(function ConversationRow({
	conversation,
	onLongPress
}: ConversationRowProps): ReactElement {
	const { id, whisperTtlSec } = conversation
	const { t } = useTranslation('messaging')
	const { formatListTime } = useFormat()
	const { pinnedConversationIds, mutedConversationIds } = usePreferences()
	const navigation = useAppNavigation()
	const title = useConversationTitle(conversation)
	const { text, prefix } = useConversationPreview(conversation)
	const { outbox, unreadCounts } = useMessenger()
	const activityTime = useStore(outbox.store, ({ entries }) =>
		getActivityTime(conversation, entries)
	)
	const unreadCount = useStore(unreadCounts, counts => counts[id]?.count ?? 0)

	return (
		<Touchable
			onPress={() => navigation.navigate('Conversation', { conversationId: id })}
			onLongPress={() => onLongPress(conversation)}
			className={cn(
				'flex-row items-center gap-3 px-4 py-3',
				whisperTtlSec !== null && 'bg-success/5'
			)}
		>
			{whisperTtlSec !== null && (
				<View className='absolute inset-y-0 left-0 w-[3px] bg-success' />
			)}
			<ConversationAvatar conversation={conversation} />
			<View className='flex-1 gap-0.5'>
				<View className='flex-row items-center gap-1.5'>
					{title === '' ? (
						<SkeletonGroup className='py-1'>
							<Skeleton className='h-3.5 w-28' />
						</SkeletonGroup>
					) : (
						<Text variant='headline' numberOfLines={1} className='shrink'>
							{title}
						</Text>
					)}
					{whisperTtlSec !== null && <WhisperTimerBadge whisperTtlSec={whisperTtlSec} />}
					{pinnedConversationIds.includes(id) && (
						<Icon
							icon={Pin}
							size={14}
							tone='muted'
							accessibilityLabel={t('list.pinned')}
						/>
					)}
					{mutedConversationIds.includes(id) && (
						<Icon
							icon={BellOff}
							size={14}
							tone='muted'
							accessibilityLabel={t('list.muted')}
						/>
					)}
					{activityTime > 0 && (
						<Text variant='caption' tone='muted' className='ml-auto pl-1'>
							{formatListTime(activityTime)}
						</Text>
					)}
				</View>
				<View className='flex-row items-center gap-2'>
					<Text variant='secondary' tone='muted' numberOfLines={1} className='flex-1'>
						{prefix && (
							<Text
								variant='secondary'
								tone={prefix.tone}
							>{`${prefix.label}: `}</Text>
						)}
						{text}
					</Text>
					{unreadCount > 0 && <CountBadge count={unreadCount} />}
				</View>
			</View>
		</Touchable>
	)
})
