import Check from 'lucide-react-native/icons/check'
import CheckCheck from 'lucide-react-native/icons/check-check'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Clock from 'lucide-react-native/icons/clock'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useFormat } from '@core/hooks/useFormat'

import { Icon, Text } from '@/components/ui'
import type { MessageRow } from '@/services/messaging/timeline-row'

import { useTimelineContext } from '../timeline-context'

const STATUS_ICONS = { sending: Clock, failed: CircleAlert, sent: Check, read: CheckCheck }

export function MessageFooter({
	row: { status, sentAt, isOwn }
}: {
	row: MessageRow
}): ReactElement {
	const { t } = useTranslation('messaging')
	const { formatTime } = useFormat()
	const { whisperTtlSec } = useTimelineContext()
	const isUnsent = status === 'sending' || status === 'failed'

	function getLabel(): string {
		if (isUnsent) return t(`status.${status}`)
		return whisperTtlSec === null ? formatTime(sentAt) : t('whisper.notOpened')
	}

	return (
		<View className='flex-row items-center justify-end gap-1'>
			<Text variant='micro' tone={isOwn ? 'onPrimary' : 'muted'}>
				{getLabel()}
			</Text>
			{status !== 'received' && (
				<Icon
					icon={STATUS_ICONS[status]}
					size={13}
					tone='onPrimary'
					accessibilityLabel={isUnsent ? undefined : t(`status.${status}`)}
				/>
			)}
		</View>
	)
}
