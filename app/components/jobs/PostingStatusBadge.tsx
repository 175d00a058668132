import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { type JobPosting, countRemainingDays } from '@core/jobs/posting'
import { SEOUL_TIME_ZONE } from '@core/time/seoul-date'

import { Badge } from '@/components/ui'
import { useToday } from '@/hooks/useToday'

const CLOSING_SOON_DAY_COUNT = 7

/** The days left to apply, or why the posting takes no applications. */
export function PostingStatusBadge({ posting }: { posting: JobPosting }): ReactElement {
	const { t } = useTranslation('jobs')
	const today = useToday(SEOUL_TIME_ZONE)
	if (posting.status === 'draft') return <Badge tone='info' label={t('badges.draft')} />
	if (posting.isRemoved) return <Badge tone='danger' label={t('badges.removed')} />
	if (posting.status === 'closed') return <Badge label={t('badges.closed')} />

	const dayCount = countRemainingDays(posting.deadline, today)
	if (dayCount < 0) return <Badge label={t('badges.expired')} />
	if (dayCount === 0) return <Badge tone='danger' label={t('badges.closesToday')} />
	return (
		<Badge
			tone={dayCount <= CLOSING_SOON_DAY_COUNT ? 'warning' : 'neutral'}
			label={t('badges.remainingDays', { dayCount })}
		/>
	)
}
