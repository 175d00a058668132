import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { useLanguage } from '@core/hooks/useLanguage'
import { useZodForm } from '@core/hooks/useZodForm'
import { type StaffInvitation, staffInvitationSchema } from '@core/jobs/staff'
import { LIMITS } from '@core/limits'

import { FormChips, FormDialog, FormTextField } from '@admin/components/ui'
import { useApiAction } from '@admin/hooks/useApiAction'
import { LANGUAGE_OPTIONS } from '@admin/i18n/language-options'

export function InvitationDialog({
	onInvited,
	onClose
}: {
	onInvited(): void
	onClose(): void
}): ReactElement {
	const { t } = useTranslation(['consoleRecruiters', 'account'])
	const runAction = useApiAction()
	const form = useZodForm(staffInvitationSchema, {
		defaultValues: { name: '', email: '', hospitalName: '', language: useLanguage() }
	})
	const { control } = form

	async function inviteStaff(invitation: StaffInvitation): Promise<void> {
		await runAction(
			'inviteStaff',
			invitation,
			t('invitation.sent', { email: invitation.email })
		)
		onInvited()
	}

	return (
		<FormDialog
			title={t('invitation.title')}
			description={t('invitation.description')}
			submitLabel={t('invitation.submit')}
			form={form}
			onSubmit={inviteStaff}
			onClose={onClose}
		>
			<FormTextField
				control={control}
				name='name'
				label={t('staff.name')}
				limit={LIMITS.nameLength}
			/>
			<FormTextField
				control={control}
				name='email'
				label={t('account:signIn.email')}
				inputMode='email'
			/>
			<FormTextField
				control={control}
				name='hospitalName'
				label={t('staff.hospital')}
				limit={LIMITS.organizationNameLength}
			/>
			<FormChips
				control={control}
				name='language'
				label={t('invitation.language')}
				options={LANGUAGE_OPTIONS}
			/>
		</FormDialog>
	)
}
