import { useSyncExternalStore } from 'react'
import { AppState } from 'react-native'

function subscribeToAppState(onChange: () => void): () => void {
	const subscription = AppState.addEventListener('change', onChange)
	return () => subscription.remove()
}

// The state can be `unknown` during launch, which counts as active.
function isAppActive(): boolean {
	return AppState.currentState !== 'background' && AppState.currentState !== 'inactive'
}

/** Whether the app is in the foreground. */
export function useIsAppActive(): boolean {
	return useSyncExternalStore(subscribeToAppState, isAppActive)
}
