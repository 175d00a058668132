import { type UseQueryResult, useQuery } from '@tanstack/react-query'

import type { HospitalEvaluation } from '@core/evaluations/evaluation'
import { type EvaluationYear, getSpecialtyAverage } from '@core/evaluations/evaluation-year'
import type { Scores } from '@core/evaluations/scores'
import { useDebouncedValue } from '@core/hooks/useDebouncedValue'
import { type PagedQuery, usePagedQuery } from '@core/hooks/usePagedQuery'
import { normalizeHospitalName } from '@core/text/text'

import {
	type EvaluationFilter,
	type TrainingProgram,
	fetchEvaluationHistory,
	fetchEvaluationYears,
	fetchEvaluations
} from '@/services/evaluations/evaluation.service'

import { useSession } from '../useSession'

export type EvaluationTarget = TrainingProgram & { year: number }
export type ComparisonTarget = EvaluationTarget & { otherHospitalName: string }

export function useEvaluationYearsQuery(): UseQueryResult<EvaluationYear[]> {
	const session = useSession()
	return useQuery({
		queryKey: ['evaluationYears'],
		queryFn: () => fetchEvaluationYears(session),
		meta: { isPersisted: true }
	})
}

/** Null until the year's totals have loaded. */
export function useSpecialtyAverage({ year, specialty }: EvaluationTarget): Scores | null {
	const evaluationYear = useEvaluationYearsQuery().data?.find(entry => entry.year === year)
	return evaluationYear ? getSpecialtyAverage(evaluationYear, specialty) : null
}

export function useEvaluationsQuery(typedFilter: EvaluationFilter): PagedQuery<HospitalEvaluation> {
	const session = useSession()
	const searchText = useDebouncedValue(normalizeHospitalName(typedFilter.searchText))
	const filter = { ...typedFilter, searchText }

	return usePagedQuery({
		queryKey: ['evaluations', filter],
		fetchPage: cursor => fetchEvaluations(session, filter, cursor),
		isPersisted: searchText === '',
		shouldKeepPreviousItems: searchText !== ''
	})
}

export function useEvaluationHistoryQuery({
	hospitalName,
	specialty
}: TrainingProgram): UseQueryResult<HospitalEvaluation[]> {
	const session = useSession()
	return useQuery({
		queryKey: ['evaluationHistory', normalizeHospitalName(hospitalName), specialty],
		queryFn: () => fetchEvaluationHistory(session, { hospitalName, specialty }),
		meta: { isPersisted: true }
	})
}

/** The data is null when either hospital has no published evaluation for the year. */
export function useEvaluationPairQuery(
	target: ComparisonTarget
): UseQueryResult<[HospitalEvaluation, HospitalEvaluation] | null> {
	const session = useSession()

	async function fetchEvaluation(hospitalName: string): Promise<HospitalEvaluation | undefined> {
		const history = await fetchEvaluationHistory(session, { ...target, hospitalName })
		return history.find(evaluation => evaluation.year === target.year)
	}

	return useQuery({
		queryKey: ['evaluationPair', target],
		async queryFn(): Promise<[HospitalEvaluation, HospitalEvaluation] | null> {
			const [first, second] = await Promise.all(
				[target.hospitalName, target.otherHospitalName].map(fetchEvaluation)
			)
			return first && second ? [first, second] : null
		},
		meta: { isPersisted: true }
	})
}
