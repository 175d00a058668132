import type { ReactElement, ReactNode } from 'react'

interface DetailPaneProps {
	title: string
	subtitle?: ReactNode
	badges?: ReactNode
	/** Buttons, which stay in view while the body scrolls. */
	footer?: ReactNode
	children: ReactNode
}

export function DetailPane({
	title,
	subtitle,
	badges,
	footer,
	children
}: DetailPaneProps): ReactElement {
	return (
		<section aria-label={title} className='flex min-h-0 flex-1 flex-col'>
			<div className='flex flex-wrap items-center gap-x-4 gap-y-2 px-6 pb-3 pt-6'>
				<div className='min-w-0 flex-1 basis-48'>
					<h2 className='text-title font-bold'>{title}</h2>
					<p className='mt-0.5 text-secondary text-foreground-muted'>{subtitle}</p>
				</div>
				<div className='flex flex-wrap items-center gap-1.5'>{badges}</div>
			</div>
			{/* Focusable, so that it scrolls from the keyboard when it holds no control. */}
			<div
				tabIndex={0}
				className='relative flex flex-1 flex-col gap-4 overflow-y-auto px-6 pt-1 -outline-offset-2 last:pb-6'
			>
				{children}
			</div>
			{footer && (
				<div className='flex flex-wrap items-center justify-end gap-3 px-6 pb-6 pt-4'>
					{footer}
				</div>
			)}
		</section>
	)
}
