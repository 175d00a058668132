import { createContext } from 'react'

import type { User } from '@core/account/user'
import { useRequiredContext } from '@core/hooks/useRequiredContext'

export const CurrentUserContext = createContext<User | null>(null)

/** Returns the signed-in user's own record, which follows the server. */
export function useCurrentUser(): User {
	return useRequiredContext(CurrentUserContext, 'AccountGate')
}
