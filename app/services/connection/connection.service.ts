import { type Firestore, disableNetwork, enableNetwork } from 'firebase/firestore'
import { type StoreApi, createStore } from 'zustand/vanilla'

import { ApiError } from '@core/api/api-error'

import type { NetworkMonitor } from '@/libs/device/network-monitor'

import { registerStreamRestarter } from './firestore-streams'

export interface ConnectionState {
	/** What the operating system reports. */
	isNetworkConnected: boolean
	/** False while Firestore answers from its cache, as behind a captive portal. */
	isServerReachable: boolean
}

export type Connection = StoreApi<ConnectionState>

export function isOffline({ isNetworkConnected, isServerReachable }: ConnectionState): boolean {
	return !isNetworkConnected || !isServerReachable
}

export function assertNetworkConnected(connection: Connection): void {
	if (!connection.getState().isNetworkConnected)
		throw new ApiError('offline', 'The device has no network connection')
}

/** Calls `listener` when the network or the server comes back. Returns the unsubscribe function. */
export function subscribeToReconnect(connection: Connection, listener: () => void): () => void {
	return connection.subscribe((state, previousState) => {
		const hasNetworkReturned = state.isNetworkConnected && !previousState.isNetworkConnected
		const hasServerReturned = state.isServerReachable && !previousState.isServerReachable
		if (hasNetworkReturned || hasServerReturned) listener()
	})
}

export function monitorConnection(
	networkMonitor: NetworkMonitor,
	firestore: Firestore,
	signal: AbortSignal
): Connection {
	const connection = createStore<ConnectionState>(() => ({
		isNetworkConnected: true,
		isServerReachable: true
	}))

	const unsubscribe = networkMonitor.subscribe(isNetworkConnected => {
		if (isNetworkConnected === connection.getState().isNetworkConnected) return
		// Left alone, the SDK reconnects on its own backoff, which takes seconds after a long outage.
		void (isNetworkConnected ? enableNetwork(firestore) : disableNetwork(firestore))
		connection.setState({ isNetworkConnected })
	})
	registerStreamRestarter(
		firestore,
		() => !signal.aborted && connection.getState().isNetworkConnected
	)
	signal.addEventListener('abort', unsubscribe)
	return connection
}
