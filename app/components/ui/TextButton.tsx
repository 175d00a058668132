import type { ReactElement } from 'react'

import { cn } from '@core/design/cn'

import { usePendingPress } from '@/hooks/usePendingPress'

import type { Action } from './Button'
import { type ContentTone, Text } from './Text'
import { Touchable } from './Touchable'

interface TextButtonProps extends Action {
	tone?: ContentTone
	disabled?: boolean
	accessibilityLabel?: string
	className?: string
}

/** A coloured label with no fill and no side padding, in a 44-point target. */
export function TextButton({
	label,
	onPress,
	tone = 'primary',
	disabled = false,
	accessibilityLabel = label,
	className
}: TextButtonProps): ReactElement {
	const { isPending, handlePress } = usePendingPress(onPress)
	const isInactive = disabled || isPending
	return (
		<Touchable
			aria-label={accessibilityLabel}
			aria-busy={isPending}
			disabled={isInactive}
			onPress={handlePress}
			className={cn('min-h-11 min-w-11 items-center justify-center', className)}
		>
			<Text variant='secondary' weight='semibold' tone={isInactive ? 'muted' : tone}>
				{label}
			</Text>
		</Touchable>
	)
}
