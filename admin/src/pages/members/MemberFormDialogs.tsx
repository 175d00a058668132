import type { ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import type { z } from 'zod'

import { useZodForm } from '@core/hooks/useZodForm'
import { LIMITS } from '@core/limits'
import {
	emailChangeSchema,
	pointAdjustmentSchema,
	recruiterGrantSchema
} from '@core/members/member.schema'

import { FormDialog, FormNumberField, FormTextField } from '@admin/components/ui'

interface ActionDialogProps<Values> {
	title: string
	description: string
	submitLabel: string
	onSubmit(values: Values): Promise<void>
	onClose(): void
}

export function EmailDialog(
	props: ActionDialogProps<z.output<typeof emailChangeSchema>>
): ReactElement {
	const { t } = useTranslation(['consoleMembers', 'console', 'credentials'])
	const form = useZodForm(emailChangeSchema, { defaultValues: { email: '', reason: '' } })
	return (
		<FormDialog {...props} form={form}>
			<FormTextField
				control={form.control}
				name='email'
				label={t('newEmail')}
				inputMode='email'
			/>
			<FormTextField
				control={form.control}
				name='reason'
				label={t('credentials:reason')}
				hint={t('console:auditHint')}
				limit={LIMITS.reasonLength}
				rows={2}
			/>
		</FormDialog>
	)
}

export function PointsDialog({
	balance,
	...props
}: ActionDialogProps<z.output<typeof pointAdjustmentSchema>> & { balance: number }): ReactElement {
	const { t } = useTranslation(['consoleMembers', 'credentials'])
	const form = useZodForm(pointAdjustmentSchema, {
		defaultValues: { delta: undefined, reason: '' }
	})
	return (
		<FormDialog {...props} form={form}>
			<FormNumberField
				control={form.control}
				name='delta'
				label={t('pointChange')}
				hint={t('pointChangeHint', { balance })}
			/>
			<FormTextField
				control={form.control}
				name='reason'
				label={t('credentials:reason')}
				hint={t('ledgerReasonHint')}
				limit={LIMITS.reasonLength}
			/>
		</FormDialog>
	)
}

export function HospitalDialog(
	props: ActionDialogProps<z.output<typeof recruiterGrantSchema>>
): ReactElement {
	const { t } = useTranslation('consoleMembers')
	const form = useZodForm(recruiterGrantSchema, { defaultValues: { hospitalName: '' } })
	return (
		<FormDialog {...props} form={form}>
			<FormTextField
				control={form.control}
				name='hospitalName'
				label={t('recruitsFor')}
				limit={LIMITS.organizationNameLength}
			/>
		</FormDialog>
	)
}

/** A form without fields, so that a refusal such as `last-moderator` shows inside the dialog. */
export function PlainActionDialog(props: ActionDialogProps<object>): ReactElement {
	return <FormDialog {...props} form={useForm()} />
}
