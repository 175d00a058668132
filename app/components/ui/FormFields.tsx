import type { ReactElement } from 'react'
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form'

import { Checkbox, type CheckboxProps } from './Checkbox'
import { DateField, type DateFieldProps } from './DateField'
import { MonthField, type MonthFieldProps } from './MonthField'
import { PickerField, type PickerFieldProps } from './PickerField'
import { SwitchRow, type SwitchRowProps } from './SwitchRow'
import { TextField, type TextFieldProps } from './TextField'

interface Binding<Values extends FieldValues, Output> {
	control: Control<Values, unknown, Output>
	name: FieldPath<Values>
}

/** A control's props, with `control` and `name` in place of its value, change handler and error. */
type BoundProps<Props, Values extends FieldValues, Output> = Binding<Values, Output> &
	Omit<Props, 'value' | 'onChange' | 'onChangeText' | 'onBlur' | 'error'>

type PickerBinding = Pick<DateFieldProps, 'value' | 'onChange' | 'onClear' | 'error'>

/** An optional picker gets a clear button, which stores `null`. */
function usePickerBinding<Values extends FieldValues, Output>(
	binding: Binding<Values, Output>,
	isOptional = false
): PickerBinding {
	const { field, fieldState } = useController(binding)
	return {
		value: field.value ?? null,
		onChange: field.onChange,
		onClear: isOptional ? (): void => field.onChange(null) : undefined,
		error: fieldState.error?.message
	}
}

export function FormTextField<Values extends FieldValues, Output>({
	control,
	name,
	...props
}: BoundProps<TextFieldProps, Values, Output>): ReactElement {
	const {
		field: { ref, value, onChange, onBlur },
		fieldState
	} = useController({ control, name })
	return (
		<TextField
			{...props}
			ref={ref}
			value={value ?? ''}
			onChangeText={onChange}
			onBlur={onBlur}
			error={fieldState.error?.message}
		/>
	)
}

export function FormPickerField<Values extends FieldValues, Output>({
	control,
	name,
	...props
}: BoundProps<PickerFieldProps<string>, Values, Output>): ReactElement {
	const binding = usePickerBinding({ control, name }, props.isOptional)
	return <PickerField {...binding} {...props} />
}

export function FormDateField<Values extends FieldValues, Output>({
	control,
	name,
	...props
}: BoundProps<DateFieldProps, Values, Output>): ReactElement {
	const binding = usePickerBinding({ control, name }, props.isOptional)
	return <DateField {...binding} {...props} />
}

export function FormMonthField<Values extends FieldValues, Output>({
	control,
	name,
	...props
}: BoundProps<MonthFieldProps, Values, Output>): ReactElement {
	const binding = usePickerBinding({ control, name }, props.isOptional)
	return <MonthField {...binding} {...props} />
}

export function FormCheckbox<Values extends FieldValues, Output>({
	control,
	name,
	...props
}: BoundProps<CheckboxProps, Values, Output>): ReactElement {
	const { field, fieldState } = useController({ control, name })
	return (
		<Checkbox
			{...props}
			value={field.value === true}
			onChange={field.onChange}
			error={fieldState.error?.message}
		/>
	)
}

export function FormSwitchRow<Values extends FieldValues, Output>({
	control,
	name,
	...props
}: BoundProps<SwitchRowProps, Values, Output>): ReactElement {
	const { field } = useController({ control, name })
	return <SwitchRow {...props} value={field.value === true} onChange={field.onChange} />
}
