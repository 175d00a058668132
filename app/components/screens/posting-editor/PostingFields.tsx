import type { ReactElement } from 'react'
import type { Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { getLatestDeadline } from '@core/jobs/posting'
import { MAX_SALARY_TEXT_LENGTH, type PostingDetails } from '@core/jobs/posting.schema'
import { LIMITS } from '@core/limits'
import { SEOUL_TIME_ZONE } from '@core/time/seoul-date'

import { ContactFields } from '@/components/jobs/ContactFields'
import { FormDateField, FormPickerField, FormTextField, SectionHeader } from '@/components/ui'
import { usePostingOptions } from '@/hooks/jobs/usePostingOptions'
import { useToday } from '@/hooks/useToday'

const PICKED_FIELDS = ['department', 'region', 'hospitalSize'] as const

export function PostingFields({
	control
}: {
	control: Control<PostingDetails, unknown, PostingDetails>
}): ReactElement {
	const { t } = useTranslation('jobs')
	const options = usePostingOptions()
	const today = useToday(SEOUL_TIME_ZONE)

	return (
		<>
			<FormTextField
				control={control}
				name='title'
				label={t('editor.title')}
				placeholder={t('editor.titlePlaceholder')}
				characterLimit={LIMITS.titleLength}
			/>
			{PICKED_FIELDS.map(name => (
				<FormPickerField
					key={name}
					control={control}
					name={name}
					label={t(`fields.${name}`)}
					options={options[name]}
				/>
			))}
			<FormTextField
				control={control}
				name='salaryText'
				label={t('fields.salaryText')}
				placeholder={t('editor.salaryPlaceholder')}
				characterLimit={MAX_SALARY_TEXT_LENGTH}
			/>
			<FormDateField
				control={control}
				name='deadline'
				label={t('fields.deadline')}
				hint={t('editor.deadlineHint')}
				minDate={today}
				maxDate={getLatestDeadline(today)}
			/>
			<FormTextField
				control={control}
				name='body'
				label={t('fields.body')}
				placeholder={t('editor.bodyPlaceholder')}
				characterLimit={LIMITS.descriptionLength}
				multiline
			/>
			<SectionHeader label={t('detail.contact')} className='-mb-2' />
			<ContactFields control={control} hint={t('editor.contactHint')} />
		</>
	)
}
