import { Plus, X } from 'lucide-react'
import type { ReactElement } from 'react'
import { type Control, type FieldError, useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { SURVEY_LIMITS, type SurveyDetails } from '@core/surveys/survey.schema'

import { Button, Field, INPUT_CLASSES, IconButton, Notice } from '@admin/components/ui'

interface OptionFieldsProps {
	control: Control<SurveyDetails>
	questionIndex: number
}

/** One form field holds the whole list, since `useFieldArray` does not support strings. */
export function OptionFields({ control, questionIndex }: OptionFieldsProps): ReactElement {
	const { t } = useTranslation('consoleSurveys')
	const {
		field: { value: options, ref, onChange, onBlur },
		fieldState: { error }
	} = useController({ control, name: `questions.${questionIndex}.options` })
	const optionErrors: (FieldError | undefined)[] = Array.isArray(error) ? error : []
	const listError = error?.message ?? error?.root?.message

	return (
		<div className='flex flex-col items-start gap-2'>
			{options.map((option, index) => (
				<div key={index} className='flex w-full items-start gap-1.5'>
					<Field
						isLabelHidden
						label={t('builder.option', { position: index + 1 })}
						error={optionErrors[index]?.message}
						className='flex-1'
					>
						{attributes => (
							<input
								{...attributes}
								ref={index === 0 ? ref : undefined}
								placeholder={t('builder.option', { position: index + 1 })}
								value={option}
								onChange={event =>
									onChange(options.with(index, event.target.value))
								}
								onBlur={index === options.length - 1 ? onBlur : undefined}
								className={INPUT_CLASSES}
							/>
						)}
					</Field>
					<IconButton
						icon={X}
						label={t('builder.removeOption', { position: index + 1 })}
						disabled={options.length <= SURVEY_LIMITS.minOptionCount}
						onClick={() => void onChange(options.toSpliced(index, 1))}
					/>
				</div>
			))}
			{listError && <Notice tone='danger' message={listError} />}
			<Button
				size='sm'
				variant='secondary'
				icon={Plus}
				label={t('builder.addOption')}
				disabled={options.length >= SURVEY_LIMITS.optionCount}
				onClick={() => void onChange([...options, ''])}
			/>
		</div>
	)
}
