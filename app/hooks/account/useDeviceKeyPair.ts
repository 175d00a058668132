import { type UseQueryResult, useQuery, useQueryClient } from '@tanstack/react-query'

import { refreshAccount } from '@/services/account/account.service'
import {
	type DeviceKeyPair,
	findDeviceKeyPair,
	registerDeviceKey
} from '@/services/account/device-key.service'

import { useSession } from '../useSession'

const QUERY_KEY = ['deviceKeyPair']

interface DeviceKeyPairControls {
	query: UseQueryResult<DeviceKeyPair | null>
	replaceDevice(): Promise<void>
}

export function useDeviceKeyPair(): DeviceKeyPairControls {
	const session = useSession()
	const queryClient = useQueryClient()
	const query = useQuery({
		queryKey: QUERY_KEY,
		queryFn: () => findDeviceKeyPair(session),
		staleTime: 'static'
	})

	async function replaceDevice(): Promise<void> {
		try {
			await registerDeviceKey(session, { shouldReplaceDevice: true })
			await refreshAccount(session)
		} finally {
			// The key may be registered even though the response was lost.
			queryClient.setQueryData(QUERY_KEY, await findDeviceKeyPair(session))
		}
	}

	return { query, replaceDevice }
}
