import type { ReactElement } from 'react'
import { View } from 'react-native'

import { cn } from '@core/design/cn'

import type { IconComponent } from './Icon'
import { IconTile } from './IconTile'
import { SelectionMark } from './SelectionMark'
import { Text } from './Text'
import { Touchable } from './Touchable'

interface ChoiceCardProps {
	label: string
	description?: string
	icon?: IconComponent
	role?: 'radio' | 'checkbox'
	isSelected: boolean
	onPress: () => void
	className?: string
}

export function ChoiceCard({
	label,
	description,
	icon,
	role = 'radio',
	isSelected,
	onPress,
	className
}: ChoiceCardProps): ReactElement {
	return (
		<Touchable
			role={role}
			aria-label={label}
			aria-checked={isSelected}
			accessibilityHint={description}
			onPress={onPress}
			className={cn(
				'min-h-[52px] flex-row items-center gap-3 rounded-card border bg-surface px-4 py-3',
				isSelected ? 'border-primary-text' : 'border-border',
				className
			)}
		>
			<SelectionMark isSelected={isSelected} shape={role === 'radio' ? 'circle' : 'square'} />
			<View className='flex-1 gap-0.5'>
				<Text weight={isSelected || description ? 'semibold' : 'regular'}>{label}</Text>
				{!!description && (
					<Text variant='caption' tone='muted'>
						{description}
					</Text>
				)}
			</View>
			{icon && <IconTile icon={icon} size='sm' tone={isSelected ? 'primary' : 'neutral'} />}
		</Touchable>
	)
}
