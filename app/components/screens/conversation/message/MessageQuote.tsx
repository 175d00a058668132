import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Text, cn } from '@/components/ui'
import { useSenderName } from '@/hooks/messaging/useMemberNames'
import { useMessageSummary } from '@/hooks/messaging/useMessageSummary'
import { useQuotedMessage } from '@/hooks/messaging/useQuotedMessage'

import { useTimelineContext } from '../timeline-context'

export function MessageQuote({
	messageId,
	isOnPrimary = false
}: {
	messageId: string
	isOnPrimary?: boolean
}): ReactElement {
	const { t } = useTranslation(['messaging', 'common'])
	const { timeline } = useTimelineContext()
	const { original, isLoading } = useQuotedMessage(timeline, messageId)
	const senderName = useSenderName(original?.senderId ?? null)
	const summarizeBody = useMessageSummary()
	const placeholder = isLoading ? t('common:loading') : t('message.originalUnavailable')

	return (
		<View
			className={cn(
				'shrink border-l-[3px] pl-2',
				isOnPrimary ? 'border-on-primary' : 'border-primary-text'
			)}
		>
			{original && (
				<Text
					variant='label'
					tone={isOnPrimary ? 'onPrimary' : 'primary'}
					numberOfLines={1}
				>
					{senderName}
				</Text>
			)}
			<Text
				variant='label'
				weight='regular'
				tone={isOnPrimary ? 'onPrimary' : 'muted'}
				numberOfLines={1}
			>
				{original ? summarizeBody(original.body) : placeholder}
			</Text>
		</View>
	)
}
