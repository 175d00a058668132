import type { ReactElement } from 'react'
import { View } from 'react-native'

import { cn } from '@core/design/cn'

import { FieldError } from './Field'
import { SelectionMark } from './SelectionMark'
import { Text } from './Text'
import { Touchable } from './Touchable'

export interface CheckboxProps {
	label: string
	value: boolean
	onChange: (value: boolean) => void
	error?: string | null
	disabled?: boolean
	className?: string
}

export function Checkbox({
	label,
	value,
	onChange,
	error,
	disabled,
	className
}: CheckboxProps): ReactElement {
	return (
		<View className={className}>
			<Touchable
				role='checkbox'
				aria-label={label}
				aria-checked={value}
				disabled={disabled}
				onPress={() => onChange(!value)}
				className={cn('min-h-11 flex-row items-center gap-3', disabled && 'opacity-50')}
			>
				<SelectionMark isSelected={value} shape='square' />
				<Text variant='secondary' className='shrink'>
					{label}
				</Text>
			</Touchable>
			<FieldError message={error} />
		</View>
	)
}
