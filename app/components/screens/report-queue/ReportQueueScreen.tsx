import Flag from 'lucide-react-native/icons/flag'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { REPORT_STATUSES, type ReportStatus } from '@core/moderation/report'

import { PagedList, Screen, ScreenHeader } from '@/components/layout'
import { Chip, ChipRow, EmptyState } from '@/components/ui'
import { useReportCasesQuery } from '@/hooks/moderation/useModerationQueries'
import { useAppNavigation } from '@/hooks/useAppNavigation'

import { ReportCaseCard } from './ReportCaseCard'

export function ReportQueueScreen(): ReactElement {
	const { t } = useTranslation('moderation')
	const navigation = useAppNavigation()
	const [status, setStatus] = useState<ReportStatus>('open')
	const query = useReportCasesQuery(status)

	return (
		<Screen>
			<ScreenHeader title={t('overview.queues.reports')} />
			<PagedList
				query={query}
				keyExtractor={reportCase => reportCase.id}
				renderItem={reportCase => (
					<ReportCaseCard
						reportCase={reportCase}
						onPress={() => navigation.navigate('ReportCase', { caseId: reportCase.id })}
					/>
				)}
				empty={
					<EmptyState
						icon={Flag}
						title={t('queue.emptyTitle')}
						message={t('queue.emptyMessage')}
					/>
				}
				header={
					<ChipRow>
						{REPORT_STATUSES.map(option => (
							<Chip
								key={option}
								role='radio'
								label={t(`status.${option}`)}
								isSelected={option === status}
								onPress={() => setStatus(option)}
							/>
						))}
					</ChipRow>
				}
			/>
		</Screen>
	)
}
