import {
	ArrowDown,
	ArrowUp,
	CircleDot,
	ListChecks,
	Lock,
	type LucideIcon,
	Ruler,
	Trash2,
	Type
} from 'lucide-react'
import type { ReactElement } from 'react'
import { type Control, useFieldArray } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { LIMITS } from '@core/limits'
import type { QuestionType, SurveyDetails } from '@core/surveys/survey.schema'

import { Button, Card, IconButton, Notice } from '@admin/components/ui'

import { QuestionCard } from './QuestionCard'
import { createQuestion } from './survey-defaults'

const QUESTION_TYPES: { type: QuestionType; icon: LucideIcon }[] = [
	{ type: 'singleChoice', icon: CircleDot },
	{ type: 'multipleChoice', icon: ListChecks },
	{ type: 'scale', icon: Ruler },
	{ type: 'text', icon: Type }
]

interface QuestionListProps {
	control: Control<SurveyDetails>
	isLocked: boolean
	onFocusQuestion(index: number): void
}

export function QuestionList({
	control,
	isLocked,
	onFocusQuestion
}: QuestionListProps): ReactElement {
	const { t } = useTranslation('consoleSurveys')
	const { fields, append, move, remove } = useFieldArray({ control, name: 'questions' })

	return (
		<fieldset disabled={isLocked} className='flex min-w-0 flex-col gap-3'>
			<legend className='mb-3 text-title font-bold'>{t('builder.questions')}</legend>
			{isLocked && <Notice icon={Lock} message={t('builder.locked')} />}
			{fields.map(({ id, type }, index) => (
				<QuestionCard
					key={id}
					control={control}
					index={index}
					type={type}
					onFocus={() => onFocusQuestion(index)}
					actions={
						<>
							<IconButton
								icon={ArrowUp}
								label={t('builder.moveUp')}
								disabled={index === 0}
								onClick={() => move(index, index - 1)}
							/>
							<IconButton
								icon={ArrowDown}
								label={t('builder.moveDown')}
								disabled={index === fields.length - 1}
								onClick={() => move(index, index + 1)}
							/>
							<IconButton
								icon={Trash2}
								label={t('builder.removeQuestion')}
								disabled={fields.length === 1}
								onClick={() => remove(index)}
							/>
						</>
					}
				/>
			))}
			{!isLocked && (
				<Card
					role='group'
					aria-label={t('builder.addQuestion')}
					className='flex flex-wrap items-center gap-2 border-dashed'
				>
					<p className='w-full text-label font-semibold'>
						{t('builder.addQuestion')}{' '}
						<span className='font-normal text-foreground-muted'>
							{fields.length} / {LIMITS.surveyQuestionCount}
						</span>
					</p>
					{QUESTION_TYPES.map(({ type, icon }) => (
						<Button
							key={type}
							size='sm'
							variant='tinted'
							icon={icon}
							label={t(`questionTypes.${type}`)}
							disabled={fields.length >= LIMITS.surveyQuestionCount}
							onClick={() =>
								append(createQuestion(type), {
									focusName: `questions.${fields.length}.prompt`
								})
							}
						/>
					))}
				</Card>
			)}
		</fieldset>
	)
}
