import { type ApplicationRefusal, getApplicationRefusal } from '@core/jobs/application-policy'
import { SEOUL_TIME_ZONE } from '@core/time/seoul-date'

import type { PostingListing } from '@/services/jobs/posting.service'

import { useIsOffline } from '../useIsOffline'
import { useSession } from '../useSession'
import { useToday } from '../useToday'

export type ApplyRefusal = ApplicationRefusal | 'offline'

/** Returns why the member cannot apply now, or null when they can. */
export function useApplicationRefusal(posting: PostingListing): ApplyRefusal | null {
	const { userId } = useSession()
	const today = useToday(SEOUL_TIME_ZONE)
	const isOffline = useIsOffline()
	const refusal = getApplicationRefusal(posting, {
		applicantId: userId,
		hasApplied: posting.applicationStatus !== null,
		today
	})
	return refusal ?? (isOffline ? 'offline' : null)
}
