import type { Query } from 'firebase-admin/firestore'

import type { RequestContext } from '../platform/context'
import { listRecords } from '../platform/documents'

/** Firestore's limit for the values of a `not-in` filter. */
const MAX_EXCLUDED_YEAR_COUNT = 10

async function listNewestYears(query: Query, recordCount: number): Promise<number[]> {
	const records = await listRecords<{ year: number }>(
		query.select('year').orderBy('year', 'desc').limit(recordCount)
	)
	return records.map(({ year }) => year)
}

/** Makes one query for each year that `rows` contain, and one more. */
async function listDistinctYears(rows: Query): Promise<number[]> {
	const years: number[] = []
	let [year] = await listNewestYears(rows, 1)
	while (year !== undefined) {
		years.push(year)
		year = (await listNewestYears(rows.where('year', '<', year), 1))[0]
	}
	return years
}

/** `evaluationYears` omits a year whose rows are all unpublished, so the rows supply the rest. */
export async function listEvaluationYears({ firestore }: RequestContext): Promise<number[]> {
	const rows = firestore.collection('hospitalEvaluations')
	const publishedYears = await listNewestYears(
		firestore.collection('evaluationYears'),
		MAX_EXCLUDED_YEAR_COUNT
	)
	const otherYears = await listDistinctYears(
		publishedYears.length > 0 ? rows.where('year', 'not-in', publishedYears) : rows
	)
	return [...publishedYears, ...otherYears].sort((first, second) => second - first)
}
