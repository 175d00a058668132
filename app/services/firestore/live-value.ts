import { type StoreApi, createStore } from 'zustand/vanilla'

import { type ApiError, toApiError } from '@core/api/api-error'

import { type Subscribe, maintainListener } from '@/libs/firebase/maintain-listener'

import { logCacheFailure } from '../storage/cache-failure'
import type { EncryptedStorage } from '../storage/encrypted-storage'

export interface LiveValueState<Value> {
	/** Undefined until the disk cache or the server supplies it. */
	value: Value | undefined
	/** The listener's latest failure, until it recovers. */
	error: ApiError | null
}

export type LiveValue<Value> = StoreApi<LiveValueState<Value>>

/** Follows a listener, and keeps its latest value on disk for the next start. */
export function createLiveValue<Value>(
	{ storage, signal }: { storage: EncryptedStorage; signal: AbortSignal },
	storageKey: string,
	subscribe: Subscribe<Value>
): LiveValue<Value> {
	const store = createStore<LiveValueState<Value>>(() => ({ value: undefined, error: null }))

	storage.readValue<{ value: Value }>(storageKey).then(cached => {
		if (cached && store.getState().value === undefined) store.setState(cached)
	}, logCacheFailure)
	maintainListener(signal, subscribe, {
		onValue(value) {
			store.setState({ value, error: null })
			storage.writeValue(storageKey, { value }).catch(logCacheFailure)
		},
		onError: error => store.setState({ error: toApiError(error) })
	})
	return store
}
