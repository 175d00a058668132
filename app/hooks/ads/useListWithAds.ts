import { useQuery } from '@tanstack/react-query'
import { useMemo, useState } from 'react'

import { type AdPlacement, getAdStatus } from '@core/ads/ad'
import { type ItemOrAd, insertAds } from '@core/ads/insert-ads'
import { MINUTE_MS } from '@core/time/durations'
import { SEOUL_TIME_ZONE } from '@core/time/seoul-date'

import { fetchActiveAds } from '@/services/ads/ad.service'

import { useSession } from '../useSession'
import { useToday } from '../useToday'

const STALE_TIME_MS = 10 * MINUTE_MS

/** `items` holds every loaded page, so the spacing holds across pages. If ads fail to load, it has none. */
export function useListWithAds<Item extends { id: string }>(
	items: Item[],
	placement: AdPlacement
): ItemOrAd<Item>[] {
	const session = useSession()
	const today = useToday(SEOUL_TIME_ZONE)
	// Most visits reach only the first slot, so each visit starts from a random ad.
	const [rotation] = useState(Math.random)
	const { data: ads } = useQuery({
		queryKey: ['ads', placement],
		queryFn: () => fetchActiveAds(session, placement),
		staleTime: STALE_TIME_MS,
		meta: { isPersisted: true }
	})

	return useMemo(() => {
		// A cached ad may have ended since it was fetched.
		const activeAds = ads?.filter(ad => getAdStatus(ad, today) === 'active') ?? []
		return insertAds(items, activeAds, Math.floor(rotation * activeAds.length))
	}, [items, ads, today, rotation])
}
