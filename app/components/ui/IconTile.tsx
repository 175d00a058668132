import type { ReactElement } from 'react'
import { View } from 'react-native'

import { cn } from '@core/design/cn'
import { TONE_TINT_CLASSES, type Tone } from '@core/design/tones'

import { Icon, type IconComponent } from './Icon'

const SIZES = {
	sm: { className: 'h-9 w-9 rounded-[10px]', iconSize: 18 },
	md: { className: 'h-[42px] w-[42px] rounded-control', iconSize: 20 },
	lg: { className: 'h-14 w-14 rounded-card', iconSize: 26 },
	xl: { className: 'h-[88px] w-[88px] rounded-sheet', iconSize: 42 }
}

interface IconTileProps {
	icon: IconComponent
	tone?: Tone
	/** 36, 42, 56 or 88 points. */
	size?: keyof typeof SIZES
	className?: string
}

/** A coloured outline icon on a tint of its colour. */
export function IconTile({
	icon,
	tone = 'primary',
	size = 'md',
	className
}: IconTileProps): ReactElement {
	return (
		<View
			className={cn(
				'items-center justify-center',
				SIZES[size].className,
				TONE_TINT_CLASSES[tone],
				className
			)}
		>
			<Icon icon={icon} tone={tone} size={SIZES[size].iconSize} />
		</View>
	)
}
