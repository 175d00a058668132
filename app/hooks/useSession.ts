import { createContext } from 'react'

import type { Session } from '@/services/session/session'

import { useRequiredContext } from './useRequiredContext'

export const SessionContext = createContext<Session | null>(null)

export function useSession(): Session {
	return useRequiredContext(SessionContext, 'SessionProvider')
}
