import { BriefcaseMedical } from 'lucide-react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { usePagedQuery } from '@core/hooks/usePagedQuery'
import {
	RECRUITER_REQUEST_TONES,
	type RecruiterRequest,
	type RecruiterRequestStatus
} from '@core/jobs/recruiter-request'
import { isSameHospital } from '@core/text/text'

import { MemberCell } from '@admin/components/review/MemberLink'
import { Badge, DateTime, EmptyState, PagedTable } from '@admin/components/ui'
import { useConsoleServices } from '@admin/hooks/useConsoleServices'

import { RequestDecisionButtons } from './RequestDecisionButtons'

export function RequestTable({ status }: { status: RecruiterRequestStatus }): ReactElement {
	const { t } = useTranslation(['jobs', 'consoleRecruiters', 'console'])
	const { callApi } = useConsoleServices()
	const query = usePagedQuery({
		queryKey: ['listRecruiterRequests', status],
		fetchPage: cursor => callApi('listRecruiterRequests', { status, cursor })
	})
	const isPending = status === 'pending'

	function renderHospital({ hospitalName, affiliation }: RecruiterRequest): ReactElement {
		return (
			<>
				<p className='font-semibold'>{hospitalName}</p>
				{!isSameHospital(hospitalName, affiliation) && (
					<p className='text-caption text-warning'>
						{[t('requestQueue.affiliationDiffers'), affiliation]
							.filter(Boolean)
							.join(': ')}
					</p>
				)}
			</>
		)
	}

	function renderOutcome({ declineReason }: RecruiterRequest): ReactElement {
		return (
			<>
				<Badge
					tone={RECRUITER_REQUEST_TONES[status]}
					label={t(`requestStatus.${status}`)}
				/>
				{declineReason && (
					<p className='mt-1 max-w-56 text-caption text-foreground-muted'>
						{declineReason}
					</p>
				)}
			</>
		)
	}

	return (
		<PagedTable
			label={t('requestQueue.title')}
			query={query}
			empty={
				<EmptyState
					icon={BriefcaseMedical}
					title={t(
						isPending ? 'requestQueue.emptyTitle' : 'requestQueue.emptyHistoryTitle'
					)}
					message={t('requestQueue.emptyMessage')}
				/>
			}
			columns={[
				{
					header: t('consoleRecruiters:doctor'),
					renderCell: request => <MemberCell {...request} />
				},
				{ header: t('requestQueue.recruitsFor'), renderCell: renderHospital },
				{
					header: t('consoleRecruiters:note'),
					className: 'min-w-48 max-w-xs whitespace-pre-line',
					renderCell: request => request.note
				},
				{
					header: t('consoleRecruiters:requestedAt'),
					renderCell: request => <DateTime style='short' time={request.requestedAt} />
				},
				isPending
					? {
							header: t('console:actions'),
							isHeaderHidden: true,
							renderCell: request => <RequestDecisionButtons {...request} />
						}
					: { header: t('console:status'), renderCell: renderOutcome }
			]}
		/>
	)
}
