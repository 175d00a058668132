import { useEffect, useEffectEvent } from 'react'

import { useOpenSurveysQuery } from './useSurveyQueries'

/** Counts the surveys that the member can answer; 0 until they have loaded. */
export function useOpenSurveyCount(): number {
	const query = useOpenSurveysQuery()

	// Eligibility is applied page by page, so the count needs every page.
	const loadNextPage = useEffectEvent(() => query.loadMore())
	useEffect(() => {
		loadNextPage()
	}, [query.updatedAt])

	return query.items.length
}
