import type { ReactElement } from 'react'
import { View } from 'react-native'

import { cn } from '@core/design/cn'
import { TONE_TINT_CLASSES, type Tone } from '@core/design/tones'

import { Icon, type IconComponent } from './Icon'
import { Text } from './Text'

interface BadgeProps {
	label: string
	tone?: Tone
	icon?: IconComponent
	className?: string
}

/** A status or tag. In a column, add `self-start` so that it does not stretch. */
export function Badge({ label, tone = 'neutral', icon, className }: BadgeProps): ReactElement {
	return (
		<View
			className={cn(
				'max-w-full flex-row items-center gap-1 rounded-lg px-2 py-[3px]',
				TONE_TINT_CLASSES[tone],
				className
			)}
		>
			{icon && <Icon icon={icon} size={12} tone={tone} />}
			<Text
				variant='caption'
				weight='semibold'
				tone={tone}
				numberOfLines={1}
				maxFontSizeMultiplier={1.4}
				className='shrink'
			>
				{label}
			</Text>
		</View>
	)
}
