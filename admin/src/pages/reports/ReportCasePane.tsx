import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { DetailSkeleton } from '@admin/components/review/DetailSkeleton'
import { Badge, DateTime, DetailPane, QueryView, Section } from '@admin/components/ui'
import { useApiQuery } from '@admin/hooks/useApiQuery'

import { AuthorCard } from './AuthorCard'
import { CaseDecisionBar } from './CaseDecisionBar'
import { HiddenBadge } from './ReportBadges'
import { ReportedContent } from './ReportedContent'

const STATUS_TONES = { open: 'warning', actioned: 'danger', dismissed: 'neutral' } as const

export function ReportCasePane({
	caseId,
	onDecided
}: {
	caseId: string
	onDecided(): void
}): ReactElement {
	const { t } = useTranslation('moderation')
	const query = useApiQuery('getReportCase', { caseId })

	return (
		<QueryView query={query} skeleton={<DetailSkeleton />}>
			{reportCase => (
				<DetailPane
					title={t(`targets.${reportCase.target.type}`)}
					subtitle={
						<>
							{t('queue.reportCount', { count: reportCase.reportCount })} ·{' '}
							<DateTime time={reportCase.openedAt} />
						</>
					}
					badges={
						<>
							{reportCase.isHidden && <HiddenBadge />}
							<Badge
								tone={STATUS_TONES[reportCase.status]}
								label={t(`status.${reportCase.status}`)}
							/>
						</>
					}
					footer={
						reportCase.status === 'open' && (
							<CaseDecisionBar reportCase={reportCase} onDecided={onDecided} />
						)
					}
				>
					<AuthorCard reportCase={reportCase} />
					{reportCase.versions.map((version, index) => (
						<Section
							key={version.id}
							title={t(index === 0 ? 'review.content' : 'review.earlierContent')}
						>
							<ReportedContent {...version} />
						</Section>
					))}
				</DetailPane>
			)}
		</QueryView>
	)
}
