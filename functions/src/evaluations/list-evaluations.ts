import type { Query } from 'firebase-admin/firestore'

import type { ApiInput } from '@core/api/operations'
import type { Page } from '@core/api/page'
import type { HospitalEvaluation } from '@core/evaluations/evaluation'
import { searchByHospital } from '@core/evaluations/hospital-search'

import type { RequestContext } from '../platform/context'
import { readPage } from '../platform/documents'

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
