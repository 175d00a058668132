import type { ReactElement } from 'react'

import { cn } from '@core/design/cn'

import { ActionTouchable } from './ActionTouchable'
import type { Action } from './Button'
import { type ContentTone, Text } from './Text'

interface TextButtonProps extends Action {
	tone?: ContentTone
	disabled?: boolean
	accessibilityLabel?: string
	className?: string
}

/** A coloured label with no fill and no side padding, in a 44-point target. */
export function TextButton({
	label,
	tone = 'primary',
	accessibilityLabel = label,
	className,
	...props
}: TextButtonProps): ReactElement {
	return (
		<ActionTouchable
			accessibilityLabel={accessibilityLabel}
			className={cn('items-center', className)}
			{...props}
		>
			{isBusy => (
				<Text
					variant='secondary'
					weight='semibold'
					tone={isBusy || props.disabled ? 'muted' : tone}
				>
					{label}
				</Text>
			)}
		</ActionTouchable>
	)
}
