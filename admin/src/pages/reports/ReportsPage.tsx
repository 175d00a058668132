import { Flag } from 'lucide-react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { useFormat } from '@core/hooks/useFormat'
import { REPORT_STATUSES, type ReportCaseSummary, type ReportStatus } from '@core/moderation/report'

import { DetailSkeleton } from '@admin/components/review/DetailSkeleton'
import { QueueFilter } from '@admin/components/review/QueueFilter'
import { EmptyState, ListCard, MasterDetail, PagedCards } from '@admin/components/ui'
import { useConsoleServices } from '@admin/hooks/useConsoleServices'
import { useReviewQueue } from '@admin/hooks/useReviewQueue'

import { HiddenBadge, ReasonBadge } from './ReportBadges'
import { ReportCasePane } from './ReportCasePane'

export function ReportsPage(): ReactElement {
	const { t } = useTranslation(['moderation', 'console'])
	const { callApi } = useConsoleServices()
	const { formatRelativeTime } = useFormat()
	const queue = useReviewQueue<ReportCaseSummary, ReportStatus>({
		name: 'listReportCases',
		initialStatus: 'open',
		fetchPage: (status, cursor) => callApi('listReportCases', { status, cursor })
	})
	const caseId = queue.selectedId

	function renderCase({
		id,
		target,
		excerpt,
		reportCount,
		openedAt,
		isHidden,
		reasons
	}: ReportCaseSummary): ReactElement {
		return (
			<ListCard
				title={excerpt || t('queue.photo')}
				subtitle={[
					t(`targets.${target.type}`),
					t('queue.reportCount', { count: reportCount }),
					formatRelativeTime(openedAt)
				].join(' · ')}
				isSelected={id === caseId}
				onClick={() => queue.selectItem(id)}
			>
				{isHidden && <HiddenBadge />}
				{reasons.map(reason => (
					<ReasonBadge key={reason} reason={reason} />
				))}
			</ListCard>
		)
	}

	return (
		<MasterDetail
			title={t('console:pages.reports')}
			filters={
				<QueueFilter
					queueName='reports'
					options={REPORT_STATUSES.map(value => ({ value, label: t(`status.${value}`) }))}
					value={queue.status}
					onChange={queue.selectStatus}
				/>
			}
			list={
				<PagedCards
					query={queue.query}
					renderItem={renderCase}
					empty={
						<EmptyState
							icon={Flag}
							title={t('queue.emptyTitle')}
							message={t('queue.emptyMessage')}
						/>
					}
				/>
			}
		>
			{!caseId && queue.query.isLoading && <DetailSkeleton />}
			{caseId && (
				<ReportCasePane
					key={caseId}
					caseId={caseId}
					onDecided={() => queue.completeItem(caseId)}
				/>
			)}
		</MasterDetail>
	)
}
