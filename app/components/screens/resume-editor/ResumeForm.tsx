import Lock from 'lucide-react-native/icons/lock'
import type { ReactElement } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { useZodForm } from '@core/hooks/useZodForm'
import { type ResumeSnapshot, buildResumeSnapshot } from '@core/jobs/resume'
import {
	MAX_INTRODUCTION_LENGTH,
	type ResumeContent,
	resumeContentSchema
} from '@core/jobs/resume.schema'

import { ContactFields } from '@/components/jobs/ContactFields'
import { ResumeSheet } from '@/components/jobs/ResumeSheet'
import { FormBody, ScreenFooter } from '@/components/layout'
import { Button, FieldError, FormTextField, Notice } from '@/components/ui'
import { useSaveResume } from '@/hooks/jobs/useResume'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useCurrentUser } from '@/hooks/useCurrentUser'
import { useDiscardGuard } from '@/hooks/useDiscardGuard'
import { useSheetSubject } from '@/hooks/useSheetSubject'
import { useToast } from '@/hooks/useToast'

import { ResumeEntriesField } from './ResumeEntriesField'

export function ResumeForm({ content }: { content: ResumeContent }): ReactElement {
	const { t } = useTranslation(['jobs', 'common'])
	const { showError, showSuccess } = useToast()
	const navigation = useAppNavigation()
	const user = useCurrentUser()
	const saveResume = useSaveResume()
	const preview = useSheetSubject<ResumeSnapshot>()
	const form = useZodForm(resumeContentSchema, { defaultValues: content })
	const { control } = form
	const { field: entriesField, fieldState: entriesState } = useController({
		control,
		name: 'entries'
	})
	const { allowLeave } = useDiscardGuard(form.formState.isDirty)

	function reportInvalidFields(): void {
		showError(t('fields.invalid'))
	}

	const previewResume = form.handleSubmit(
		values => preview.openSheet(buildResumeSnapshot(user, values)),
		reportInvalidFields
	)
	const submitForm = form.handleSubmit(async values => {
		await saveResume(values)
		showSuccess(t('resume.saved'))
		allowLeave()
		navigation.goBack()
	}, reportInvalidFields)

	return (
		<>
			<FormBody>
				<Notice icon={Lock} tone='primary' message={t('resume.privacy')} />
				<ContactFields control={control} hint={t('resume.contactHint')} />
				<FormTextField
					control={control}
					name='introduction'
					label={t('resume.introduction')}
					placeholder={t('resume.introductionPlaceholder')}
					characterLimit={MAX_INTRODUCTION_LENGTH}
					isOptional
					multiline
				/>
				{entriesState.invalid && <FieldError message={t('resume.entryRequired')} />}
				<ResumeEntriesField entries={entriesField.value} onChange={entriesField.onChange} />
			</FormBody>
			<ScreenFooter className='flex-row'>
				<Button
					variant='secondary'
					label={t('resume.preview')}
					onPress={previewResume}
					className='flex-1'
				/>
				<Button label={t('common:save')} onPress={submitForm} className='flex-1' />
			</ScreenFooter>
			<ResumeSheet
				{...preview.sheetProps}
				title={t('preview.title')}
				resume={preview.subject}
			/>
		</>
	)
}
