import type { UseQueryResult } from '@tanstack/react-query'

import type { ModerationOverview } from '@core/moderation/moderation-overview'
import { SECOND_MS } from '@core/time/durations'

import { useApiQuery } from './useApiQuery'

/** Polls while the tab is visible. */
export function useOverviewQuery(): UseQueryResult<ModerationOverview> {
	return useApiQuery('getModerationOverview', {}, { refetchInterval: 30 * SECOND_MS })
}
