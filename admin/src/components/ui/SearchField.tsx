import { Search } from 'lucide-react'
import type { ReactElement } from 'react'

import { cn } from '@core/design/cn'

import { INPUT_CLASSES } from './Field'

interface SearchFieldProps {
	/** The accessible name and the placeholder. */
	label: string
	value: string
	onChange(value: string): void
	className?: string
}

export function SearchField({ label, value, onChange, className }: SearchFieldProps): ReactElement {
	return (
		<div className={cn('relative flex items-center', className)}>
			<Search
				size={18}
				className='pointer-events-none absolute left-3 text-foreground-muted'
			/>
			<input
				type='search'
				aria-label={label}
				placeholder={label}
				value={value}
				onChange={event => onChange(event.target.value)}
				className={cn(INPUT_CLASSES, 'pl-10')}
			/>
		</div>
	)
}
