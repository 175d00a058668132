import type { ServerContext } from '../platform/context'
import { processInBatches } from '../platform/documents'
import { commitPostingClosure, queryRecruiterPostings } from './posting-store'

/** Call it after the commit that ends the recruiter's rights, so that no new posting can follow. */
export function closeRecruiterPostings(
	{ firestore }: ServerContext,
	recruiterId: string
): Promise<void> {
	return processInBatches(
		queryRecruiterPostings(firestore, recruiterId).where('status', '==', 'open'),
		snapshots => Promise.all(snapshots.map(({ id }) => commitPostingClosure(firestore, id)))
	)
}
