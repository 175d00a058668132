import { createContext, useContext, useSyncExternalStore } from 'react'
import { AppState } from 'react-native'

function subscribeToAppState(onChange: () => void): () => void {
	const subscription = AppState.addEventListener('change', onChange)
	return () => subscription.remove()
}

// The state can be `unknown` during launch, which counts as active.
function isAppActive(): boolean {
	return AppState.currentState !== 'background' && AppState.currentState !== 'inactive'
}

export const IsAppCoveredContext = createContext(false)

/** Whether the user can see the app: it is in the foreground, and not behind the app lock. */
export function useIsAppActive(): boolean {
	const isCovered = useContext(IsAppCoveredContext)
	return useSyncExternalStore(subscribeToAppState, isAppActive) && !isCovered
}
