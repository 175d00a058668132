import type { ReactElement } from 'react'
import { View } from 'react-native'

import { cn } from '@core/design/cn'

import { Icon, type IconComponent } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

interface ChipProps {
	label: string
	onPress: () => void
	isSelected?: boolean
	/** `radio` for one of a set, `checkbox` for a toggle. Both announce `isSelected`. */
	role?: 'button' | 'radio' | 'checkbox'
	icon?: IconComponent
	trailingIcon?: IconComponent
	disabled?: boolean
	accessibilityLabel?: string
}

/** A 34-point pill in a 44-point target. */
export function Chip({
	label,
	onPress,
	isSelected = false,
	role = 'button',
	icon,
	trailingIcon,
	disabled,
	accessibilityLabel = label
}: ChipProps): ReactElement {
	const tone = isSelected ? 'onPrimary' : 'muted'
	const stateProps =
		role === 'button'
			? { accessibilityState: { selected: isSelected } }
			: { 'aria-checked': isSelected }
	return (
		<Touchable
			role={role}
			aria-label={accessibilityLabel}
			{...stateProps}
			disabled={disabled}
			onPress={onPress}
			className={cn('min-h-11 min-w-11 justify-center', disabled && 'opacity-50')}
		>
			<View
				className={cn(
					'min-h-[34px] flex-row items-center justify-center gap-1 rounded-full px-[13px]',
					isSelected ? 'bg-primary' : 'bg-surface-elevated'
				)}
			>
				{icon && <Icon icon={icon} size={15} tone={tone} />}
				<Text variant='label' tone={tone} numberOfLines={1} className='max-w-56'>
					{label}
				</Text>
				{trailingIcon && <Icon icon={trailingIcon} size={15} tone={tone} />}
			</View>
		</Touchable>
	)
}
