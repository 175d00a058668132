import type { ReactElement } from 'react'

/** `fraction` runs from 0 to 1. `label` is for screen readers. */
export function ProgressBar({
	label,
	fraction
}: {
	label: string
	fraction: number
}): ReactElement {
	const percentage = Math.round(fraction * 100)
	return (
		<div
			role='progressbar'
			aria-label={label}
			aria-valuenow={percentage}
			className='h-2 overflow-hidden rounded-full bg-foreground-muted/12'
		>
			<div
				className='h-full rounded-full bg-primary motion-safe:transition-[width]'
				style={{ width: `${percentage}%` }}
			/>
		</div>
	)
}
