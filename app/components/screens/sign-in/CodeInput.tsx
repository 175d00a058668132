import { type ReactElement, useState } from 'react'
import { View } from 'react-native'

import { normalizeSignInCode } from '@core/account/sign-in.schema'
import { LIMITS } from '@core/limits'

import { Input, Text, cn } from '@/components/ui'

const DIGIT_INDEXES = Array.from({ length: LIMITS.signInCodeLength }, (_, index) => index)

interface CodeInputProps {
	label: string
	value: string
	isInvalid: boolean
	onChange(code: string): void
}

/**
 * One transparent input lies over the boxes, so that paste and autofill work as in any field.
 * It does not set `caretHidden`, which on Android also removes the Paste menu.
 */
export function CodeInput({ label, value, isInvalid, onChange }: CodeInputProps): ReactElement {
	const [isFocused, setIsFocused] = useState(false)

	function handleTextChange(text: string): void {
		const digits = normalizeSignInCode(text)
		// A whole code pasted after some digits replaces them.
		const isPastedAfterValue = digits.length === value.length + LIMITS.signInCodeLength
		onChange(
			isPastedAfterValue
				? digits.slice(value.length)
				: digits.slice(0, LIMITS.signInCodeLength)
		)
	}

	return (
		<View>
			<View aria-hidden className='flex-row gap-2'>
				{DIGIT_INDEXES.map(index => (
					<View
						key={index}
						className={cn(
							'h-14 flex-1 items-center justify-center rounded-control border border-border bg-surface-elevated',
							isFocused && index === value.length && 'border-2 border-primary-text',
							isInvalid && 'border-danger'
						)}
					>
						<Text variant='display' maxFontSizeMultiplier={1.4}>
							{value[index]}
						</Text>
					</View>
				))}
			</View>
			<Input
				aria-label={label}
				value={value}
				onChangeText={handleTextChange}
				onFocus={() => setIsFocused(true)}
				onBlur={() => setIsFocused(false)}
				autoFocus
				inputMode='numeric'
				autoComplete='one-time-code'
				// iOS ignores touches on a view whose opacity is 0.01 or less.
				className='absolute h-full w-full text-transparent opacity-[0.02]'
			/>
		</View>
	)
}
