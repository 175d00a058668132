import type { KeyValueStore } from '@/libs/device/key-value-store'

export function createMemoryKeyValueStore(): KeyValueStore {
	const values = new Map<string, string>()

	return {
		getItem: async key => values.get(key) ?? null,
		getAllKeys: async () => [...values.keys()],
		async setItem(key, value) {
			values.set(key, value)
		},
		async removeItem(key) {
			values.delete(key)
		},
		async multiRemove(keys) {
			for (const key of keys) values.delete(key)
		}
	}
}
