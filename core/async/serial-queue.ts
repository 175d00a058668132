export type EnqueueOperation = <Result>(runOperation: () => Promise<Result>) => Promise<Result>

/** Returns a function that starts each operation once the previous one has settled. */
export function createSerialQueue(): EnqueueOperation {
	let lastOperation: Promise<unknown> = Promise.resolve()
	return runOperation => {
		const result = lastOperation.then(runOperation, runOperation)
		lastOperation = result
		return result
	}
}
