import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { canWithdraw } from '@core/jobs/application'

import { ApplicationSummary } from '@/components/jobs/ApplicationSummary'
import { StatusHistory } from '@/components/jobs/StatusHistory'
import { SubmittedResume } from '@/components/jobs/SubmittedResume'
import { QueryView, Screen, ScreenFooter, ScreenHeader, ScrollBody } from '@/components/layout'
import { Button, Card, SectionHeader } from '@/components/ui'
import { useApplicationQuery } from '@/hooks/jobs/useApplicationQueries'
import { useWithdrawApplication } from '@/hooks/jobs/useWithdrawApplication'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useSession } from '@/hooks/useSession'
import type { ScreenProps } from '@/navigation/route-table'

export function OwnApplicationScreen({ route }: ScreenProps<{ postingId: string }>): ReactElement {
	const { postingId } = route.params
	const { t } = useTranslation('jobs')
	const navigation = useAppNavigation()
	const withdrawApplication = useWithdrawApplication()
	const query = useApplicationQuery({ postingId, applicantId: useSession().userId })

	return (
		<Screen>
			<ScreenHeader title={t('applications.detailTitle')} />
			<QueryView query={query}>
				{application => (
					<>
						<ScrollBody onRefresh={query.refetch}>
							<Card>
								<ApplicationSummary application={application} />
							</Card>
							<StatusHistory history={application.history} />
							<SectionHeader
								label={t('applications.snapshotTitle')}
								className='mt-1'
							/>
							<SubmittedResume application={application} />
						</ScrollBody>
						<ScreenFooter className='flex-row'>
							{canWithdraw(application.status) && (
								<Button
									variant='danger'
									label={t('applications.withdraw')}
									onPress={() => withdrawApplication(application)}
									className='flex-1'
								/>
							)}
							<Button
								variant='secondary'
								label={t('applications.viewPosting')}
								onPress={() => navigation.navigate('JobDetail', { postingId })}
								className='flex-1'
							/>
						</ScreenFooter>
					</>
				)}
			</QueryView>
		</Screen>
	)
}
