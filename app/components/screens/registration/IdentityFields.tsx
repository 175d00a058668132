import GraduationCap from 'lucide-react-native/icons/graduation-cap'
import Stethoscope from 'lucide-react-native/icons/stethoscope'
import type { ReactElement } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { MEMBER_ROLES } from '@core/account/user'
import { useLanguage } from '@core/hooks/useLanguage'
import { useSpecialtyOptions } from '@core/hooks/useSpecialtyOptions'
import { LIMITS } from '@core/limits'
import { MEDICAL_SCHOOLS } from '@core/reference/medical-schools'

import { ChoiceCard, Field, FormPickerField, FormTextField, PickerField } from '@/components/ui'

import type { RegistrationControl } from './registration.schema'

const ROLE_ICONS = { doctor: Stethoscope, student: GraduationCap }
const NO_SPECIALTY = 'none'

interface FieldsProps {
	control: RegistrationControl
}

export function IdentityFields({ control }: FieldsProps): ReactElement {
	const { t } = useTranslation(['credentials', 'directory'])
	const { field: roleField } = useController({ control, name: 'details.role' })

	return (
		<>
			<FormTextField
				control={control}
				name='details.name'
				label={t('form.name')}
				hint={t('form.nameHint')}
				autoComplete='name'
				characterLimit={LIMITS.nameLength}
			/>
			<Field label={t('directory:fields.role')}>
				<View role='radiogroup' className='gap-2'>
					{MEMBER_ROLES.map(role => (
						<ChoiceCard
							key={role}
							icon={ROLE_ICONS[role]}
							label={t(`directory:roles.${role}`)}
							isSelected={roleField.value === role}
							onPress={() => roleField.onChange(role)}
						/>
					))}
				</View>
			</Field>
			{roleField.value === 'doctor' ? (
				<DoctorFields control={control} />
			) : (
				<StudentFields control={control} />
			)}
			<FormTextField
				control={control}
				name='details.affiliation'
				label={t('directory:fields.affiliation')}
				hint={t('form.affiliationHint')}
				characterLimit={LIMITS.organizationNameLength}
				isOptional
			/>
		</>
	)
}

function DoctorFields({ control }: FieldsProps): ReactElement {
	const { t } = useTranslation(['credentials', 'directory'])
	const { field } = useController({ control, name: 'details.specialty' })
	const options = [
		{
			value: NO_SPECIALTY,
			label: t('noSpecialty'),
			description: t('form.noSpecialtyDescription')
		},
		...useSpecialtyOptions()
	]

	return (
		<>
			<FormTextField
				control={control}
				name='details.number'
				label={t('numberLabel.licence')}
				placeholder='123456'
				inputMode='numeric'
			/>
			<PickerField
				label={t('directory:fields.specialty')}
				hint={t('form.specialtyHint')}
				options={options}
				value={field.value ?? NO_SPECIALTY}
				onChange={value => field.onChange(value === NO_SPECIALTY ? null : value)}
			/>
		</>
	)
}

function StudentFields({ control }: FieldsProps): ReactElement {
	const { t } = useTranslation(['credentials', 'directory'])
	const language = useLanguage()
	const options = MEDICAL_SCHOOLS.map(names => ({
		value: names.ko,
		label: names[language]
	})).sort((first, second) => first.label.localeCompare(second.label))

	return (
		<>
			<FormPickerField
				control={control}
				name='details.school'
				label={t('directory:fields.school')}
				options={options}
				allowsCustomValue
			/>
			<FormTextField
				control={control}
				name='details.number'
				label={t('numberLabel.enrolment')}
				autoCapitalize='characters'
				autoCorrect={false}
			/>
		</>
	)
}
