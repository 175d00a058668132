import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { QueryView, Screen, ScreenHeader, ScrollBody } from '@/components/layout'
import { Badge, SectionHeader } from '@/components/ui'
import { useReportCaseQuery } from '@/hooks/moderation/useModerationQueries'
import type { ScreenProps } from '@/navigation/route-table'

import { AuthorPanel } from './AuthorPanel'
import { CaseDecisionFooter } from './CaseDecisionFooter'
import { ReportedVersionView } from './ReportedVersionView'

export function ReportCaseScreen({ route }: ScreenProps<{ caseId: string }>): ReactElement {
	const { t } = useTranslation('moderation')
	const query = useReportCaseQuery(route.params.caseId)
	const summary = query.data

	return (
		<Screen>
			<ScreenHeader
				title={summary ? t(`targets.${summary.target.type}`) : t('report')}
				subtitle={summary && t('queue.reportCount', { count: summary.reportCount })}
				trailing={
					summary && (
						<Badge
							tone={summary.status === 'open' ? 'warning' : 'neutral'}
							label={
								summary.isHidden ? t('queue.hidden') : t(`status.${summary.status}`)
							}
						/>
					)
				}
			/>
			<QueryView query={query}>
				{reportCase => (
					<>
						<ScrollBody onRefresh={query.refetch}>
							{reportCase.versions.map((version, index) => (
								<ReportedVersionView
									key={version.id}
									version={version}
									label={
										index === 0
											? t('review.content')
											: t('review.earlierContent')
									}
								/>
							))}
							<SectionHeader label={t('review.author')} />
							<AuthorPanel reportCase={reportCase} />
						</ScrollBody>
						{reportCase.status === 'open' && (
							<CaseDecisionFooter reportCase={reportCase} />
						)}
					</>
				)}
			</QueryView>
		</Screen>
	)
}
