import type { ReactElement } from 'react'

import { cn } from '@core/design/cn'

import { Button, type ButtonProps } from './Button'
import type { Option } from './Select'

export function Chip({
	isSelected,
	...props
}: ButtonProps & { isSelected: boolean }): ReactElement {
	return (
		<Button
			size='sm'
			variant={isSelected ? 'primary' : 'secondary'}
			aria-pressed={isSelected}
			className={cn(!isSelected && 'text-foreground-muted hover:text-foreground')}
			{...props}
		/>
	)
}

interface ChipGroupProps<Value> {
	/** For screen readers. */
	label: string
	options: readonly Option<Value>[]
	value: Value
	onChange(value: Value): void
}

/** One choice of a few, such as a list's status filter. */
export function ChipGroup<Value>({
	label,
	options,
	value,
	onChange
}: ChipGroupProps<Value>): ReactElement {
	return (
		<div role='group' aria-label={label} className='flex flex-wrap gap-1.5'>
			{options.map(option => (
				<Chip
					key={String(option.value)}
					label={option.label}
					isSelected={option.value === value}
					onClick={() => onChange(option.value)}
				/>
			))}
		</div>
	)
}
