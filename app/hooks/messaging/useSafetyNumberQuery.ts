import { type UseQueryResult, useQuery } from '@tanstack/react-query'

import { type SafetyNumber, fetchSafetyNumber } from '@/services/messaging/safety-number.service'

import { useMessenger } from './useMessenger'

/** The data is null for a member who has left the directory. */
export function useSafetyNumberQuery(userId: string): UseQueryResult<SafetyNumber | null> {
	const messenger = useMessenger()
	return useQuery({
		queryKey: ['safetyNumber', userId],
		queryFn: () => fetchSafetyNumber(messenger, userId),
		gcTime: 0
	})
}
