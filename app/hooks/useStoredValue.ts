import { useQuery, useQueryClient } from '@tanstack/react-query'
import { useCallback } from 'react'

import { useSession } from './useSession'

interface StoredValue<Value> {
	/** Undefined while it loads, and null when nothing is stored. */
	value: Value | null | undefined
	/** Null removes the value. */
	saveValue(value: Value | null): Promise<void>
}

/**
 * A draft or a remembered choice in the account's encrypted storage. `value` updates
 * asynchronously, so it may seed a text input but must not control one.
 */
export function useStoredValue<Value>(storageKey: string): StoredValue<Value> {
	const { storage } = useSession()
	const queryClient = useQueryClient()
	const { data, isError } = useQuery({
		queryKey: ['storedValue', storageKey],
		queryFn: () => storage.readValue<Value>(storageKey),
		staleTime: 'static'
	})

	const saveValue = useCallback(
		(value: Value | null) => {
			queryClient.setQueryData(['storedValue', storageKey], value)
			return value === null
				? storage.removeValue(storageKey)
				: storage.writeValue(storageKey, value)
		},
		[queryClient, storage, storageKey]
	)
	return { value: isError ? null : data, saveValue }
}
