import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { Answer } from '@core/surveys/answers'
import { type Question, SURVEY_LIMITS } from '@core/surveys/survey.schema'
import { countCharacters } from '@core/text/text'

import { ChoiceCard, TextField } from '@/components/ui'

import { ScaleInput } from './ScaleInput'

interface AnswerInputProps {
	question: Question
	answer: Answer | undefined
	/** An empty list clears the answer. */
	onChange: (answer: Answer) => void
}

export function AnswerInput({ question, answer, onChange }: AnswerInputProps): ReactElement {
	const { t } = useTranslation(['surveys', 'common'])
	const selectedValues = [answer].flat().filter(value => typeof value === 'number')
	const isMultiple = question.type === 'multipleChoice'

	function toggleValue(value: number): void {
		if (!selectedValues.includes(value))
			onChange(isMultiple ? [...selectedValues, value] : value)
		else if (isMultiple || !question.isRequired) {
			onChange(selectedValues.filter(selectedValue => selectedValue !== value))
		}
	}

	if (question.type === 'text') {
		const text = typeof answer === 'string' ? answer : ''
		const limit = SURVEY_LIMITS.textAnswerLength
		return (
			<TextField
				multiline
				label={t('yourAnswer')}
				value={text}
				onChangeText={onChange}
				characterLimit={limit}
				error={
					countCharacters(text) > limit
						? t('common:validation.maxLength', { limit })
						: undefined
				}
			/>
		)
	}

	if (question.type === 'scale') {
		return (
			<ScaleInput
				question={question}
				value={selectedValues[0] ?? null}
				onChange={toggleValue}
			/>
		)
	}

	return (
		<View
			role={isMultiple ? 'group' : 'radiogroup'}
			aria-label={question.prompt}
			className='gap-3'
		>
			{question.options.map((option, index) => (
				<ChoiceCard
					key={option}
					role={isMultiple ? 'checkbox' : 'radio'}
					label={option}
					isSelected={selectedValues.includes(index)}
					onPress={() => toggleValue(index)}
				/>
			))}
		</View>
	)
}
