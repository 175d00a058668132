import Eye from 'lucide-react-native/icons/eye'
import type { ReactElement } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useZodForm } from '@core/hooks/useZodForm'
import { LIMITS } from '@core/limits'
import { reportDetailsSchema } from '@core/moderation/moderation.contract'
import { REPORT_REASONS, type ReportTarget } from '@core/moderation/report'

import { Button, FormTextField, ListRow, Notice, Sheet } from '@/components/ui'
import { useSession } from '@/hooks/useSession'
import { useToast } from '@/hooks/useToast'

export interface ReportSubject {
	target: ReportTarget
	/** For a message: its base64 plaintext envelope. */
	revealedEnvelope?: string
}

interface ReportSheetProps {
	/** The sheet is open while this is set. */
	subject: ReportSubject | null
	onClose(): void
}

export function ReportSheet({ subject, onClose }: ReportSheetProps): ReactElement {
	const { t } = useTranslation('moderation')
	const { showInfo, showSuccess } = useToast()
	const { callApi } = useSession()
	const form = useZodForm(reportDetailsSchema, { defaultValues: { note: '' } })
	const { field: reasonField } = useController({ control: form.control, name: 'reason' })

	const submitForm = form.handleSubmit(async details => {
		if (!subject) return
		const { isDuplicate } = await callApi('createReport', { ...subject, ...details })
		onClose()
		if (isDuplicate) showInfo(t('sheet.duplicate'))
		else showSuccess(t('sheet.sent'))
	})

	return (
		<Sheet
			isOpen={subject !== null}
			onClose={onClose}
			onClosed={() => form.reset()}
			isDirty={form.formState.dirtyFields.note}
			title={t('sheet.title')}
			subtitle={t('sheet.subtitle')}
			footer={
				<Button
					label={t('sheet.submit')}
					disabled={!reasonField.value}
					onPress={submitForm}
				/>
			}
		>
			{subject?.target.type === 'message' && (
				<Notice icon={Eye} message={t('sheet.messageNotice')} />
			)}
			<View role='radiogroup'>
				{REPORT_REASONS.map(reason => (
					<ListRow
						key={reason}
						title={t(`reasons.${reason}`)}
						selectionRole='radio'
						isSelected={reasonField.value === reason}
						onPress={() => reasonField.onChange(reason)}
					/>
				))}
			</View>
			<FormTextField
				control={form.control}
				name='note'
				label={t('sheet.note')}
				characterLimit={LIMITS.reasonLength}
				isOptional
				multiline
			/>
		</Sheet>
	)
}
