import { collection, limit, orderBy, query, where } from 'firebase/firestore'

import type { Ad, AdPlacement } from '@core/ads/ad'
import { LIMITS } from '@core/limits'
import { getSeoulDate } from '@core/time/seoul-date'

import { fetchRecords } from '../firestore/documents'
import type { Session } from '../session/session'

export function fetchActiveAds({ firestore }: Session, placement: AdPlacement): Promise<Ad[]> {
	const today = getSeoulDate(Date.now())
	return fetchRecords(
		query(
			collection(firestore, 'ads'),
			where('placement', '==', placement),
			where('activeTo', '>=', today),
			where('activeFrom', '<=', today),
			orderBy('activeTo'),
			orderBy('activeFrom'),
			limit(LIMITS.pageSize)
		)
	)
}
