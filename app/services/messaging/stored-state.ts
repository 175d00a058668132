import { type StoreApi, createStore } from 'zustand/vanilla'

import type { Session } from '../session/session'

const SAVE_DELAY_MS = 300

interface DeferredSave {
	scheduleSave(): void
	/** Runs a scheduled save now. */
	flushSave(): void
}

/** Batches disk writes and keeps them off the path of an arriving message. Aborting `signal` flushes. */
export function createDeferredSave(
	saveValue: () => Promise<void>,
	signal: AbortSignal
): DeferredSave {
	let timer: ReturnType<typeof setTimeout> | null = null

	function flushSave(): void {
		if (timer === null) return
		clearTimeout(timer)
		timer = null
		saveValue().catch(error => console.warn('Saving messaging state failed', error))
	}

	signal.addEventListener('abort', flushSave)
	return {
		flushSave,
		scheduleSave() {
			if (!signal.aborted) timer ??= setTimeout(flushSave, SAVE_DELAY_MS)
		}
	}
}

/** Values by id, restored from disk and saved after each change. Setting one to undefined removes it. */
export type StoredMap<Value> = StoreApi<Partial<Record<string, Value>>> &
	Pick<DeferredSave, 'flushSave'>

export async function openStoredMap<Value>(
	{ storage, signal }: Pick<Session, 'storage' | 'signal'>,
	storageKey: string
): Promise<StoredMap<Value>> {
	const storedValues = await storage.readValue<Record<string, Value>>(storageKey)
	const store = createStore<Partial<Record<string, Value>>>(() => storedValues ?? {})
	const { scheduleSave, flushSave } = createDeferredSave(
		() => storage.writeValue(storageKey, store.getState()),
		signal
	)
	store.subscribe(scheduleSave)
	return { ...store, flushSave }
}

/** Returns the leading items whose JSON fits in `maxLength`. Android limits each stored value and their total. */
export function limitJsonLength<Item>(items: Item[], maxLength: number): Item[] {
	let totalLength = 0
	return items.filter(item => {
		totalLength += JSON.stringify(item).length
		return totalLength <= maxLength
	})
}
