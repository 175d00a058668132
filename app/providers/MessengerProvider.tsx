import { useQuery } from '@tanstack/react-query'
import type { PropsWithChildren, ReactElement } from 'react'

import { LaunchScreen } from '@/components/screens/account-status/LaunchScreen'
import { StartFailedScreen } from '@/components/screens/account-status/StartFailedScreen'
import { MessengerContext } from '@/hooks/messaging/useMessenger'
import { useSession } from '@/hooks/useSession'
import type { ActiveDeviceKey } from '@/services/account/device-key.service'
import { openMessenger } from '@/services/messaging/open-messenger'

export function MessengerProvider({
	deviceKey,
	children
}: PropsWithChildren<{ deviceKey: ActiveDeviceKey }>): ReactElement {
	const session = useSession()
	// The session's query client holds the messenger, so a second mount does not start a second outbox.
	const query = useQuery({
		queryKey: ['messenger', deviceKey.keyVersion],
		queryFn: () => openMessenger(session, deviceKey),
		staleTime: 'static',
		gcTime: Infinity,
		structuralSharing: false
	})

	if (query.isPending) return <LaunchScreen />
	if (query.isError) return <StartFailedScreen error={query.error} onRetry={query.refetch} />
	return <MessengerContext value={query.data}>{children}</MessengerContext>
}
