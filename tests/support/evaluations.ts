import type { EvaluationDetails } from '@core/evaluations/evaluation.schema'
import { createScores } from '@core/evaluations/scores'
import { createId } from '@core/id'

import type { TestAccount } from './accounts'

/** `score` sets all four categories. */
export function buildEvaluationRow({
	score = 4,
	...overrides
}: Partial<EvaluationDetails> & { score?: number } = {}): EvaluationDetails {
	return {
		year: 2026,
		hospitalName: 'Hanbit University Hospital',
		specialty: 'surgery',
		scores: createScores(() => score),
		respondentCount: 12,
		summary: 'Good teaching.',
		...overrides
	}
}

export function importRows(
	moderator: TestAccount,
	rows: Parameters<typeof buildEvaluationRow>[0][],
	importId = createId()
) {
	return moderator.callApi('importEvaluations', { importId, rows: rows.map(buildEvaluationRow) })
}
