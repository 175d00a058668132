import { useTranslation } from 'react-i18next'

import { useFormat } from '@core/hooks/useFormat'
import type { ResumeEntry } from '@core/jobs/resume.schema'

/** Returns a formatter of an entry's period, such as `Mar 2021 – Present`. An undated entry gives null. */
export function useResumePeriod(): (entry: ResumeEntry) => string | null {
	const { t } = useTranslation('jobs')
	const { formatCalendarDate } = useFormat()

	return ({ type, from, to }) => {
		const start = from && formatCalendarDate(from, 'shortMonth')
		const end = to && formatCalendarDate(to, 'shortMonth')
		if (start === null || type === 'licence') return start ?? end
		return `${start} – ${end ?? t('resume.present')}`
	}
}
