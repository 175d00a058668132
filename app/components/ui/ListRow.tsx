import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { cn } from '@core/design/cn'
import type { Tone } from '@core/design/tones'

import { Icon, type IconComponent } from './Icon'
import { IconTile } from './IconTile'
import { SelectionMark } from './SelectionMark'
import { Text } from './Text'
import { Touchable } from './Touchable'

export interface ListRowProps {
	title: string
	subtitle?: string | null
	/** Drawn in an icon tile of `tone`. */
	icon?: IconComponent
	tone?: Tone
	/** `sm` for settings and menus, `md` for content such as boards and events. */
	iconSize?: 'sm' | 'md'
	/** In place of the icon tile, such as an avatar. */
	leading?: ReactNode
	/** Passive content inside the touch target, such as a badge. */
	trailing?: ReactNode
	/** A control of its own after the touch target, such as a button. */
	accessory?: ReactNode
	/** When set, the row is a checkbox or radio button and ends in a selection mark. */
	isSelected?: boolean
	selectionRole?: 'checkbox' | 'radio'
	/** By default, a pressable row with nothing else at its end has a chevron. */
	hasChevron?: boolean
	onPress?: () => void
	onLongPress?: () => void
	disabled?: boolean
	accessibilityLabel?: string
	className?: string
}

/** It has no side padding: a `RowGroup` supplies it, and a full-width list adds `px-4`. */
export function ListRow({
	title,
	subtitle,
	icon,
	tone = 'neutral',
	iconSize = 'sm',
	leading,
	trailing,
	accessory,
	isSelected,
	selectionRole = 'checkbox',
	hasChevron,
	onPress,
	onLongPress,
	disabled,
	accessibilityLabel,
	className
}: ListRowProps): ReactElement {
	const isSelectable = isSelected !== undefined
	const isChevronVisible = hasChevron ?? (!!onPress && !trailing && !accessory && !isSelectable)
	const rowClasses = cn(
		'min-h-[52px] flex-1 flex-row items-center gap-3',
		subtitle ? 'py-2.5' : 'py-2',
		disabled && 'opacity-50'
	)

	const content = (
		<>
			{leading}
			{icon && <IconTile icon={icon} tone={tone} size={iconSize} />}
			{/* `trailing` moves below a lone title that does not fit beside it. */}
			<View className='flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1'>
				<View className={cn('gap-0.5', subtitle ? 'flex-1' : 'shrink grow')}>
					<Text weight='semibold' numberOfLines={3}>
						{title}
					</Text>
					{!!subtitle && (
						<Text variant='caption' tone='muted'>
							{subtitle}
						</Text>
					)}
				</View>
				{trailing}
			</View>
			{isSelectable && <SelectionMark isSelected={isSelected} />}
			{isChevronVisible && <Icon icon={ChevronRight} size={18} tone='muted' />}
		</>
	)

	return (
		<View className={cn('flex-row items-center gap-3', className)}>
			{onPress || onLongPress ? (
				<Touchable
					role={isSelectable ? selectionRole : 'button'}
					aria-label={accessibilityLabel}
					aria-checked={isSelected}
					disabled={disabled}
					onPress={onPress}
					onLongPress={onLongPress}
					className={rowClasses}
				>
					{content}
				</Touchable>
			) : (
				<View className={rowClasses}>{content}</View>
			)}
			{accessory}
		</View>
	)
}
