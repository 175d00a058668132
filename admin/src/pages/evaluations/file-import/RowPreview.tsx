import { type ReactElement, memo } from 'react'
import { useTranslation } from 'react-i18next'

import { isPublishable } from '@core/evaluations/evaluation'
import type { EvaluationDetails } from '@core/evaluations/evaluation.schema'
import { LIMITS } from '@core/limits'

import { Notice, Table } from '@admin/components/ui'

import { useEvaluationColumns } from '../useEvaluationColumns'

/** Memoized, since the dialog renders again after each saved batch. */
export const RowPreview = memo(function RowPreview({
	rows
}: {
	rows: EvaluationDetails[]
}): ReactElement {
	const { t } = useTranslation('consoleEvaluations')
	const columns = useEvaluationColumns()
	const unpublishedCount = rows.filter(row => !isPublishable(row)).length

	return (
		<>
			<Notice tone='success' message={t('import.ready', { count: rows.length })} />
			{unpublishedCount > 0 && (
				<Notice
					tone='warning'
					message={t('import.unpublishedCount', {
						count: unpublishedCount,
						minCount: LIMITS.minEvaluationRespondentCount
					})}
				/>
			)}
			<Table<EvaluationDetails & { id: number }>
				label={t('import.preview')}
				columns={columns}
				rows={rows.slice(0, LIMITS.pageSize).map((row, id) => ({ ...row, id }))}
			/>
			{rows.length > LIMITS.pageSize && (
				<p className='text-caption text-foreground-muted'>
					{t('import.truncated', { total: LIMITS.pageSize })}
				</p>
			)}
		</>
	)
})
