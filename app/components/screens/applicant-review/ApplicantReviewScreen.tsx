import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { type ApplicationKey, isFinalStatus } from '@core/jobs/application'

import { ApplicationStatusBadge } from '@/components/jobs/ApplicationStatusBadge'
import { StatusHistory } from '@/components/jobs/StatusHistory'
import { SubmittedResume } from '@/components/jobs/SubmittedResume'
import { QueryView, Screen, ScreenFooter, ScreenHeader, ScrollBody } from '@/components/layout'
import { Button } from '@/components/ui'
import { useApplicationQuery } from '@/hooks/jobs/useApplicationQueries'
import type { ScreenProps } from '@/navigation/route-table'

import { StatusChangeSheet } from './StatusChangeSheet'

export function ApplicantReviewScreen({ route }: ScreenProps<ApplicationKey>): ReactElement {
	const { t } = useTranslation('jobs')
	const query = useApplicationQuery(route.params)
	const [isChangingStatus, setIsChangingStatus] = useState(false)

	return (
		<Screen>
			<ScreenHeader
				title={query.data?.applicantName ?? t('review.title')}
				subtitle={query.data?.postingTitle}
				trailing={query.data && <ApplicationStatusBadge status={query.data.status} />}
			/>
			<QueryView query={query}>
				{application => (
					<>
						<ScrollBody onRefresh={query.refetch}>
							<SubmittedResume application={application} />
							<StatusHistory history={application.history} />
						</ScrollBody>
						{!isFinalStatus(application.status) && (
							<ScreenFooter>
								<Button
									label={t('review.changeStatus')}
									onPress={() => setIsChangingStatus(true)}
								/>
							</ScreenFooter>
						)}
						<StatusChangeSheet
							isOpen={isChangingStatus}
							onClose={() => setIsChangingStatus(false)}
							application={application}
						/>
					</>
				)}
			</QueryView>
		</Screen>
	)
}
