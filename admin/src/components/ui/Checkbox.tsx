import type { ComponentProps, ReactElement } from 'react'

interface CheckboxProps extends Pick<ComponentProps<'input'>, 'ref' | 'disabled' | 'onBlur'> {
	label: string
	hint?: string
	isChecked: boolean
	onChange(isChecked: boolean): void
}

export function Checkbox({
	label,
	hint,
	isChecked,
	onChange,
	...props
}: CheckboxProps): ReactElement {
	return (
		<label className='flex cursor-pointer items-start gap-2.5 py-1 has-[:disabled]:cursor-default has-[:disabled]:opacity-60'>
			<input
				type='checkbox'
				checked={isChecked}
				onChange={event => onChange(event.target.checked)}
				className='mt-0.5 size-[18px] shrink-0 accent-primary'
				{...props}
			/>
			<span>
				{label}
				{hint && <span className='block text-caption text-foreground-muted'>{hint}</span>}
			</span>
		</label>
	)
}
