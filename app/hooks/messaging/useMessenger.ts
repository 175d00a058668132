import { createContext } from 'react'

import { useRequiredContext } from '@core/hooks/useRequiredContext'

import type { Messenger } from '@/services/messaging/messenger'

export const MessengerContext = createContext<Messenger | null>(null)

export function useMessenger(): Messenger {
	return useRequiredContext(MessengerContext, 'MessengerProvider')
}
