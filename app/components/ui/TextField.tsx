import { type ReactElement, type ReactNode, useState } from 'react'
import { View } from 'react-native'

import { cn } from '@core/design/cn'
import { countCharacters } from '@core/text/text'

import { CharacterCounter } from './CharacterCounter'
import { Field, type FieldProps, getFieldBoxClasses } from './Field'
import { Input, type InputProps } from './Input'

export interface TextFieldProps extends FieldProps, InputProps {
	value: string
	/** Shows a counter. Longer text is kept, for the schema to refuse. */
	characterLimit?: number
	trailing?: ReactNode
}

export function TextField({
	label,
	isOptional,
	hint,
	error,
	className,
	characterLimit,
	trailing,
	onFocus,
	onBlur,
	...inputProps
}: TextFieldProps): ReactElement {
	const [isFocused, setIsFocused] = useState(false)
	const focusState = isFocused ? 'focused' : 'idle'
	const counter = characterLimit !== undefined && (
		<CharacterCounter count={countCharacters(inputProps.value)} limit={characterLimit} />
	)

	return (
		<Field
			label={label}
			isOptional={isOptional}
			hint={hint}
			error={error}
			counter={counter}
			className={className}
		>
			<View
				className={cn(
					getFieldBoxClasses({ state: error ? 'invalid' : focusState }),
					inputProps.editable === false && 'opacity-60'
				)}
			>
				<Input
					aria-label={label}
					accessibilityHint={error ?? hint}
					textAlignVertical={inputProps.multiline ? 'top' : 'center'}
					onFocus={event => {
						setIsFocused(true)
						onFocus?.(event)
					}}
					onBlur={event => {
						setIsFocused(false)
						onBlur?.(event)
					}}
					className={cn(
						'flex-1 self-stretch px-4 py-3',
						inputProps.multiline && 'max-h-60 min-h-32 text-body'
					)}
					{...inputProps}
				/>
				{trailing}
			</View>
		</Field>
	)
}
