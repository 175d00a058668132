import type { Query } from 'firebase-admin/firestore'

import type { ApiInput } from '@core/api/operations'
import type { Page } from '@core/api/page'
import type { HospitalEvaluation } from '@core/evaluations/evaluation'
import { searchByHospital } from '@core/evaluations/hospital-search'

import type { RequestContext } from '../platform/context'
import { listRecords, readPage } from '../platform/documents'

export function listEvaluations(
	{ firestore }: RequestContext,
	{ year, specialty, searchText, cursor }: ApiInput<'listEvaluations'>
): Promise<Page<HospitalEvaluation>> {
	return searchByHospital(searchText, cursor, (term, paging) => {
		let query: Query = firestore.collection('hospitalEvaluations').where('year', '==', year)
		if (specialty) query = query.where('specialty', '==', specialty)
		if (term) query = query.where('searchTerms', 'array-contains', term)
		return readPage<HospitalEvaluation>(query, {
			orderBy: { hospitalKey: 'asc' },
			...paging
		})
	})
}

/** Reads one row per year. `evaluationYears` would omit a year whose rows are all unpublished. */
export async function listEvaluationYears({ firestore }: RequestContext): Promise<number[]> {
	const newestRow = firestore
		.collection('hospitalEvaluations')
		.orderBy('year', 'desc')
		.select('year')
		.limit(1)
	const years: number[] = []
	let [row] = await listRecords<HospitalEvaluation>(newestRow)
	while (row) {
		years.push(row.year)
		row = (await listRecords<HospitalEvaluation>(newestRow.startAfter(row.year)))[0]
	}
	return years
}
