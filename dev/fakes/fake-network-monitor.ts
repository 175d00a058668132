import { createStore } from 'zustand/vanilla'

import type { NetworkMonitor } from '@/libs/device/network-monitor'

export interface FakeNetworkMonitor extends NetworkMonitor {
	isConnected(): boolean
	/** Changes only what the monitor reports, not the network itself. */
	setConnected(isConnected: boolean): void
}

export function createFakeNetworkMonitor(): FakeNetworkMonitor {
	const store = createStore(() => true)

	return {
		subscribe(listener) {
			listener(store.getState())
			return store.subscribe(isConnected => listener(isConnected))
		},
		isConnected: store.getState,
		setConnected: isConnected => store.setState(isConnected)
	}
}
