import MessageSquareText from 'lucide-react-native/icons/message-square-text'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useFormat } from '@core/hooks/useFormat'
import { type Application, canWithdraw } from '@core/jobs/application'

import { ApplicationSummary } from '@/components/jobs/ApplicationSummary'
import { Card, Divider, Notice, Text, TextButton, Touchable } from '@/components/ui'
import { useWithdrawApplication } from '@/hooks/jobs/useWithdrawApplication'
import { useAppNavigation } from '@/hooks/useAppNavigation'

interface ApplicationCardProps {
	application: Application
	onViewResume(): void
}

export function ApplicationCard({ application, onViewResume }: ApplicationCardProps): ReactElement {
	const { t } = useTranslation('jobs')
	const { formatDate } = useFormat()
	const navigation = useAppNavigation()
	const withdrawApplication = useWithdrawApplication()
	const { createdAt, history, postingId, resumeSnapshot, status } = application
	const latestNote = history.at(-1)?.note

	return (
		<Card className='pb-0.5'>
			<Touchable
				onPress={() => navigation.navigate('OwnApplication', { postingId })}
				className='gap-3 pb-3.5'
			>
				<ApplicationSummary application={application} />
				{!!latestNote && (
					<Notice icon={MessageSquareText} tone='neutral' message={latestNote} />
				)}
			</Touchable>
			<Divider />
			<View className='flex-row flex-wrap items-center justify-end gap-x-4'>
				<Text variant='caption' tone='muted' className='mr-auto py-3.5'>
					{t('applications.appliedAt', {
						date: formatDate(createdAt, { style: 'short' })
					})}
				</Text>
				<View className='flex-row gap-4'>
					{canWithdraw(status) && (
						<TextButton
							tone='danger'
							label={t('applications.withdraw')}
							onPress={() => withdrawApplication(application)}
						/>
					)}
					{resumeSnapshot && (
						<TextButton label={t('applications.viewResume')} onPress={onViewResume} />
					)}
				</View>
			</View>
		</Card>
	)
}
