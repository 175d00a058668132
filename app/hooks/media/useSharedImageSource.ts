import { skipToken, useQuery } from '@tanstack/react-query'
import type { ImageSource } from 'expo-image'
import { useMemo } from 'react'

import { MINUTE_MS } from '@core/time/durations'

import { findSharedImageUrl } from '@/services/media/shared-image.service'

import { useSession } from '../useSession'

/** Half of a signed URL's lifetime. */
const STALE_TIME_MS = 30 * MINUTE_MS

/**
 * Resolves the path of a profile photo or an ad; null while it loads, or when there is none.
 * The URL is persisted because expo-image needs one, even expired, to read its cache offline.
 */
export function useSharedImageSource(path: string | null): ImageSource | null {
	const session = useSession()
	const { data: uri } = useQuery({
		queryKey: ['sharedImageUrl', path],
		queryFn: path ? () => findSharedImageUrl(session, path) : skipToken,
		staleTime: STALE_TIME_MS,
		meta: { isPersisted: true }
	})
	return useMemo(() => (path && uri ? { uri, cacheKey: path } : null), [path, uri])
}
