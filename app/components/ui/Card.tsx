import type { ReactElement } from 'react'
import { View, type ViewProps } from 'react-native'

import { cn } from '@core/design/cn'

import { Touchable } from './Touchable'

interface CardProps extends ViewProps {
	onPress?: () => void
}

/** A pressable card is one control to a screen reader: render other buttons as its siblings, not its children. */
export function Card({ onPress, className, ...props }: CardProps): ReactElement {
	const cardClasses = cn('rounded-card border border-border bg-surface p-4', className)
	if (!onPress) return <View className={cardClasses} {...props} />
	return <Touchable onPress={onPress} className={cardClasses} {...props} />
}
