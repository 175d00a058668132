import type { ServerContext } from '../platform/context'
import { deleteMatches, updateMatches } from '../platform/documents'

/** Keeps the answers in each survey's results, with nothing that links them to the user, and deletes the ledger. */
export async function eraseSurveysData(
	{ firestore }: ServerContext,
	userId: string
): Promise<void> {
	await Promise.all([
		updateMatches(firestore.collection('surveyResponses').where('userId', '==', userId), {
			userId: null,
			submittedAt: null
		}),
		deleteMatches(firestore.collection(`users/${userId}/pointEntries`))
	])
}
