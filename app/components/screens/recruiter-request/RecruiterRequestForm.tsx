import Hospital from 'lucide-react-native/icons/hospital'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useZodForm } from '@core/hooks/useZodForm'
import { createId } from '@core/id'
import { type RecruiterRequest, recruiterRequestDetailsSchema } from '@core/jobs/recruiter-request'
import { LIMITS } from '@core/limits'

import { FormBody, ScreenFooter } from '@/components/layout'
import { Button, EmptyState, FormTextField, Notice } from '@/components/ui'
import { useJobsApi } from '@/hooks/jobs/useJobsApi'
import { useCurrentUser } from '@/hooks/useCurrentUser'
import { useDiscardGuard } from '@/hooks/useDiscardGuard'
import { useToast } from '@/hooks/useToast'

export function RecruiterRequestForm({
	previousRequest
}: {
	previousRequest: RecruiterRequest | null
}): ReactElement {
	const { t } = useTranslation('jobs')
	const { showSuccess } = useToast()
	const { latestCredential } = useCurrentUser()
	const callApi = useJobsApi()
	const [requestId] = useState(createId)
	const { control, formState, handleSubmit } = useZodForm(recruiterRequestDetailsSchema, {
		defaultValues: {
			hospitalName: previousRequest?.hospitalName ?? latestCredential?.affiliation ?? '',
			note: previousRequest?.note ?? ''
		}
	})
	const { isDirty, isSubmitSuccessful } = formState
	useDiscardGuard(isDirty && !isSubmitSuccessful)

	const submitForm = handleSubmit(async details => {
		await callApi('requestRecruiterRights', { ...details, requestId })
		showSuccess(t('request.submitted'))
	})

	return (
		<>
			<FormBody>
				{previousRequest?.declineReason ? (
					<Notice
						tone='danger'
						title={t('request.declinedTitle')}
						message={previousRequest.declineReason}
					/>
				) : (
					<EmptyState
						icon={Hospital}
						title={t('request.introTitle')}
						message={t('request.introMessage')}
					/>
				)}
				<FormTextField
					control={control}
					name='hospitalName'
					label={t('request.hospitalName')}
					hint={t('request.hospitalHint')}
					characterLimit={LIMITS.organizationNameLength}
				/>
				<FormTextField
					control={control}
					name='note'
					label={t('request.note')}
					placeholder={t('request.notePlaceholder')}
					hint={t('request.noteHint')}
					characterLimit={LIMITS.reasonLength}
					multiline
				/>
			</FormBody>
			<ScreenFooter>
				<Button
					label={t('request.submit')}
					disabled={isSubmitSuccessful}
					onPress={submitForm}
				/>
			</ScreenFooter>
		</>
	)
}
