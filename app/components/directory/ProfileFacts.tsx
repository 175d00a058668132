import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { Profile } from '@core/directory/profile'
import { useLanguage } from '@core/hooks/useLanguage'
import { getSchoolName } from '@core/reference/medical-schools'

import { RowGroup } from '@/components/ui'

import { FactRow } from './FactRow'

export function ProfileFacts({
	profile: { role, specialty, school, affiliation }
}: {
	profile: Profile
}): ReactElement {
	const { t } = useTranslation(['directory', 'specialties'])
	const language = useLanguage()

	return (
		<RowGroup>
			<FactRow label={t('fields.role')} value={t(`roles.${role}`)} note={t('verified')} />
			{specialty !== null && (
				<FactRow label={t('fields.specialty')} value={t(`specialties:${specialty}`)} />
			)}
			{school !== null && (
				<FactRow label={t('fields.school')} value={getSchoolName(school, language)} />
			)}
			{affiliation !== '' && (
				<FactRow
					label={t('fields.affiliation')}
					value={affiliation}
					note={t('selfReported')}
				/>
			)}
		</RowGroup>
	)
}
