import { ChartBar, EyeOff } from 'lucide-react'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { getQuestionCounts } from '@core/surveys/answer-counts'
import type { Survey, SurveyWithState } from '@core/surveys/survey'
import type { Question } from '@core/surveys/survey.schema'

import { Card, EmptyState, FactList, PageFrame } from '@admin/components/ui'

import { SurveyPreview } from '../SurveyPreview'
import { useSurveyColumns } from '../useSurveyColumns'
import { AnswerChart } from './AnswerChart'
import { SurveyActions } from './SurveyActions'
import { TextAnswers } from './TextAnswers'

interface QuestionResultProps {
	survey: Survey
	question: Question
	position: number
}

function QuestionResult({ survey, question, position }: QuestionResultProps): ReactElement {
	const { t } = useTranslation('consoleSurveys')
	const counts = getQuestionCounts(survey.answerCounts, question.id)
	const { respondentCount } = counts

	return (
		<Card className='space-y-3'>
			<div>
				<h2 className='text-headline font-semibold'>
					{position}. {question.prompt}
				</h2>
				<p className='mt-0.5 text-caption text-foreground-muted'>
					{t(`questionTypes.${question.type}`)} ·{' '}
					{t('results.answerCount', { count: respondentCount })}
				</p>
			</div>
			{respondentCount > 0 &&
				(question.type === 'text' ? (
					<TextAnswers
						surveyId={survey.id}
						questionId={question.id}
						respondentCount={respondentCount}
					/>
				) : (
					<AnswerChart question={question} counts={counts} />
				))}
		</Card>
	)
}

export function SurveyResults({ survey }: { survey: SurveyWithState }): ReactElement {
	const { t } = useTranslation('consoleSurveys')
	const columns = useSurveyColumns()
	const [previewIndex, setPreviewIndex] = useState(0)

	return (
		<PageFrame
			title={survey.title}
			backPath='/surveys'
			actions={<SurveyActions survey={survey} />}
		>
			<Card>
				<FactList
					facts={columns.map(({ header, renderCell }) => ({
						label: header,
						value: renderCell(survey)
					}))}
				/>
			</Card>
			<div className='flex flex-wrap items-start justify-center gap-5'>
				<div className='min-w-0 flex-1 basis-[28rem] space-y-3'>
					{survey.responseCount > 0 ? (
						survey.questions.map((question, index) => (
							<QuestionResult
								key={question.id}
								survey={survey}
								question={question}
								position={index + 1}
							/>
						))
					) : (
						<Card>
							{survey.state === 'draft' ? (
								<EmptyState
									icon={EyeOff}
									title={t('results.draftTitle')}
									message={t('results.draftMessage')}
								/>
							) : (
								<EmptyState
									icon={ChartBar}
									title={t('results.emptyTitle')}
									message={t('results.emptyMessage')}
								/>
							)}
						</Card>
					)}
				</div>
				<SurveyPreview
					survey={survey}
					questionIndex={previewIndex}
					onSelectQuestion={setPreviewIndex}
				/>
			</div>
		</PageFrame>
	)
}
