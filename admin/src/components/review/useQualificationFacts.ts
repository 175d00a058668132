import { useTranslation } from 'react-i18next'

import type { CredentialSummary } from '@core/credentials/credential'
import type { MemberDescription } from '@core/directory/member-subtitle'
import { useLanguage } from '@core/hooks/useLanguage'
import { getSchoolName } from '@core/reference/medical-schools'

/** The role, number and specialty or school, for a `FactList`. */
export function useQualificationFacts(
	{ role, specialty, school }: MemberDescription,
	credential: CredentialSummary | null
): { label: string; value: string | null }[] {
	const { t } = useTranslation(['directory', 'credentials', 'specialties'])
	const language = useLanguage()
	const specialtyName = specialty ? t(`specialties:${specialty}`) : t('credentials:noSpecialty')

	return [
		{ label: t('fields.role'), value: role && t(`roles.${role}`) },
		...(credential
			? [{ label: t(`credentials:numberLabel.${credential.kind}`), value: credential.number }]
			: []),
		{ label: t('fields.specialty'), value: role === 'doctor' ? specialtyName : null },
		{ label: t('fields.school'), value: school && getSchoolName(school, language) }
	]
}
