import type { ReactElement } from 'react'

import type { Tone } from '@core/design/tones'

import { Card } from './Card'
import { Icon, type IconComponent } from './Icon'
import { Text } from './Text'

interface ShortcutTileProps {
	label: string
	icon: IconComponent
	tone?: Tone
	onPress: () => void
}

/** Tiles share the width of a `flex-row gap-2.5` parent. */
export function ShortcutTile({
	label,
	icon,
	tone = 'primary',
	onPress
}: ShortcutTileProps): ReactElement {
	return (
		<Card
			aria-label={label}
			onPress={onPress}
			className='min-h-[70px] flex-1 items-center gap-1 px-0.5 py-3'
		>
			<Icon icon={icon} size={22} tone={tone} />
			<Text variant='label' maxFontSizeMultiplier={1.3} className='text-center'>
				{label}
			</Text>
		</Card>
	)
}
