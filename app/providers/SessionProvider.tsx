import { QueryClientProvider } from '@tanstack/react-query'
import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react'

import { useIsAppActive } from '@/hooks/useIsAppActive'
import { SessionContext } from '@/hooks/useSession'
import type { Session } from '@/services/session/session'

import { createQueryClient } from './query-client'

export function SessionProvider({
	session,
	children
}: PropsWithChildren<{ session: Session }>): ReactElement {
	const [queryClient] = useState(() => createQueryClient(session))
	const isAppActive = useIsAppActive()

	useEffect(() => {
		if (isAppActive)
			void queryClient.refetchQueries(
				{ type: 'active', stale: true },
				{ cancelRefetch: false }
			)
	}, [isAppActive, queryClient])

	return (
		<SessionContext value={session}>
			<QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
		</SessionContext>
	)
}
