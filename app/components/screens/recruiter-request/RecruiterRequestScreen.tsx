import Hourglass from 'lucide-react-native/icons/hourglass'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import Stethoscope from 'lucide-react-native/icons/stethoscope'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { useFormat } from '@core/hooks/useFormat'

import { FactRow } from '@/components/directory/FactRow'
import { QueryView, Screen, ScreenHeader, ScrollBody } from '@/components/layout'
import { EmptyState, FieldsSkeleton, RowGroup } from '@/components/ui'
import { useOwnRecruiterRequestQuery } from '@/hooks/jobs/useRecruiterQueries'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useCurrentUser } from '@/hooks/useCurrentUser'

import { RecruiterRequestForm } from './RecruiterRequestForm'

/** The pending request, or the form for a new one. */
function LatestRequestBody(): ReactElement {
	const { t } = useTranslation('jobs')
	const { formatDateTime } = useFormat()
	const query = useOwnRecruiterRequestQuery()

	return (
		<QueryView query={query} skeleton={<FieldsSkeleton />}>
			{({ request }) =>
				request?.status === 'pending' ? (
					<ScrollBody onRefresh={query.refetch}>
						<EmptyState
							icon={Hourglass}
							tone='warning'
							title={t('request.pendingTitle')}
							message={t('request.pendingMessage')}
						/>
						<RowGroup>
							<FactRow
								label={t('request.hospitalName')}
								value={request.hospitalName}
							/>
							<FactRow
								label={t('request.requestedAt')}
								value={formatDateTime(request.requestedAt)}
							/>
						</RowGroup>
					</ScrollBody>
				) : (
					<RecruiterRequestForm key={request?.id} previousRequest={request} />
				)
			}
		</QueryView>
	)
}

export function RecruiterRequestScreen(): ReactElement {
	const { t } = useTranslation('jobs')
	const { isRecruiter, recruiterHospitalName, role } = useCurrentUser()
	const navigation = useAppNavigation()

	function renderBody(): ReactElement {
		if (role !== 'doctor') {
			return (
				<ScrollBody>
					<EmptyState
						icon={Stethoscope}
						title={t('request.doctorsOnlyTitle')}
						message={t('request.doctorsOnlyMessage')}
					/>
				</ScrollBody>
			)
		}
		if (!isRecruiter) return <LatestRequestBody />
		return (
			<ScrollBody>
				<EmptyState
					icon={ShieldCheck}
					tone='success'
					title={t('request.grantedTitle')}
					message={t('request.grantedMessage', { hospitalName: recruiterHospitalName })}
					action={{
						label: t('request.openDashboard'),
						onPress: () => navigation.replace('RecruiterDashboard')
					}}
				/>
			</ScrollBody>
		)
	}

	return (
		<Screen>
			<ScreenHeader title={t('request.title')} />
			{renderBody()}
		</Screen>
	)
}
