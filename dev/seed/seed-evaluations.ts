import { getEvaluationReference, writeEvaluations } from '@functions/evaluations/evaluation-store'
import type { ServerContext } from '@functions/platform/context'

import { buildRowsByYear } from './evaluations/evaluation-rows'

export async function seedEvaluations(context: ServerContext): Promise<void> {
	const { firestore } = context
	const latestYear = new Date(context.getTime()).getUTCFullYear() - 1

	for (const rows of buildRowsByYear(latestYear)) {
		const changes = rows.map(details => ({
			reference: getEvaluationReference(firestore, details),
			details
		}))
		await firestore.runTransaction(transaction =>
			writeEvaluations(firestore, transaction, changes)
		)
	}
}
