import { Hospital } from 'lucide-react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { usePagedQuery } from '@core/hooks/usePagedQuery'
import type { StaffSummary } from '@core/jobs/staff'

import { MemberCell } from '@admin/components/review/MemberLink'
import { Badge, DateTime, EmptyState, PagedTable } from '@admin/components/ui'
import { useConsoleServices } from '@admin/hooks/useConsoleServices'

export function StaffTable(): ReactElement {
	const { t } = useTranslation(['consoleRecruiters', 'console'])
	const { callApi } = useConsoleServices()
	const query = usePagedQuery({
		queryKey: ['listStaff'],
		fetchPage: cursor => callApi('listStaff', { cursor })
	})

	function renderStatus({ hasRecruiterRights, hasSignedIn }: StaffSummary): ReactElement {
		if (!hasRecruiterRights) return <Badge label={t('staff.status.inactive')} />
		if (!hasSignedIn) return <Badge tone='warning' label={t('staff.status.invited')} />
		return <Badge tone='success' label={t('staff.status.active')} />
	}

	return (
		<PagedTable
			label={t('staff.title')}
			query={query}
			empty={
				<EmptyState
					icon={Hospital}
					title={t('staff.emptyTitle')}
					message={t('staff.emptyMessage')}
				/>
			}
			columns={[
				{
					header: t('staff.name'),
					renderCell: staff => <MemberCell {...staff} userId={staff.id} />
				},
				{ header: t('staff.hospital'), renderCell: staff => staff.hospitalName },
				{
					header: t('staff.invitedAt'),
					renderCell: staff => <DateTime isDateOnly time={staff.createdAt} />
				},
				{ header: t('console:status'), renderCell: renderStatus }
			]}
		/>
	)
}
