/** The server or Auth has what a cache holds, so a full or busy disk must not stop the app. */
export function logCacheFailure(error: unknown): null {
	console.warn('A disk cache operation failed', error)
	return null
}
