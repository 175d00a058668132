import { EvaluationsScreen } from '@/components/screens/evaluations/EvaluationsScreen'
import { ComparisonPickerScreen } from '@/components/screens/hospital-comparison/ComparisonPickerScreen'
import { HospitalComparisonScreen } from '@/components/screens/hospital-comparison/HospitalComparisonScreen'
import { HospitalEvaluationScreen } from '@/components/screens/hospital-evaluation/HospitalEvaluationScreen'
import type { ComparisonTarget, EvaluationTarget } from '@/hooks/evaluations/useEvaluationQueries'

import type { RouteTable } from '../route-table'

export type EvaluationsRouteParams = {
	Evaluations: undefined
	HospitalEvaluation: EvaluationTarget
	ComparisonPicker: EvaluationTarget
	HospitalComparison: ComparisonTarget
}

export const evaluationsRoutes: RouteTable<EvaluationsRouteParams> = {
	Evaluations: { component: EvaluationsScreen, audiences: ['member'] },
	HospitalEvaluation: { component: HospitalEvaluationScreen, audiences: ['member'] },
	ComparisonPicker: { component: ComparisonPickerScreen, audiences: ['member'] },
	HospitalComparison: { component: HospitalComparisonScreen, audiences: ['member'] }
}
