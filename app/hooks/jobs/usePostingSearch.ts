import { EMPTY_POSTING_FILTERS, type PostingFilters } from '@core/jobs/posting'

import { useStoredValue } from '../useStoredValue'

export interface PostingSearch extends PostingFilters {
	isSavedOnly: boolean
}

export const EMPTY_POSTING_SEARCH: PostingSearch = { ...EMPTY_POSTING_FILTERS, isSavedOnly: false }

interface PostingSearchState {
	search: PostingSearch
	/** False until the remembered search has been read from the device. */
	isRestored: boolean
	updateSearch(changes: Partial<PostingSearch>): void
}

export function usePostingSearch(): PostingSearchState {
	const { value, saveValue } = useStoredValue<PostingSearch>('postingSearch')
	const search = value ?? EMPTY_POSTING_SEARCH
	return {
		search,
		isRestored: value !== undefined,
		updateSearch: changes => void saveValue({ ...search, ...changes })
	}
}
