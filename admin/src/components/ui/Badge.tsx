import type { LucideIcon } from 'lucide-react'
import type { ReactElement } from 'react'

import { cn } from '@core/design/cn'
import { TONE_TEXT_CLASSES, TONE_TINT_CLASSES, type Tone } from '@core/design/tones'

interface BadgeProps {
	label: string
	tone?: Tone
	icon?: LucideIcon
}

export function Badge({ label, tone = 'neutral', icon: Icon }: BadgeProps): ReactElement {
	return (
		<span
			className={cn(
				'inline-flex shrink-0 items-center gap-1 whitespace-nowrap rounded-lg px-2 py-[3px] text-caption font-semibold',
				TONE_TINT_CLASSES[tone],
				TONE_TEXT_CLASSES[tone]
			)}
		>
			{Icon && <Icon size={12} />}
			{label}
		</span>
	)
}
