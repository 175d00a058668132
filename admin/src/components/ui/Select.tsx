import { ChevronDown } from 'lucide-react'
import type { ComponentProps, ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { cn } from '@core/design/cn'

import { Field, type FieldProps, INPUT_CLASSES } from './Field'

export interface Option<Value> {
	value: Value
	label: string
}

interface SelectProps<Value>
	extends FieldProps, Pick<ComponentProps<'select'>, 'ref' | 'disabled' | 'onBlur'> {
	/** A value may be a string, a number or null. */
	options: readonly Option<Value>[]
	value: Value
	onChange(value: Value): void
	isCompact?: boolean
}

export function Select<Value>({
	options,
	value,
	onChange,
	isCompact,
	ref,
	disabled,
	onBlur,
	...fieldProps
}: SelectProps<Value>): ReactElement {
	const { t } = useTranslation()
	const hasSelection = options.some(option => option.value === value)

	function selectOption(key: string): void {
		const option = options.find(candidate => String(candidate.value) === key)
		if (option) onChange(option.value)
	}

	return (
		<Field {...fieldProps}>
			{attributes => (
				<div className='relative flex items-center'>
					<select
						{...attributes}
						ref={ref}
						disabled={disabled}
						onBlur={onBlur}
						value={hasSelection ? String(value) : ''}
						onChange={event => selectOption(event.target.value)}
						className={cn(
							INPUT_CLASSES,
							'appearance-none truncate pr-8',
							isCompact && 'min-h-9 py-1 text-label'
						)}
					>
						{!hasSelection && (
							<option value='' disabled>
								{t('select')}
							</option>
						)}
						{options.map(option => (
							<option key={String(option.value)} value={String(option.value)}>
								{option.label}
							</option>
						))}
					</select>
					<ChevronDown
						size={16}
						className='pointer-events-none absolute right-2.5 text-foreground-muted'
					/>
				</div>
			)}
		</Field>
	)
}
