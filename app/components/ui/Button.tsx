import { cva } from 'class-variance-authority'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { cn } from '@core/design/cn'

import type { PressHandler } from '@/hooks/usePendingPress'

import { ActionTouchable } from './ActionTouchable'
import { Icon, type IconComponent, Spinner } from './Icon'
import { type ContentTone, Text } from './Text'

const CONTENT_TONES = {
	primary: 'onPrimary',
	secondary: 'default',
	tinted: 'primary',
	danger: 'danger',
	ghost: 'muted'
} as const satisfies Record<string, ContentTone>

const getButtonClasses = cva('items-center justify-center', {
	variants: {
		variant: {
			primary: 'bg-primary',
			secondary: 'bg-surface-elevated',
			tinted: 'bg-primary-text/12',
			danger: 'bg-danger/12',
			ghost: ''
		},
		size: {
			md: 'min-h-[50px] rounded-control px-3 py-2',
			sm: 'min-h-[34px] rounded-full px-3.5 py-1'
		}
	}
})

/** A labelled action that another component draws as a button. */
export interface Action {
	label: string
	onPress: PressHandler
}

export interface ButtonProps extends Action {
	variant?: keyof typeof CONTENT_TONES
	/** `md` is the 50-point block; `sm` is the 34-point pill. */
	size?: 'md' | 'sm'
	icon?: IconComponent
	isLoading?: boolean
	disabled?: boolean
	accessibilityLabel?: string
	/** Layout only, such as `flex-1` or `self-start`. */
	className?: string
}

/** While a promise returned by `onPress` is pending, it shows a spinner and ignores taps. */
export function Button({
	label,
	variant = 'primary',
	size = 'md',
	icon,
	accessibilityLabel = label,
	...props
}: ButtonProps): ReactElement {
	const tone = props.disabled ? 'muted' : CONTENT_TONES[variant]
	const isSmall = size === 'sm'

	return (
		<ActionTouchable accessibilityLabel={accessibilityLabel} {...props}>
			{isBusy => (
				<View
					className={cn(
						getButtonClasses({ variant, size }),
						props.disabled && variant !== 'ghost' && 'bg-foreground-muted/12'
					)}
				>
					<View
						className={cn(
							'max-w-full flex-row items-center',
							isSmall ? 'gap-1.5' : 'gap-2',
							isBusy && 'opacity-0'
						)}
					>
						{icon && <Icon icon={icon} size={isSmall ? 15 : 18} tone={tone} />}
						<Text
							variant={isSmall ? 'label' : 'headline'}
							tone={tone}
							maxFontSizeMultiplier={1.4}
							className='shrink text-center'
						>
							{label}
						</Text>
					</View>
					{isBusy && <Spinner tone={tone} className='absolute' />}
				</View>
			)}
		</ActionTouchable>
	)
}
