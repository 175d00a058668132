import { ChartNoAxesColumn, Plus, Upload } from 'lucide-react'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { LIMITS } from '@core/limits'

import { Button, Card, EmptyState, PageFrame, QueryView, Skeleton } from '@admin/components/ui'
import { useApiQuery } from '@admin/hooks/useApiQuery'

import { EvaluationDialog } from './EvaluationDialog'
import { EvaluationTable } from './EvaluationTable'
import { ImportDialog } from './file-import/ImportDialog'

export function EvaluationsPage(): ReactElement {
	const { t } = useTranslation(['consoleEvaluations', 'console', 'evaluations'])
	const yearsQuery = useApiQuery('listEvaluationYears', {})
	const [openDialog, setOpenDialog] = useState<'add' | 'import' | null>(null)
	const closeDialog = (): void => setOpenDialog(null)

	return (
		<PageFrame
			title={t('console:pages.evaluations')}
			description={t('description', { minCount: LIMITS.minEvaluationRespondentCount })}
			actions={
				<>
					<Button
						variant='secondary'
						icon={Plus}
						label={t('add')}
						onClick={() => setOpenDialog('add')}
					/>
					<Button
						icon={Upload}
						label={t('import.open')}
						onClick={() => setOpenDialog('import')}
					/>
				</>
			}
		>
			<QueryView query={yearsQuery} skeleton={<Skeleton count={8} className='h-11' />}>
				{years =>
					years.length > 0 ? (
						<EvaluationTable years={years} />
					) : (
						<Card>
							<EmptyState
								icon={ChartNoAxesColumn}
								title={t('evaluations:emptyTitle')}
								message={t('emptyMessage')}
							/>
						</Card>
					)
				}
			</QueryView>
			{openDialog === 'add' && <EvaluationDialog evaluation={null} onClose={closeDialog} />}
			{openDialog === 'import' && <ImportDialog onClose={closeDialog} />}
		</PageFrame>
	)
}
