import { type ReactElement, useId } from 'react'
import { type FieldValues, FormProvider, useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { useConfirmDiscard } from '@admin/hooks/useConfirmDiscard'
import { useDiscardGuard } from '@admin/hooks/useDiscardGuard'

import { Button } from './Button'
import { Dialog, type DialogProps } from './Dialog'
import { Form, FormError, type FormProps, SubmitButton } from './Form'

interface FormDialogProps<Input extends FieldValues, Output>
	extends Omit<FormProps<Input, Output>, 'id'>, Omit<DialogProps, 'children' | 'role'> {
	/** The default is "Save". */
	submitLabel?: string
	isDestructive?: boolean
}

/** Closes once `onSubmit` resolves, and asks before discarding input. `footer` adds buttons at the start of its row. */
export function FormDialog<Input extends FieldValues, Output>({
	form,
	onSubmit,
	submitLabel,
	isDestructive,
	className,
	footer,
	children,
	onClose,
	...dialogProps
}: FormDialogProps<Input, Output>): ReactElement {
	const { t } = useTranslation()
	const formId = useId()
	const confirmDiscard = useConfirmDiscard()
	const { isDirty, isSubmitting } = useFormState({ control: form.control })
	useDiscardGuard(isDirty && !isSubmitting)

	async function requestClose(): Promise<void> {
		if (!isSubmitting && (!isDirty || (await confirmDiscard()))) onClose()
	}

	async function submitAndClose(values: Output): Promise<void> {
		await onSubmit(values)
		onClose()
	}

	return (
		<Dialog
			{...dialogProps}
			onClose={() => void requestClose()}
			footer={
				<FormProvider {...form}>
					<FormError />
					<div className='mr-auto flex gap-2.5'>{footer}</div>
					<Button
						variant='secondary'
						label={t('cancel')}
						onClick={() => void requestClose()}
					/>
					<SubmitButton
						form={formId}
						variant={isDestructive ? 'danger' : 'primary'}
						label={submitLabel ?? t('save')}
					/>
				</FormProvider>
			}
		>
			<Form id={formId} form={form} onSubmit={submitAndClose} className={className}>
				{children}
			</Form>
		</Dialog>
	)
}
