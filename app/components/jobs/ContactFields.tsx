import type { ReactElement } from 'react'
import type { Control, FieldPath } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import type { Contact } from '@core/jobs/contact.schema'

import { FormTextField } from '@/components/ui'

interface ContactFieldsProps<Values extends Contact, Output> {
	control: Control<Values, unknown, Output>
	/** Says who will see the details. */
	hint: string
}

export function ContactFields<Values extends Contact, Output>({
	control,
	hint
}: ContactFieldsProps<Values, Output>): ReactElement {
	const { t } = useTranslation('jobs')
	return (
		<>
			<FormTextField
				control={control}
				name={'contactEmail' as FieldPath<Values>}
				label={t('fields.contactEmail')}
				hint={hint}
				inputMode='email'
				autoComplete='email'
				autoCapitalize='none'
				autoCorrect={false}
			/>
			<FormTextField
				control={control}
				name={'contactPhone' as FieldPath<Values>}
				label={t('fields.contactPhone')}
				inputMode='tel'
				autoComplete='tel'
				isOptional
			/>
		</>
	)
}
