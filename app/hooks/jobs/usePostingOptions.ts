import { useTranslation } from 'react-i18next'

import { DEPARTMENTS } from '@core/jobs/departments'
import type { PostingFilters } from '@core/jobs/posting'
import { HOSPITAL_SIZES } from '@core/jobs/posting.schema'
import { REGIONS } from '@core/reference/regions'

type PostingOptions = {
	[Field in keyof PostingFilters]: {
		value: NonNullable<PostingFilters[Field]>
		label: string
		description?: string
	}[]
}

export function usePostingOptions(): PostingOptions {
	const { t } = useTranslation(['jobs', 'regions'])
	return {
		department: DEPARTMENTS.map(value => ({ value, label: t(`departments.${value}`) })),
		region: REGIONS.map(value => ({ value, label: t(`regions:${value}`) })),
		hospitalSize: HOSPITAL_SIZES.map(value => ({
			value,
			label: t(`hospitalSizes.${value}`),
			description: t(`hospitalSizeDescriptions.${value}`)
		}))
	}
}
