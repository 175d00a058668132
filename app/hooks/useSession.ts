import { createContext } from 'react'

import { useRequiredContext } from '@core/hooks/useRequiredContext'

import type { Session } from '@/services/session/session'

export const SessionContext = createContext<Session | null>(null)

export function useSession(): Session {
	return useRequiredContext(SessionContext, 'SessionProvider')
}
