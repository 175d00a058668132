const cleanups: (() => unknown)[] = []

/** Jest runs the cleanups after each test. Any other caller runs `runCleanups` itself. */
export function registerCleanup(cleanup: () => unknown) {
	cleanups.push(cleanup)
}

export function countCleanups() {
	return cleanups.length
}

/** Runs the cleanups newest first, except for the oldest `keptCount`. */
export async function runCleanups(keptCount = 0) {
	while (cleanups.length > keptCount) await cleanups.pop()?.()
}
