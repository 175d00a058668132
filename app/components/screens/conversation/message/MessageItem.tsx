import type { ReactElement } from 'react'
import { View } from 'react-native'

import { ParticipantAvatar } from '@/components/messaging/ParticipantAvatar'
import { useFailedEntryActions } from '@/components/messaging/useFailedEntryActions'
import { Text, TextButton, Touchable, cn } from '@/components/ui'
import { useMemberName } from '@/hooks/messaging/useMemberNames'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import type { MessageRow } from '@/services/messaging/timeline-row'

import { useTimelineContext } from '../timeline-context'
import { MessageBubble } from './MessageBubble'
import { UnopenedWhisper } from './UnopenedWhisper'

const AVATAR_SIZE = 32

export function MessageItem({ row }: { row: MessageRow }): ReactElement {
	const { isGroup } = useTimelineContext()
	const navigation = useAppNavigation()
	const hasAvatarColumn = isGroup && !row.isOwn
	const showsSender = hasAvatarColumn && row.isFirstOfRun
	const senderName = useMemberName(showsSender ? row.senderId : null)

	return (
		<View
			className={cn(
				'flex-row items-start gap-2 px-4',
				row.isFirstOfRun ? 'pt-2.5' : 'pt-1',
				row.isOwn && 'justify-end'
			)}
		>
			{hasAvatarColumn && (
				<View style={{ width: AVATAR_SIZE }}>
					{showsSender && (
						<Touchable
							aria-label={senderName}
							hitSlop={6}
							onPress={() =>
								navigation.navigate('MemberProfile', { userId: row.senderId })
							}
						>
							<ParticipantAvatar userId={row.senderId} size={AVATAR_SIZE} />
						</Touchable>
					)}
				</View>
			)}
			<View
				className={cn('max-w-[80%] shrink gap-1', row.isOwn ? 'items-end' : 'items-start')}
			>
				{showsSender && (
					<Text
						variant='caption'
						weight='semibold'
						tone='primary'
						numberOfLines={1}
						className='max-w-full'
					>
						{senderName}
					</Text>
				)}
				{row.body.status === 'unopened' ? (
					<UnopenedWhisper messageId={row.id} />
				) : (
					<MessageBubble row={row} />
				)}
				{row.status === 'failed' && <SendFailure row={row} />}
			</View>
		</View>
	)
}

function SendFailure({ row }: { row: MessageRow }): ReactElement | null {
	const failure = useFailedEntryActions(row.outboxEntry)
	return (
		failure && (
			<View className='max-w-full items-end'>
				<Text role='alert' variant='caption' tone='danger' className='text-right'>
					{failure.reason}
				</Text>
				<View className='-mb-2 -mt-1 flex-row gap-4'>
					{failure.actions.map(({ label, tone, onPress }) => (
						<TextButton key={label} label={label} tone={tone} onPress={onPress} />
					))}
				</View>
			</View>
		)
	)
}
