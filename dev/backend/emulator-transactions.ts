import { type Firestore, GrpcStatus } from 'firebase-admin/firestore'

/**
 * After a lock timeout the emulator fails a transaction's other reads with a code that the SDK
 * does not retry. This gives them ABORTED, the code that Firestore documents for contention.
 */
export function retryClosedTransactions(firestore: Firestore): void {
	const runTransaction = firestore.runTransaction.bind(firestore)
	firestore.runTransaction = (runAttempt, options) =>
		runTransaction(
			transaction =>
				runAttempt(transaction).catch((error: Error) => {
					if (!error.message.includes('Transaction is invalid or closed')) throw error
					throw Object.assign(error, { code: GrpcStatus.ABORTED })
				}),
			options
		)
}
