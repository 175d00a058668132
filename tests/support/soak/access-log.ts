export type AccessLog = ReturnType<typeof createAccessLog>

/**
 * Records when a membership or a device was valid. It holds times only, so that it is independent
 * of the key epochs and key versions under test.
 */
export function createAccessLog(isInitiallyGranted: boolean) {
	const changes: { startedAt: number; finishedAt: number }[] = []

	function isGrantedAfter(changeCount: number) {
		return isInitiallyGranted === (changeCount % 2 === 0)
	}

	return {
		/** Records a grant or a revocation that began at `startedAt` and has just finished. */
		toggleAccess(startedAt: number) {
			changes.push({ startedAt, finishedAt: Date.now() })
		},
		isGranted: () => isGrantedAfter(changes.length),
		hasChangedSince: (time: number) => changes.some(({ finishedAt }) => finishedAt >= time),
		/** Returns null during a change, when either outcome is correct. */
		getAccessAt(time: number) {
			const startedChanges = changes.filter(({ startedAt }) => startedAt <= time)
			if (startedChanges.some(({ finishedAt }) => finishedAt >= time)) return null
			return isGrantedAfter(startedChanges.length)
		}
	}
}
