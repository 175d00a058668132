import type { ReactElement, ReactNode } from 'react'

/** A titled part of a detail pane. */
export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
	return (
		<section className='flex flex-col gap-2.5 pt-1'>
			<h3 className='text-label font-semibold text-foreground-muted'>{title}</h3>
			{children}
		</section>
	)
}
