import { useRef, useState } from 'react'

import { useToast } from './useToast'

/** A press handler. When it returns a promise, its control is busy until the promise settles. */
export type PressHandler = () => unknown

/** Ignores presses while the promise from `onPress` is pending, and shows a rejection as a toast. */
export function usePendingPress(onPress: PressHandler): {
	isPending: boolean
	handlePress: () => void
} {
	const { showError } = useToast()
	const [isPending, setIsPending] = useState(false)
	// Two taps can arrive before the state update renders.
	const isPendingRef = useRef(false)

	function updatePending(value: boolean): void {
		isPendingRef.current = value
		setIsPending(value)
	}

	function handlePress(): void {
		if (isPendingRef.current) return
		const result = onPress()
		if (!isThenable(result)) return
		updatePending(true)
		void Promise.resolve(result)
			.catch(showError)
			.finally(() => updatePending(false))
	}

	return { isPending, handlePress }
}

function isThenable(value: unknown): value is PromiseLike<unknown> {
	return typeof value === 'object' && value !== null && 'then' in value
}
