import type { ReactElement } from 'react'
import type { Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { MEMBER_ROLES } from '@core/account/user'
import { useSpecialtyOptions } from '@core/hooks/useSpecialtyOptions'
import { LIMITS } from '@core/limits'
import { SURVEY_LIMITS, type SurveyDetails } from '@core/surveys/survey.schema'

import { Card, FormChips, FormNumberField, FormTextField } from '@admin/components/ui'

export function SurveySettings({ control }: { control: Control<SurveyDetails> }): ReactElement {
	const { t } = useTranslation(['consoleSurveys', 'console'])
	const specialtyOptions = useSpecialtyOptions()

	return (
		<Card className='flex flex-col gap-4'>
			<FormTextField
				control={control}
				name='title'
				label={t('fields.title')}
				limit={LIMITS.titleLength}
			/>
			<FormTextField
				isOptional
				control={control}
				name='description'
				label={t('fields.description')}
				rows={2}
				limit={SURVEY_LIMITS.descriptionLength}
			/>
			<div className='grid gap-3 sm:grid-cols-3'>
				<FormNumberField control={control} name='reward' label={t('fields.reward')} />
				<FormNumberField control={control} name='quota' label={t('fields.quota')} />
				<FormTextField
					control={control}
					name='closingDate'
					type='date'
					label={t('fields.closingDate')}
					annotation={t('console:seoulTime')}
				/>
			</div>
			<FormChips
				control={control}
				name='eligibleRoles'
				label={t('fields.roles')}
				annotation={t('fields.eligibilityHint')}
				options={MEMBER_ROLES.map(value => ({ value, label: t(`roles.${value}`) }))}
			/>
			<FormChips
				control={control}
				name='eligibleSpecialties'
				label={t('fields.specialties')}
				annotation={t('fields.eligibilityHint')}
				options={specialtyOptions}
			/>
		</Card>
	)
}
