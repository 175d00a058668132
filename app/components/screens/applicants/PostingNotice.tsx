import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { JobPosting } from '@core/jobs/posting'
import { SEOUL_TIME_ZONE } from '@core/time/seoul-date'

import { Notice } from '@/components/ui'
import { useToday } from '@/hooks/useToday'

/** Explains a posting that has left the jobs list without its recruiter closing it. */
export function PostingNotice({ posting }: { posting: JobPosting }): ReactElement | null {
	const { t } = useTranslation('jobs')
	const today = useToday(SEOUL_TIME_ZONE)

	if (posting.status === 'closed' && posting.isRemoved)
		return <Notice tone='danger' message={t('applicants.removedNotice')} />
	if (posting.status === 'open' && posting.deadline < today)
		return <Notice tone='warning' message={t('applicants.expiredNotice')} />
	return null
}
