import { useCallback, useEffect, useRef } from 'react'

/** Returns a getter of a signal that aborts when the component unmounts. */
export function useUnmountSignal(): () => AbortSignal {
	const controllerRef = useRef(new AbortController())

	useEffect(() => {
		const controller = new AbortController()
		controllerRef.current = controller
		return (): void => controller.abort()
	}, [])

	return useCallback(() => controllerRef.current.signal, [])
}
