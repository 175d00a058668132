import type { ReactElement, ReactNode } from 'react'

/** Labelled values in a grid. A fact whose value is null or empty is left out. */
export function FactList({
	facts
}: {
	facts: { label: string; value: ReactNode }[]
}): ReactElement {
	return (
		<dl className='grid grid-cols-[repeat(auto-fill,minmax(9rem,1fr))] gap-x-4 gap-y-3'>
			{facts
				.filter(({ value }) => value || value === 0)
				.map(({ label, value }) => (
					<div key={label}>
						<dt className='text-caption text-foreground-muted'>{label}</dt>
						<dd className='mt-0.5 font-semibold'>{value}</dd>
					</div>
				))}
		</dl>
	)
}
