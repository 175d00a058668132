import { createContext } from 'react'

import type { Messenger } from '@/services/messaging/messenger'

import { useRequiredContext } from '../useRequiredContext'

export const MessengerContext = createContext<Messenger | null>(null)

export function useMessenger(): Messenger {
	return useRequiredContext(MessengerContext, 'MessengerProvider')
}
