import type { Cursor, Page } from '../api/page'
import { LIMITS } from '../limits'
import { getBigrams } from '../text/search'
import { normalizeHospitalName } from '../text/text'

export const HOSPITAL_SEARCH_PAGE_SIZE = 100

/** The bigrams find any part of the name, and the first character serves a one-character search. */
export function getHospitalSearchTerms(hospitalKey: string): string[] {
	return [...getBigrams(hospitalKey), ...Array.from(hospitalKey).slice(0, 1)]
}

type CandidateReader<Row> = (
	/** Null for an empty search. */
	term: string | null,
	paging: { cursor: Cursor | null; pageSize: number }
) => Promise<Page<Row>>

/** Reads the rows that hold one term of `searchText`, up to the first page on which a row holds all of it. */
export async function searchByHospital<Row extends { hospitalKey: string }>(
	searchText: string,
	cursor: Cursor | null,
	readCandidates: CandidateReader<Row>
): Promise<Page<Row>> {
	const searchKey = normalizeHospitalName(searchText)
	const [term = null] = getHospitalSearchTerms(searchKey)
	const pageSize = term === null ? LIMITS.pageSize : HOSPITAL_SEARCH_PAGE_SIZE
	const { items: candidates, nextCursor } = await readCandidates(term, { cursor, pageSize })
	const items = candidates.filter(row => row.hospitalKey.includes(searchKey))

	return items.length === 0 && nextCursor
		? searchByHospital(searchText, nextCursor, readCandidates)
		: { items, nextCursor }
}
