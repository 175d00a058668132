import { useContext, useSyncExternalStore } from 'react'

import { MessengerContext } from './useMessenger'

function subscribeToNothing(): () => void {
	return () => undefined
}

/** Returns 0 outside `MessengerProvider`, as for a pending or staff account. */
export function useUnsentMessageCount(): number {
	const store = useContext(MessengerContext)?.outbox.store
	return useSyncExternalStore(
		store?.subscribe ?? subscribeToNothing,
		() => store?.getState().entries.length ?? 0
	)
}
