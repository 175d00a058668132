import type { ReactElement } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { useZodForm } from '@core/hooks/useZodForm'
import {
	type Application,
	getNextStatuses,
	isFinalStatus,
	statusChangeSchema
} from '@core/jobs/application'
import { LIMITS } from '@core/limits'

import { Button, ChoiceCard, FormTextField, Sheet } from '@/components/ui'
import { useJobsApi } from '@/hooks/jobs/useJobsApi'
import { useConfirm } from '@/hooks/useConfirm'
import { useToast } from '@/hooks/useToast'

interface StatusChangeSheetProps {
	isOpen: boolean
	onClose(): void
	application: Application
}

export function StatusChangeSheet({
	application,
	...sheetProps
}: StatusChangeSheetProps): ReactElement {
	const { applicantId, applicantName, postingId } = application
	const { t } = useTranslation('jobs')
	const { showSuccess } = useToast()
	const confirm = useConfirm()
	const callApi = useJobsApi()
	const form = useZodForm(statusChangeSchema, { defaultValues: { note: '' } })
	const { field: statusField } = useController({ control: form.control, name: 'status' })
	const nextStatuses = getNextStatuses(application.status, 'recruiter')

	const submitForm = form.handleSubmit(async ({ status, note }) => {
		if (isFinalStatus(status)) {
			const isConfirmed = await confirm({
				title: t('review.finalTitle', {
					name: applicantName,
					status: t(`applicationStatus.${status}`)
				}),
				message: t('review.finalMessage'),
				isDestructive: status === 'rejected'
			})
			if (!isConfirmed) return
		}
		await callApi('setApplicationStatus', { postingId, applicantId, status, note })
		sheetProps.onClose()
		showSuccess(t('review.updated'))
	})

	return (
		<Sheet
			{...sheetProps}
			title={t('review.changeStatus')}
			subtitle={applicantName}
			isDirty={form.formState.dirtyFields.note}
			onClosed={() => form.reset()}
			footer={
				<Button
					label={t('review.submit')}
					disabled={!nextStatuses.includes(statusField.value)}
					onPress={submitForm}
				/>
			}
		>
			{nextStatuses.map(status => (
				<ChoiceCard
					key={status}
					label={t(`applicationStatus.${status}`)}
					description={isFinalStatus(status) ? t('review.finalHint') : undefined}
					isSelected={status === statusField.value}
					onPress={() => statusField.onChange(status)}
				/>
			))}
			<FormTextField
				control={form.control}
				name='note'
				label={t('review.note')}
				placeholder={
					statusField.value === 'interview' ? t('review.interviewPlaceholder') : undefined
				}
				hint={t('review.noteHint')}
				characterLimit={LIMITS.reasonLength}
				isOptional
				multiline
			/>
		</Sheet>
	)
}
