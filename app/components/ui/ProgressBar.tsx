import type { ReactElement } from 'react'
import { View } from 'react-native'

import { cn } from '@core/design/cn'
import { TONE_FILL_CLASSES, type Tone } from '@core/design/tones'

interface ProgressBarProps {
	/** From 0 to 1. */
	value: number
	/** A reference tick, from 0 to 1, such as an average. */
	marker?: number | null
	tone?: Tone
	accessibilityLabel: string
	className?: string
}

function toPercentage(fraction: number): number {
	return Math.round(Math.min(1, Math.max(0, fraction)) * 100)
}

export function ProgressBar({
	value,
	marker = null,
	tone = 'primary',
	accessibilityLabel,
	className
}: ProgressBarProps): ReactElement {
	const percentage = toPercentage(value)
	return (
		<View
			accessible
			role='progressbar'
			aria-label={accessibilityLabel}
			aria-valuemin={0}
			aria-valuemax={100}
			aria-valuenow={percentage}
			className={cn('h-1.5 rounded-full bg-foreground-muted/12', className)}
		>
			<View
				className={cn('h-full rounded-full', TONE_FILL_CLASSES[tone])}
				style={{ width: `${percentage}%` }}
			/>
			{marker !== null && (
				<View
					className='absolute -bottom-[3px] -top-[3px] -ml-px w-0.5 bg-foreground'
					style={{ left: `${toPercentage(marker)}%` }}
				/>
			)}
		</View>
	)
}
