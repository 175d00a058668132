import type { LucideIcon } from 'lucide-react'
import type { ReactElement, ReactNode } from 'react'

import type { Tone } from '@core/design/tones'

import { IconTile } from './IconTile'

interface EmptyStateProps {
	icon: LucideIcon
	tone?: Tone
	title: string
	message?: string
	/** A button or link for the next step. */
	action?: ReactNode
}

export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps): ReactElement {
	return (
		<div className='m-auto flex max-w-sm flex-col items-center gap-1.5 px-4 py-12 text-center'>
			<IconTile icon={icon} tone={tone} size='lg' />
			<h2 className='mt-2.5 text-headline font-bold'>{title}</h2>
			{message && <p className='text-secondary text-foreground-muted'>{message}</p>}
			{action && <div className='mt-3'>{action}</div>}
		</div>
	)
}
