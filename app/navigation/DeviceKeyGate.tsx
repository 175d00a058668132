import { type PropsWithChildren, type ReactElement, useMemo } from 'react'

import { LaunchScreen } from '@/components/screens/account-status/LaunchScreen'
import { NewDeviceScreen } from '@/components/screens/account-status/NewDeviceScreen'
import { StartFailedScreen } from '@/components/screens/account-status/StartFailedScreen'
import { useDeviceKeyPair } from '@/hooks/account/useDeviceKeyPair'
import { useCurrentUser } from '@/hooks/useCurrentUser'
import { MessengerProvider } from '@/providers/MessengerProvider'
import { getActiveDeviceKey } from '@/services/account/device-key.service'

/** Admits a member only on the device that holds the account's active key. */
export function DeviceKeyGate({ children }: PropsWithChildren): ReactElement {
	const { publicKey, keyVersion, keyRegisteredAt } = useCurrentUser()
	const { query, replaceDevice } = useDeviceKeyPair()
	const deviceKey = useMemo(
		() => getActiveDeviceKey(query.data ?? null, { publicKey, keyVersion, keyRegisteredAt }),
		[query.data, publicKey, keyVersion, keyRegisteredAt]
	)

	if (query.isPending) return <LaunchScreen />
	if (query.isError) return <StartFailedScreen error={query.error} onRetry={query.refetch} />
	if (!deviceKey) return <NewDeviceScreen onReplaceDevice={replaceDevice} />
	return <MessengerProvider deviceKey={deviceKey}>{children}</MessengerProvider>
}
