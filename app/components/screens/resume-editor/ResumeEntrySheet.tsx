import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useZodForm } from '@core/hooks/useZodForm'
import {
	MAX_ENTRY_NOTE_LENGTH,
	type ResumeEntry,
	resumeEntrySchema
} from '@core/jobs/resume.schema'
import { LIMITS } from '@core/limits'

import { Button, FormMonthField, FormTextField, Sheet } from '@/components/ui'
import { useConfirm } from '@/hooks/useConfirm'

interface ResumeEntrySheetProps {
	isOpen: boolean
	onClose(): void
	entry: ResumeEntry
	onSubmit(entry: ResumeEntry): void
	/** Null for an entry that is not in the resume yet. */
	onRemove: (() => void) | null
}

export function ResumeEntrySheet({
	entry,
	onSubmit,
	onRemove,
	...sheetProps
}: ResumeEntrySheetProps): ReactElement {
	const { t } = useTranslation(['jobs', 'common'])
	const confirm = useConfirm()
	const form = useZodForm(resumeEntrySchema, { values: entry })
	const { control } = form
	const { type } = entry

	const submitForm = form.handleSubmit(editedEntry => {
		onSubmit(editedEntry)
		sheetProps.onClose()
	})

	async function removeEntry(): Promise<void> {
		const isConfirmed = await confirm({
			title: t('resume.removeEntry'),
			confirmLabel: t('common:remove'),
			isDestructive: true
		})
		if (!isConfirmed) return
		onRemove?.()
		sheetProps.onClose()
	}

	return (
		<Sheet
			{...sheetProps}
			title={t(`entryTypes.${type}.title`)}
			isDirty={form.formState.isDirty}
			onClosed={() => form.reset()}
			footer={
				<View className='flex-row gap-2'>
					{onRemove && (
						<Button
							variant='danger'
							label={t('common:remove')}
							onPress={removeEntry}
							className='flex-1'
						/>
					)}
					<Button label={t('common:done')} onPress={submitForm} className='flex-1' />
				</View>
			}
		>
			<FormTextField
				control={control}
				name='org'
				label={t(`entryTypes.${type}.org`)}
				characterLimit={LIMITS.organizationNameLength}
			/>
			<FormTextField
				control={control}
				name='note'
				label={t('resume.note')}
				placeholder={t(`entryTypes.${type}.example`)}
				characterLimit={MAX_ENTRY_NOTE_LENGTH}
				isOptional
				multiline
			/>
			<FormMonthField
				control={control}
				name='from'
				label={t(type === 'licence' ? 'resume.issued' : 'resume.from')}
				isOptional
			/>
			{type !== 'licence' && (
				<FormMonthField
					control={control}
					name='to'
					label={t('resume.to')}
					hint={t('resume.toHint')}
					isOptional
				/>
			)}
		</Sheet>
	)
}
