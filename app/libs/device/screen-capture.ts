export interface ScreenCapture {
	/** Calls `listener` after the user takes a screenshot. Returns the unsubscribe function. */
	onScreenshot(listener: () => void): () => void
}
