import type { ComponentProps, ReactElement } from 'react'
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { cn } from '@core/design/cn'
import { useFormat } from '@core/hooks/useFormat'
import { countCharacters } from '@core/text/text'

import { Field, type FieldProps, INPUT_CLASSES } from './Field'
import { formatSeoulInput, parseSeoulInput } from './seoul-input'

export interface FormFieldProps<Values extends FieldValues, Output> extends Omit<
	FieldProps,
	'error'
> {
	control: Control<Values, unknown, Output>
	name: FieldPath<Values>
	disabled?: boolean
}

interface TextOptions extends Pick<
	ComponentProps<'input'>,
	'type' | 'placeholder' | 'autoComplete' | 'autoFocus' | 'inputMode'
> {
	/** Shows a counter. There is no `maxLength`, which would cut off a syllable that is being composed. */
	limit?: number
	/** Makes it a text area of this height. */
	rows?: number
}

function CharacterCounter({ text, limit }: { text: string; limit: number }): ReactElement {
	const { formatNumber } = useFormat()
	const length = countCharacters(text)
	return (
		<span className={cn('tabular-nums', length > limit && 'font-bold text-danger')}>
			{formatNumber(length)} / {formatNumber(limit)}
		</span>
	)
}

export function FormTextField<Values extends FieldValues, Output>({
	control,
	name,
	limit,
	label,
	isLabelHidden,
	isOptional,
	hint,
	annotation,
	className,
	...inputProps
}: FormFieldProps<Values, Output> & TextOptions): ReactElement {
	const { field, fieldState } = useController({ control, name })
	const text: string = field.value ?? ''
	const Input = inputProps.rows ? 'textarea' : 'input'
	return (
		<Field
			label={label}
			isLabelHidden={isLabelHidden}
			isOptional={isOptional}
			hint={hint}
			className={className}
			error={fieldState.error?.message}
			annotation={limit ? <CharacterCounter text={text} limit={limit} /> : annotation}
		>
			{attributes => (
				<Input
					autoComplete='off'
					{...attributes}
					{...field}
					{...inputProps}
					value={text}
					className={INPUT_CLASSES}
				/>
			)}
		</Field>
	)
}

/** The value is a number, or null while the field is empty. */
export function FormNumberField<Values extends FieldValues, Output>({
	control,
	name,
	disabled,
	step,
	...fieldProps
}: FormFieldProps<Values, Output> & { step?: number }): ReactElement {
	const { field, fieldState } = useController({ control, name })
	return (
		<Field {...fieldProps} error={fieldState.error?.message}>
			{attributes => (
				<input
					type='number'
					step={step}
					{...attributes}
					{...field}
					disabled={disabled}
					value={field.value ?? ''}
					onChange={({ target }) =>
						field.onChange(target.value === '' ? null : target.valueAsNumber)
					}
					className={INPUT_CLASSES}
				/>
			)}
		</Field>
	)
}

/** The value is in epoch milliseconds, or null while the field is incomplete. It is shown in Seoul time. */
export function FormDateTimeField<Values extends FieldValues, Output>({
	control,
	name,
	disabled,
	...fieldProps
}: FormFieldProps<Values, Output>): ReactElement {
	const { field, fieldState } = useController({ control, name })
	const { t } = useTranslation('console')
	return (
		<Field annotation={t('seoulTime')} {...fieldProps} error={fieldState.error?.message}>
			{attributes => (
				<input
					type='datetime-local'
					max='9999-12-31T23:59'
					{...attributes}
					{...field}
					disabled={disabled}
					value={formatSeoulInput(field.value ?? null)}
					onChange={({ target }) => field.onChange(parseSeoulInput(target.value))}
					className={INPUT_CLASSES}
				/>
			)}
		</Field>
	)
}
