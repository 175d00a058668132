import type { ReactElement } from 'react'
import { View } from 'react-native'

import { describeScaleValue, getScaleValues } from '@core/surveys/answers'
import type { ScaleQuestion } from '@core/surveys/survey.schema'

import { Text, Touchable, cn } from '@/components/ui'

// More buttons in one row would be narrower than a thumb on a 320-point screen.
const MAX_ROW_LENGTH = 5

interface ScaleInputProps {
	question: ScaleQuestion
	value: number | null
	onChange: (value: number) => void
}

function splitIntoRows(values: number[]): number[][] {
	if (values.length <= MAX_ROW_LENGTH) return [values]
	const firstRowLength = Math.ceil(values.length / 2)
	return [values.slice(0, firstRowLength), values.slice(firstRowLength)]
}

export function ScaleInput({ question, value, onChange }: ScaleInputProps): ReactElement {
	return (
		<View role='radiogroup' aria-label={question.prompt} className='gap-2'>
			{splitIntoRows(getScaleValues(question)).map(row => (
				<View key={row[0]} className='flex-row gap-2'>
					{row.map(scaleValue => (
						<Touchable
							key={scaleValue}
							role='radio'
							aria-label={describeScaleValue(question, scaleValue)}
							aria-checked={scaleValue === value}
							onPress={() => onChange(scaleValue)}
							className={cn(
								'min-h-14 flex-1 items-center justify-center rounded-card border',
								scaleValue === value
									? 'border-primary bg-primary'
									: 'border-border bg-surface'
							)}
						>
							<Text
								variant='headline'
								tone={scaleValue === value ? 'onPrimary' : 'default'}
							>
								{scaleValue}
							</Text>
						</Touchable>
					))}
				</View>
			))}
			<View aria-hidden className='flex-row gap-4'>
				<Text variant='caption' tone='muted' className='flex-1'>
					{question.minLabel && describeScaleValue(question, 1)}
				</Text>
				<Text variant='caption' tone='muted' className='flex-1 text-right'>
					{question.maxLabel && describeScaleValue(question, question.pointCount)}
				</Text>
			</View>
		</View>
	)
}
