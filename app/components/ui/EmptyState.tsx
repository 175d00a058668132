import type { ReactElement } from 'react'
import { View } from 'react-native'

import { cn } from '@core/design/cn'
import type { Tone } from '@core/design/tones'

import { type Action, Button } from './Button'
import { Gradient } from './Gradient'
import type { IconComponent } from './Icon'
import { IconTile } from './IconTile'
import { StateText } from './StateText'

interface EmptyStateProps {
	icon: IconComponent
	tone?: Tone
	title: string
	/** Says what to do next. */
	message?: string
	action?: Action
	className?: string
}

export function EmptyState({
	icon,
	tone = 'primary',
	title,
	message,
	action,
	className
}: EmptyStateProps): ReactElement {
	return (
		<View
			className={cn(
				'items-center gap-1.5 overflow-hidden rounded-sheet border border-dashed border-border bg-surface px-6 py-7',
				className
			)}
		>
			{tone === 'primary' && <Gradient className='opacity-50' />}
			<IconTile icon={icon} tone={tone} size='lg' className='mb-1' />
			<StateText title={title} titleVariant='headline' message={message} />
			{action && <Button {...action} size='sm' className='-mb-1' />}
		</View>
	)
}
