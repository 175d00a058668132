import { CircleCheck, Info, type LucideIcon, TriangleAlert } from 'lucide-react'
import type { ReactElement, ReactNode } from 'react'

import { cn } from '@core/design/cn'
import { TONE_TEXT_CLASSES, TONE_TINT_CLASSES, type Tone } from '@core/design/tones'

const TONE_ICONS: Partial<Record<Tone, LucideIcon>> = {
	success: CircleCheck,
	warning: TriangleAlert,
	danger: TriangleAlert
}

interface NoticeProps {
	message: string
	tone?: Tone
	icon?: LucideIcon
	action?: ReactNode
	className?: string
}

export function Notice({
	message,
	tone = 'info',
	icon,
	action,
	className
}: NoticeProps): ReactElement {
	const Icon = icon ?? TONE_ICONS[tone] ?? Info
	return (
		<div
			role={tone === 'danger' ? 'alert' : undefined}
			className={cn(
				'flex items-center gap-2 rounded-control px-3 py-2.5 text-label',
				TONE_TINT_CLASSES[tone],
				TONE_TEXT_CLASSES[tone],
				className
			)}
		>
			<Icon size={16} className='shrink-0' />
			<p className='min-w-0 flex-1 whitespace-pre-line'>{message}</p>
			{action}
		</div>
	)
}
