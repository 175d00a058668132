import type { AppStateStatus } from 'react-native'
import { createStore } from 'zustand/vanilla'

import { registerCleanup } from './cleanup'

const store = createStore<AppStateStatus>(() => 'active')

/** Replaces React Native's `AppState`. */
export const fakeAppState = {
	get currentState() {
		return store.getState()
	},
	addEventListener(type: string, listener: (status: AppStateStatus) => void) {
		return { remove: store.subscribe(status => type === 'change' && listener(status)) }
	}
}

/** `AppState` is one module, so this moves every rendered app. */
export function setAppState(status: AppStateStatus) {
	store.setState(status)
	registerCleanup(() => store.setState('active'))
}
