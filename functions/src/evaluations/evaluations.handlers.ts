import type { evaluationsContract } from '@core/evaluations/evaluations.contract'

import type { DomainHandlers } from '../platform/domain-request'
import { deleteEvaluation, importEvaluations, saveEvaluation } from './edit-evaluations'
import { listEvaluationYears } from './list-evaluation-years'
import { listEvaluations } from './list-evaluations'

export const evaluationsHandlers: DomainHandlers<typeof evaluationsContract> = {
	listEvaluationYears,
	listEvaluations,
	saveEvaluation,
	deleteEvaluation,
	importEvaluations
}
