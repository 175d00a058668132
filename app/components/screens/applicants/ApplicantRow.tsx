import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { useFormat } from '@core/hooks/useFormat'
import type { Application } from '@core/jobs/application'

import { ApplicationStatusBadge } from '@/components/jobs/ApplicationStatusBadge'
import { Avatar, ListRow, RowGroup } from '@/components/ui'
import { useMemberSubtitle } from '@/hooks/directory/useMemberSubtitle'
import { useAppNavigation } from '@/hooks/useAppNavigation'

export function ApplicantRow({ application }: { application: Application }): ReactElement {
	const { applicantId, applicantName, createdAt, postingId, resumeSnapshot, status } = application
	const { t } = useTranslation('jobs')
	const { formatDate } = useFormat()
	const navigation = useAppNavigation()
	const getSubtitle = useMemberSubtitle()
	const dateText = t('applications.appliedAt', {
		date: formatDate(createdAt, { style: 'short' })
	})

	return (
		<RowGroup>
			<ListRow
				leading={<Avatar name={applicantName} seed={applicantId} />}
				title={applicantName}
				subtitle={resumeSnapshot ? `${getSubtitle(resumeSnapshot)}\n${dateText}` : dateText}
				trailing={<ApplicationStatusBadge status={status} />}
				onPress={() => navigation.navigate('ApplicantReview', { postingId, applicantId })}
			/>
		</RowGroup>
	)
}
