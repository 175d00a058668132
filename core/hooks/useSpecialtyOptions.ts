import { useTranslation } from 'react-i18next'

import { SPECIALTIES, type Specialty } from '../reference/specialties'

export function useSpecialtyOptions(): { value: Specialty; label: string }[] {
	const { t } = useTranslation('specialties')
	return SPECIALTIES.map(value => ({ value, label: t(value) }))
}
