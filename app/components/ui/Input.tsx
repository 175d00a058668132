import type { ReactElement, Ref } from 'react'
import { TextInput, type TextInputProps } from 'react-native'

import { cn } from '@core/design/cn'

import { useTheme } from '@/hooks/useTheme'

/** `maxLength` is left out: it cuts pasted text silently and counts UTF-16 units. */
export interface InputProps extends Omit<TextInputProps, 'maxLength'> {
	ref?: Ref<TextInput>
}

/** The themed text input with no box. It sets no line height, which would misalign a single line on iOS. */
export function Input({ className, ...props }: InputProps): ReactElement {
	const { scheme, colors } = useTheme()
	return (
		<TextInput
			keyboardAppearance={scheme}
			placeholderTextColor={colors.foregroundMuted}
			cursorColor={colors.primaryText}
			maxFontSizeMultiplier={2}
			className={cn(
				'min-w-0 font-normal text-[15px] text-foreground outline-none',
				className
			)}
			{...props}
		/>
	)
}
