import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { useFormat } from '@core/hooks/useFormat'
import type { QuestionCounts } from '@core/surveys/answer-counts'
import { describeScaleValue, getScaleValues } from '@core/surveys/answers'
import type { ChoiceQuestion, ScaleQuestion } from '@core/surveys/survey.schema'

import { Badge, ProgressBar } from '@admin/components/ui'

interface AnswerChartProps {
	question: ChoiceQuestion | ScaleQuestion
	/** `respondentCount` is above 0. */
	counts: QuestionCounts
}

/** One bar per option or scale value, as a share of those who answered the question. */
export function AnswerChart({
	question,
	counts: { respondentCount, valueCounts }
}: AnswerChartProps): ReactElement {
	const { t } = useTranslation('consoleSurveys')
	const { formatNumber } = useFormat()
	const categories =
		question.type === 'scale'
			? getScaleValues(question).map(value => ({
					value,
					label: describeScaleValue(question, value)
				}))
			: question.options.map((label, value) => ({ value, label }))
	const bars = categories.map(category => ({
		...category,
		count: valueCounts[category.value] ?? 0
	}))
	const mean = bars.reduce((sum, { value, count }) => sum + value * count, 0) / respondentCount

	return (
		<>
			{question.type === 'scale' && (
				<Badge
					tone='primary'
					label={t('results.mean', {
						mean: formatNumber(mean, 1),
						pointCount: question.pointCount
					})}
				/>
			)}
			<ul className='space-y-2.5'>
				{bars.map(({ value, label, count }) => (
					<li
						key={value}
						className='grid grid-cols-[minmax(0,2fr)_3fr_5.5rem] items-center gap-3 text-secondary'
					>
						<span className='break-words'>{label}</span>
						<ProgressBar label={label} fraction={count / respondentCount} />
						<span className='text-right tabular-nums text-foreground-muted'>
							<b className='font-semibold text-foreground'>
								{Math.round((100 * count) / respondentCount)}%
							</b>{' '}
							· {formatNumber(count)}
						</span>
					</li>
				))}
			</ul>
		</>
	)
}
