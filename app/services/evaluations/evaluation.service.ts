import {
	type Query,
	type QueryConstraint,
	collection,
	limit,
	orderBy,
	query,
	where
} from 'firebase/firestore'

import type { Cursor, Page } from '@core/api/page'
import type { HospitalEvaluation } from '@core/evaluations/evaluation'
import type { EvaluationYear } from '@core/evaluations/evaluation-year'
import { searchByHospital } from '@core/evaluations/hospital-search'
import type { ScoreMetric } from '@core/evaluations/scores'
import { LIMITS } from '@core/limits'
import type { Specialty } from '@core/reference/specialties'
import { normalizeHospitalName } from '@core/text/text'

import { fetchPage, fetchRecords } from '../firestore/documents'
import type { Session } from '../session/session'

export interface EvaluationFilter {
	year: number
	specialty: Specialty | null
	searchText: string
	sortMetric: ScoreMetric
}

/** One specialty's residency programme at one hospital. */
export type TrainingProgram = Pick<HospitalEvaluation, 'hospitalName' | 'specialty'>

function queryPublishedRows({ firestore }: Session, ...constraints: QueryConstraint[]): Query {
	return query(
		collection(firestore, 'hospitalEvaluations'),
		where('isPublished', '==', true),
		...constraints
	)
}

/** Newest first. */
export function fetchEvaluationYears({ firestore }: Session): Promise<EvaluationYear[]> {
	return fetchRecords(
		query(
			collection(firestore, 'evaluationYears'),
			orderBy('year', 'desc'),
			limit(LIMITS.pageSize)
		)
	)
}

/** Highest score first. */
export function fetchEvaluations(
	session: Session,
	{ year, specialty, searchText, sortMetric }: EvaluationFilter,
	cursor: Cursor | null
): Promise<Page<HospitalEvaluation>> {
	const sortField = sortMetric === 'overall' ? 'overallScore' : `scores.${sortMetric}`
	return searchByHospital(searchText, cursor, (term, paging) =>
		fetchPage<HospitalEvaluation>(
			queryPublishedRows(
				session,
				where('year', '==', year),
				...(specialty ? [where('specialty', '==', specialty)] : []),
				...(term ? [where('searchTerms', 'array-contains', term)] : [])
			),
			{ orderBy: { [sortField]: 'desc' }, ...paging }
		)
	)
}

/** The programme's published evaluations, newest first. */
export function fetchEvaluationHistory(
	session: Session,
	{ hospitalName, specialty }: TrainingProgram
): Promise<HospitalEvaluation[]> {
	return fetchRecords(
		queryPublishedRows(
			session,
			where('hospitalKey', '==', normalizeHospitalName(hospitalName)),
			where('specialty', '==', specialty),
			orderBy('year', 'desc'),
			limit(LIMITS.pageSize)
		)
	)
}
