import type { ReactElement, ReactNode } from 'react'

import { cn } from '@core/design/cn'

import { type PressHandler, usePendingPress } from '@/hooks/usePendingPress'

import { Touchable } from './Touchable'

interface ActionTouchableProps {
	accessibilityLabel: string
	onPress: PressHandler
	isLoading?: boolean
	disabled?: boolean
	className?: string
	children: (isBusy: boolean) => ReactNode
}

/** The 44-point target of every button. It is busy while `isLoading` or while `onPress` is pending. */
export function ActionTouchable({
	accessibilityLabel,
	onPress,
	isLoading = false,
	disabled = false,
	className,
	children
}: ActionTouchableProps): ReactElement {
	const { isPending, handlePress } = usePendingPress(onPress)
	const isBusy = isLoading || isPending
	return (
		<Touchable
			aria-label={accessibilityLabel}
			aria-busy={isBusy}
			disabled={disabled || isBusy}
			onPress={handlePress}
			className={cn('min-h-11 min-w-11 justify-center', className)}
		>
			{children(isBusy)}
		</Touchable>
	)
}
