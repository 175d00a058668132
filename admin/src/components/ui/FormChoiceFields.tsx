import { Check } from 'lucide-react'
import type { ReactElement } from 'react'
import { type FieldValues, useController } from 'react-hook-form'

import { Checkbox } from './Checkbox'
import { Chip } from './Chip'
import { Field } from './Field'
import type { FormFieldProps } from './FormInputFields'
import { type Option, Select } from './Select'

interface ChoiceFieldProps<Values extends FieldValues, Output> extends FormFieldProps<
	Values,
	Output
> {
	options: readonly Option<unknown>[]
}

export function FormSelect<Values extends FieldValues, Output>({
	control,
	name,
	...props
}: ChoiceFieldProps<Values, Output>): ReactElement {
	const { field, fieldState } = useController({ control, name })
	return <Select {...field} {...props} error={fieldState.error?.message} />
}

export function FormCheckbox<Values extends FieldValues, Output>({
	control,
	name,
	...props
}: Pick<
	FormFieldProps<Values, Output>,
	'control' | 'name' | 'label' | 'hint' | 'disabled'
>): ReactElement {
	const { value, ...field } = useController({ control, name }).field
	return <Checkbox {...field} {...props} isChecked={value} />
}

/** Several choices when the field's value is an array, and otherwise one. */
export function FormChips<Values extends FieldValues, Output>({
	control,
	name,
	options,
	disabled,
	...fieldProps
}: ChoiceFieldProps<Values, Output>): ReactElement {
	const { field, fieldState } = useController({ control, name })
	const isMultiple = Array.isArray(field.value)
	const selectedValues: unknown[] = isMultiple ? field.value : [field.value]

	function selectValue(value: unknown): void {
		if (!isMultiple) field.onChange(value)
		else if (selectedValues.includes(value))
			field.onChange(selectedValues.filter(other => other !== value))
		else field.onChange([...selectedValues, value])
	}

	return (
		<Field {...fieldProps} error={fieldState.error?.message}>
			{attributes => (
				<div role='group' {...attributes} className='flex flex-wrap gap-1.5'>
					{options.map(({ value, label }, index) => (
						<Chip
							key={String(value)}
							ref={index === 0 ? field.ref : undefined}
							label={label}
							icon={isMultiple && selectedValues.includes(value) ? Check : undefined}
							isSelected={selectedValues.includes(value)}
							disabled={disabled}
							onClick={() => selectValue(value)}
						/>
					))}
				</div>
			)}
		</Field>
	)
}
