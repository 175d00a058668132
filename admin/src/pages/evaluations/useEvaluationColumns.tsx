import { EyeOff } from 'lucide-react'
import { useTranslation } from 'react-i18next'

import { isPublishable } from '@core/evaluations/evaluation'
import type { EvaluationDetails } from '@core/evaluations/evaluation.schema'
import { SCORE_CATEGORIES } from '@core/evaluations/scores'

import { Badge, type Column } from '@admin/components/ui'

const NUMBER_CLASSES = 'text-right tabular-nums !px-2.5'

/** The columns of both the stored rows and a file's preview. */
export function useEvaluationColumns(): Column<EvaluationDetails>[] {
	const { t } = useTranslation(['consoleEvaluations', 'console', 'evaluations', 'specialties'])

	return [
		{
			header: t('columns.hospitalName'),
			className: 'min-w-52',
			renderCell: row => (
				<>
					<p className='font-semibold'>{row.hospitalName}</p>
					<p className='text-caption text-foreground-muted'>
						{t(`specialties:${row.specialty}`)} · {row.year}
					</p>
				</>
			)
		},
		...SCORE_CATEGORIES.map(category => ({
			header: t(`evaluations:shortMetrics.${category}`),
			className: NUMBER_CLASSES,
			renderCell: (row: EvaluationDetails) => row.scores[category].toFixed(2)
		})),
		{
			header: t('columns.respondentCount'),
			className: NUMBER_CLASSES,
			renderCell: row => row.respondentCount
		},
		{
			header: t('columns.summary'),
			className: 'max-w-64',
			renderCell: row => (
				<p className='line-clamp-2 text-caption text-foreground-muted'>{row.summary}</p>
			)
		},
		{
			header: t('console:status'),
			renderCell: row =>
				isPublishable(row) ? (
					<Badge tone='success' label={t('published')} />
				) : (
					<Badge tone='warning' icon={EyeOff} label={t('unpublished')} />
				)
		}
	]
}
