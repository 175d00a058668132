import {
	type AsyncStorage,
	type PersistedQuery,
	experimental_createQueryPersister
} from '@tanstack/query-persist-client-core'
import { type InfiniteData, type Query, QueryClient } from '@tanstack/react-query'

import { isConnectionError } from '@core/api/api-error'
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@core/time/durations'

import { isOffline, subscribeToReconnect } from '@/services/connection/connection.service'
import type { Session } from '@/services/session/session'
import { logCacheFailure } from '@/services/storage/cache-failure'
import type { EncryptedStorage } from '@/services/storage/encrypted-storage'

declare module '@tanstack/react-query' {
	interface Register {
		queryMeta: {
			/** Keeps the result on disk for offline use. The query key is stored unencrypted. */
			isPersisted?: boolean
		}
	}
}

export const MUTATION_DEFAULTS = { networkMode: 'always', gcTime: 0 } as const

const KEY_PREFIX = 'query'
const PERSISTED_QUERY_LIFETIME_MS = 14 * DAY_MS

function adaptStorage(storage: EncryptedStorage): AsyncStorage<PersistedQuery | null> {
	return {
		getItem: storage.readValue,
		setItem: storage.writeValue,
		removeItem: storage.removeValue,
		async entries() {
			const keys = await storage.listKeys(KEY_PREFIX)
			return Promise.all(
				keys.map(async key => [key, await storage.readValue<PersistedQuery>(key)])
			)
		}
	}
}

function isPagedData(data: unknown): data is InfiniteData<unknown> {
	return typeof data === 'object' && data !== null && 'pageParams' in data
}

/** A restored list refetches every page that it holds, and Android cannot read a value over 2 MB. */
function keepFirstPage(query: PersistedQuery): PersistedQuery {
	const { data } = query.state
	if (!isPagedData(data)) return query
	return {
		...query,
		state: {
			...query.state,
			data: { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
		}
	}
}

function isPersistedQuery(query: Pick<Query, 'meta'>): boolean {
	return query.meta?.isPersisted === true
}

/** Each session has its own client, so the next account on the device sees nothing of this one. */
export function createQueryClient({ connection, signal, storage }: Session): QueryClient {
	const persister = experimental_createQueryPersister({
		storage: adaptStorage(storage),
		prefix: KEY_PREFIX,
		maxAge: PERSISTED_QUERY_LIFETIME_MS,
		filters: { predicate: isPersistedQuery },
		serialize: keepFirstPage,
		deserialize: query => query as PersistedQuery
	})
	const queryClient = new QueryClient({
		defaultOptions: {
			// Services fail at once when offline, so requests are not paused.
			queries: {
				networkMode: 'always',
				persister: persister.persisterFn,
				staleTime: MINUTE_MS,
				gcTime: HOUR_MS,
				retry: (failureCount, error) =>
					failureCount === 0 &&
					isConnectionError(error) &&
					!isOffline(connection.getState())
			},
			mutations: MUTATION_DEFAULTS
		}
	})

	// The persister saves fetched results only. This also saves changes made with `setQueryData`.
	queryClient.getQueryCache().subscribe(event => {
		const isManualUpdate =
			event.type === 'updated' && event.action.type === 'success' && event.action.manual
		if (isManualUpdate && isPersistedQuery(event.query))
			persister.persistQuery(event.query).catch(logCacheFailure)
	})
	const unsubscribe = subscribeToReconnect(
		connection,
		() => void queryClient.invalidateQueries(undefined, { cancelRefetch: false })
	)
	// Deferred, since it decrypts every stored query.
	const cleanupTimer = setTimeout(
		() => void persister.persisterGc().catch(logCacheFailure),
		MINUTE_MS
	)

	signal.addEventListener('abort', () => {
		unsubscribe()
		clearTimeout(cleanupTimer)
		queryClient.clear()
	})
	return queryClient
}
