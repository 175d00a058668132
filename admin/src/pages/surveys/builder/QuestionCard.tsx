import type { ReactElement, ReactNode } from 'react'
import type { Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { type QuestionType, SURVEY_LIMITS, type SurveyDetails } from '@core/surveys/survey.schema'

import { Badge, Card, FormCheckbox, FormNumberField, FormTextField } from '@admin/components/ui'

import { OptionFields } from './OptionFields'

interface QuestionCardProps {
	control: Control<SurveyDetails>
	index: number
	type: QuestionType
	actions: ReactNode
	onFocus(): void
}

export function QuestionCard({
	control,
	index,
	type,
	actions,
	onFocus
}: QuestionCardProps): ReactElement {
	const { t } = useTranslation('consoleSurveys')
	const label = t('builder.question', { position: index + 1 })

	return (
		<Card
			role='group'
			aria-label={label}
			onFocus={onFocus}
			className='flex flex-col gap-3 pt-3'
		>
			<div className='-mr-2 flex flex-wrap items-center'>
				<Badge tone='primary' label={t(`questionTypes.${type}`)} />
				<div className='ml-auto mr-3'>
					<FormCheckbox
						control={control}
						name={`questions.${index}.isRequired`}
						label={t('builder.required')}
					/>
				</div>
				{actions}
			</div>
			<FormTextField
				control={control}
				name={`questions.${index}.prompt`}
				label={label}
				limit={SURVEY_LIMITS.promptLength}
			/>
			{(type === 'singleChoice' || type === 'multipleChoice') && (
				<OptionFields control={control} questionIndex={index} />
			)}
			{type === 'scale' && (
				<div className='grid gap-3 sm:grid-cols-[7rem_1fr_1fr]'>
					<FormNumberField
						control={control}
						name={`questions.${index}.pointCount`}
						label={t('builder.scalePointCount')}
					/>
					{(['minLabel', 'maxLabel'] as const).map(name => (
						<FormTextField
							key={name}
							isOptional
							control={control}
							name={`questions.${index}.${name}`}
							label={t(`builder.${name}`)}
							limit={SURVEY_LIMITS.scaleLabelLength}
						/>
					))}
				</div>
			)}
		</Card>
	)
}
