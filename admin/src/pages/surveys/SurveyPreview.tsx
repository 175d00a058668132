import { Circle, Coins, Square } from 'lucide-react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { useFormatPoints } from '@core/hooks/useFormatPoints'
import { getScaleValues } from '@core/surveys/answers'
import { type Question, SURVEY_LIMITS, type SurveyDetails } from '@core/surveys/survey.schema'

import { Badge, Button, Card, ProgressBar } from '@admin/components/ui'

export interface PreviewPosition {
	questionIndex: number
	onSelectQuestion(index: number): void
}

interface SurveyPreviewProps extends PreviewPosition {
	/** In the builder these values are not yet validated. */
	survey: Pick<SurveyDetails, 'title' | 'description' | 'reward' | 'questions'>
}

function AnswerPreview({ question }: { question: Question }): ReactElement {
	const { t } = useTranslation('surveys')
	if (question.type === 'text') {
		return <Card className='h-32 p-3.5 text-foreground-muted'>{t('yourAnswer')}</Card>
	}

	if (question.type === 'scale') {
		const pointCount = Math.min(question.pointCount, SURVEY_LIMITS.scalePointCount)
		return (
			<>
				<div className='flex flex-wrap gap-2'>
					{getScaleValues({ ...question, pointCount }).map(value => (
						<Card
							key={value}
							className='grow basis-12 px-0 py-3.5 text-center font-semibold'
						>
							{value}
						</Card>
					))}
				</div>
				<p className='flex justify-between gap-4 text-caption text-foreground-muted'>
					<span>{question.minLabel}</span>
					<span className='text-right'>{question.maxLabel}</span>
				</p>
			</>
		)
	}

	const Mark = question.type === 'singleChoice' ? Circle : Square
	return (
		<>
			{question.options.map((option, index) => (
				<Card key={index} className='flex items-center gap-3 p-3.5'>
					<Mark size={20} className='shrink-0 text-foreground-muted' />
					<span className='min-w-0'>{option}</span>
				</Card>
			))}
		</>
	)
}

/** One question as the phone app lays it out. */
export function SurveyPreview({
	survey,
	questionIndex,
	onSelectQuestion
}: SurveyPreviewProps): ReactElement {
	const { t } = useTranslation(['surveys', 'consoleSurveys', 'common'])
	const { formatPointDelta } = useFormatPoints()
	const total = survey.questions.length
	const index = Math.min(questionIndex, total - 1)
	const position = index + 1
	const question = survey.questions[index]
	const progressLabel = t('progress', { position, total })

	return (
		<section
			aria-label={t('consoleSurveys:builder.preview')}
			className='sticky top-6 w-[340px] max-w-full'
		>
			<div className='flex h-[620px] flex-col overflow-hidden rounded-[32px] border-4 bg-background'>
				<div className='flex items-center gap-2 border-b bg-surface p-4'>
					<div className='min-w-0 flex-1'>
						<p className='truncate text-headline font-semibold'>
							{survey.title || t('consoleSurveys:create')}
						</p>
						<p className='text-caption text-foreground-muted'>{progressLabel}</p>
					</div>
					<Badge icon={Coins} tone='warning' label={formatPointDelta(survey.reward)} />
				</div>
				{/* Focusable, so that a long question scrolls from the keyboard. */}
				<div tabIndex={0} className='flex-1 space-y-2.5 overflow-y-auto break-words p-4'>
					<ProgressBar label={progressLabel} fraction={position / total} />
					<p className='whitespace-pre-line pt-2 text-secondary text-foreground-muted'>
						{index === 0 && survey.description}
					</p>
					{question && (
						<>
							<p className='text-title font-bold'>
								{question.prompt ||
									t('consoleSurveys:builder.question', { position })}
							</p>
							<p className='text-secondary text-foreground-muted'>
								{t(`instructions.${question.type}`)}
								{!question.isRequired && ` · ${t('common:optional')}`}
							</p>
							<AnswerPreview question={question} />
						</>
					)}
				</div>
				<div className='grid grid-cols-2 gap-2 border-t bg-surface p-3'>
					<Button
						variant='secondary'
						label={t('previousQuestion')}
						disabled={index === 0}
						onClick={() => onSelectQuestion(index - 1)}
					/>
					<Button
						variant='tinted'
						label={t('common:next')}
						disabled={position === total}
						onClick={() => onSelectQuestion(index + 1)}
					/>
				</div>
			</div>
			<p className='mt-2 text-center text-caption text-foreground-muted'>
				{t('consoleSurveys:builder.preview')}
			</p>
		</section>
	)
}
