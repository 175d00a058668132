import type { Page } from '../api/page'
import { LIMITS } from '../limits'
import { getBigrams } from '../text/search'
import { normalizeHospitalName } from '../text/text'

const CANDIDATE_PAGE_SIZE = 100

/** The bigrams find any part of the name, and the first character serves a one-character search. */
export function getHospitalSearchTerms(hospitalKey: string): string[] {
	return [...getBigrams(hospitalKey), ...Array.from(hospitalKey).slice(0, 1)]
}

/**
 * Reads one page of the rows that hold a term of `searchText`, and keeps those that hold all of it.
 * `term` is null for an empty search. The result can be empty and still have a next page.
 */
export async function searchByHospital<Row extends { hospitalKey: string }>(
	searchText: string,
	readCandidates: (term: string | null, pageSize: number) => Promise<Page<Row>>
): Promise<Page<Row>> {
	const searchKey = normalizeHospitalName(searchText)
	const [term = null] = getHospitalSearchTerms(searchKey)
	const page = await readCandidates(term, term === null ? LIMITS.pageSize : CANDIDATE_PAGE_SIZE)
	return { ...page, items: page.items.filter(row => row.hospitalKey.includes(searchKey)) }
}
