import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { LinkedText } from '@/components/text/LinkedText'
import { Text, cn } from '@/components/ui'
import { useMessageSummary } from '@/hooks/messaging/useMessageSummary'
import type { MessageRow } from '@/services/messaging/timeline-row'

import { useTimelineContext } from '../timeline-context'
import { LongPressArea } from './LongPressArea'
import { MessageFooter } from './MessageFooter'
import { MessagePhoto } from './MessagePhoto'
import { MessageQuote } from './MessageQuote'
import { WhisperCountdownBar } from './WhisperCountdownBar'

export function MessageBubble({ row }: { row: MessageRow }): ReactElement {
	const { body, isOwn, endsAt } = row
	const { t } = useTranslation('messaging')
	const { openMessageOptions, whisperTtlSec } = useTimelineContext()
	const summarizeBody = useMessageSummary()
	const content = body.status === 'decrypted' ? body.content : null
	const isBarePhoto = !!content?.image && content.text === '' && content.replyToId === null
	const fillClass = isOwn ? 'bg-primary' : 'bg-surface-elevated'

	return (
		<LongPressArea onLongPress={() => openMessageOptions(row)}>
			<View
				className={cn(
					'max-w-full overflow-hidden rounded-card',
					isOwn ? 'rounded-br' : 'rounded-bl',
					isBarePhoto ? 'border border-border' : fillClass,
					content?.image && 'w-[250px]'
				)}
			>
				{content?.image && <MessagePhoto row={row} attachment={content.image} />}
				<View
					accessible
					accessibilityActions={[{ name: 'longpress', label: t('message.options') }]}
					onAccessibilityAction={() => openMessageOptions(row)}
					className={
						isBarePhoto
							? cn('absolute bottom-2 right-2 rounded-full px-2 py-1', fillClass)
							: 'gap-1 px-3 py-2'
					}
				>
					{!!content?.replyToId && (
						<MessageQuote messageId={content.replyToId} isOnPrimary={isOwn} />
					)}
					{!!content?.text && <LinkedText text={content.text} isOnPrimary={isOwn} />}
					{!content && (
						<Text variant='secondary' tone={isOwn ? 'onPrimary' : 'muted'}>
							{summarizeBody(body)}
						</Text>
					)}
					{endsAt !== null && whisperTtlSec !== null ? (
						<WhisperCountdownBar
							endsAt={endsAt}
							whisperTtlSec={whisperTtlSec}
							isOnPrimary={isOwn}
						/>
					) : (
						<MessageFooter row={row} />
					)}
				</View>
			</View>
		</LongPressArea>
	)
}
