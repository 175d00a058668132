import type { ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { useZodForm } from '@core/hooks/useZodForm'
import { LIMITS } from '@core/limits'
import { reasonFormSchema } from '@core/text/text.schema'

import { FormDialog, FormTextField } from '@admin/components/ui'

interface ReasonDialogProps {
	title: string
	description?: string
	/** Says who will read the reason. */
	hint: string
	presetReasons?: string[]
	submitLabel: string
	onSubmit(reason: string): Promise<unknown>
	onClose(): void
}

export function ReasonDialog({
	hint,
	presetReasons,
	onSubmit,
	...dialogProps
}: ReasonDialogProps): ReactElement {
	const { t } = useTranslation(['credentials', 'console'])
	const form = useZodForm(reasonFormSchema, { defaultValues: { reason: '' } })
	const reason = useWatch({ control: form.control, name: 'reason' })

	return (
		<FormDialog
			{...dialogProps}
			isDestructive
			form={form}
			onSubmit={values => onSubmit(values.reason)}
		>
			{presetReasons && (
				<div
					role='radiogroup'
					aria-label={t('console:presetReasons')}
					className='space-y-1.5'
				>
					{presetReasons.map(preset => (
						<label
							key={preset}
							className='flex cursor-pointer items-start gap-2.5 rounded-control border px-3 py-2.5 text-secondary hover:border-foreground-muted has-[:checked]:border-primary-text has-[:checked]:bg-primary-text/12'
						>
							<input
								type='radio'
								name='preset'
								checked={reason === preset}
								onChange={() =>
									form.setValue('reason', preset, { shouldValidate: true })
								}
								className='mt-0.5 size-4 shrink-0 accent-primary'
							/>
							{preset}
						</label>
					))}
				</div>
			)}
			<FormTextField
				control={form.control}
				name='reason'
				label={t('reason')}
				hint={hint}
				limit={LIMITS.reasonLength}
				rows={3}
			/>
		</FormDialog>
	)
}
