import { cva } from 'class-variance-authority'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { cn } from '@core/design/cn'

import type { PressHandler } from '@/hooks/usePendingPress'

import { ActionTouchable } from './ActionTouchable'
import { Icon, type IconComponent, Spinner } from './Icon'
import type { ContentTone } from './Text'

const getCircleClasses = cva('h-10 w-10 items-center justify-center rounded-full', {
	variants: { variant: { filled: 'bg-surface-elevated', primary: 'bg-primary', plain: '' } }
})

interface IconButtonProps {
	icon: IconComponent
	accessibilityLabel: string
	onPress: PressHandler
	variant?: 'filled' | 'primary' | 'plain'
	tone?: ContentTone
	/** Fills the glyph, as for a saved bookmark. */
	isFilled?: boolean
	/** Draws an unread dot. Say what it means in `accessibilityLabel` too. */
	hasDot?: boolean
	isLoading?: boolean
	disabled?: boolean
	className?: string
}

/** A 40-point circle in a 44-point target. */
export function IconButton({
	icon,
	variant = 'filled',
	tone = variant === 'primary' ? 'onPrimary' : 'default',
	isFilled,
	hasDot = false,
	className,
	...props
}: IconButtonProps): ReactElement {
	return (
		<ActionTouchable
			className={cn('h-11 w-11 items-center', props.disabled && 'opacity-40', className)}
			{...props}
		>
			{isBusy => (
				<View className={getCircleClasses({ variant })}>
					{isBusy ? (
						<Spinner tone={tone} />
					) : (
						<Icon icon={icon} tone={tone} isFilled={isFilled} />
					)}
					{hasDot && (
						<View className='absolute right-0 top-0 h-3.5 w-3.5 rounded-full border-2 border-surface bg-primary-text' />
					)}
				</View>
			)}
		</ActionTouchable>
	)
}
