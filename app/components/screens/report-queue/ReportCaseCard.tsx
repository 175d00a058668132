import EyeOff from 'lucide-react-native/icons/eye-off'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useFormat } from '@core/hooks/useFormat'
import type { ReportCaseSummary } from '@core/moderation/report'

import { Badge, Card, Text } from '@/components/ui'

export function ReportCaseCard({
	reportCase,
	onPress
}: {
	reportCase: ReportCaseSummary
	onPress(): void
}): ReactElement {
	const { t } = useTranslation('moderation')
	const { formatRelativeTime } = useFormat()

	return (
		<Card onPress={onPress} className='gap-2'>
			<View className='flex-row items-center gap-2'>
				<Text variant='label' tone='primary' className='flex-1'>
					{t(`targets.${reportCase.target.type}`)} ·{' '}
					{t('queue.reportCount', { count: reportCase.reportCount })}
				</Text>
				<Text variant='caption' tone='muted'>
					{formatRelativeTime(reportCase.openedAt)}
				</Text>
			</View>
			<Text variant='headline' numberOfLines={2}>
				{reportCase.excerpt || t('queue.photo')}
			</Text>
			<View className='flex-row flex-wrap gap-1.5'>
				{reportCase.isHidden && (
					<Badge icon={EyeOff} tone='warning' label={t('queue.hidden')} />
				)}
				{reportCase.reasons.map(reason => (
					<Badge
						key={reason}
						tone={reason === 'privacy' ? 'danger' : 'neutral'}
						label={t(`reasons.${reason}`)}
					/>
				))}
			</View>
		</Card>
	)
}
