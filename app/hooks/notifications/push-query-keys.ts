import type { QueryKey } from '@tanstack/react-query'

import type { PushPayload } from '@core/notifications/notification'

import { COMMUNITY_KEYS } from '../community/community-cache'
import { getProfileKey } from '../directory/useProfileQuery'
import { JOBS_QUERY_KEY } from '../jobs/useJobsApi'
import { OPEN_SURVEYS_QUERY_KEY } from '../surveys/useSurveyQueries'

/** Returns the key prefixes of the queries whose results a push to `userId` makes stale. */
export function getPushQueryKeys({ kind, targetId }: PushPayload, userId: string): QueryKey[] {
	switch (kind) {
		case 'comment':
		case 'reply':
		case 'postHidden':
			return [
				[...COMMUNITY_KEYS.post, targetId],
				[...COMMUNITY_KEYS.comments, targetId],
				COMMUNITY_KEYS.postLists,
				COMMUNITY_KEYS.home
			]
		case 'applicationStatus':
		case 'newApplication':
		case 'recruiterDecision':
			return [[JOBS_QUERY_KEY]]
		// An approval can change the name, the role and the specialty.
		case 'credentialDecision':
			return [getProfileKey(userId), COMMUNITY_KEYS.all, OPEN_SURVEYS_QUERY_KEY]
		// Listeners keep messages current, and a reminder reports no change.
		case 'message':
		case 'eventReminder':
			return []
	}
}
