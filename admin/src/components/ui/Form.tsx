import {
	type KeyboardEvent,
	type ReactElement,
	type ReactNode,
	type SyntheticEvent,
	useRef
} from 'react'
import { type FieldValues, FormProvider, type UseFormReturn, useFormState } from 'react-hook-form'

import { cn } from '@core/design/cn'
import { useErrorMessage } from '@core/hooks/useErrorMessage'

import { Button, type ButtonProps } from './Button'
import { Notice } from './Notice'

/** Safari ends the composition before its keydown, and marks that key only with this code. */
const IME_KEY_CODE = 229

/** The Enter that completes a Hangul syllable must not also submit the form. */
function preventSubmitWhileComposing(event: KeyboardEvent): void {
	const isComposing = event.nativeEvent.isComposing || event.keyCode === IME_KEY_CODE
	if (isComposing && event.key === 'Enter' && event.target instanceof HTMLInputElement) {
		event.preventDefault()
	}
}

export interface FormProps<Input extends FieldValues, Output> {
	form: UseFormReturn<Input, unknown, Output>
	/** Receives the parsed values. A rejection keeps the input and is shown by `FormError`. */
	onSubmit(values: Output): unknown
	id?: string
	className?: string
	children?: ReactNode
}

export function Form<Input extends FieldValues, Output>({
	form,
	onSubmit,
	className,
	...props
}: FormProps<Input, Output>): ReactElement {
	const getErrorMessage = useErrorMessage()
	const isSubmittingRef = useRef(false)

	async function submitForm(event: SyntheticEvent): Promise<void> {
		event.preventDefault()
		// React bubbles through portals, so a dialog's form would also submit the page's.
		event.stopPropagation()
		if (isSubmittingRef.current) return
		isSubmittingRef.current = true
		try {
			await form.handleSubmit(values => onSubmit(values))()
		} catch (error) {
			form.setError('root', { message: getErrorMessage(error) })
		} finally {
			isSubmittingRef.current = false
		}
	}

	return (
		<FormProvider {...form}>
			<form
				noValidate
				onSubmit={submitForm}
				onKeyDown={preventSubmitWhileComposing}
				className={cn('flex flex-col gap-4', className)}
				{...props}
			/>
		</FormProvider>
	)
}

/** Why the last submission of the enclosing `Form` failed. */
export function FormError(): ReactElement | null {
	const message = useFormState().errors.root?.message
	return message ? <Notice tone='danger' message={message} className='w-full' /> : null
}

export function SubmitButton(props: Omit<ButtonProps, 'onClick'>): ReactElement {
	return <Button type='submit' isLoading={useFormState().isSubmitting} {...props} />
}
