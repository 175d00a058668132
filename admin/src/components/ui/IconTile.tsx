import type { LucideIcon } from 'lucide-react'
import type { ReactElement } from 'react'

import { cn } from '@core/design/cn'
import { TONE_TEXT_CLASSES, TONE_TINT_CLASSES, type Tone } from '@core/design/tones'

interface IconTileProps {
	icon: LucideIcon
	tone?: Tone
	size?: 'md' | 'lg'
}

export function IconTile({
	icon: Icon,
	tone = 'primary',
	size = 'md'
}: IconTileProps): ReactElement {
	return (
		<span
			className={cn(
				'grid shrink-0 place-items-center',
				size === 'lg' ? 'size-14 rounded-card' : 'size-10 rounded-control',
				TONE_TINT_CLASSES[tone],
				TONE_TEXT_CLASSES[tone]
			)}
		>
			<Icon size={size === 'lg' ? 26 : 20} />
		</span>
	)
}
