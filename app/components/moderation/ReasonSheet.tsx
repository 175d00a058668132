import type { ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { useZodForm } from '@core/hooks/useZodForm'
import { LIMITS } from '@core/limits'
import { reasonFormSchema } from '@core/text/text.schema'

import { Button, ChoiceCard, FormTextField, Sheet } from '@/components/ui'

interface ReasonSheetProps {
	isOpen: boolean
	onClose(): void
	title: string
	/** Says who will read the reason. */
	hint: string
	presetReasons?: string[]
	submitLabel: string
	/** The sheet closes when this resolves, and keeps the text when it rejects. */
	onSubmit(reason: string): Promise<unknown>
}

/** Asks a moderator for the written reason of an action. */
export function ReasonSheet({
	hint,
	presetReasons = [],
	submitLabel,
	onSubmit,
	...sheetProps
}: ReasonSheetProps): ReactElement {
	const { t } = useTranslation('credentials')
	const form = useZodForm(reasonFormSchema, { defaultValues: { reason: '' } })
	const currentReason = useWatch({ control: form.control, name: 'reason' })
	const submitForm = form.handleSubmit(async ({ reason }) => {
		await onSubmit(reason)
		sheetProps.onClose()
	})

	return (
		<Sheet
			{...sheetProps}
			isDirty={form.formState.isDirty && !presetReasons.includes(currentReason)}
			onClosed={() => form.reset()}
			footer={<Button variant='danger' label={submitLabel} onPress={submitForm} />}
		>
			{presetReasons.map(reason => (
				<ChoiceCard
					key={reason}
					label={reason}
					isSelected={reason === currentReason}
					onPress={() => form.setValue('reason', reason, { shouldValidate: true })}
				/>
			))}
			<FormTextField
				control={form.control}
				name='reason'
				label={t('reason')}
				hint={hint}
				characterLimit={LIMITS.reasonLength}
				multiline
			/>
		</Sheet>
	)
}
