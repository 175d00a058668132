import { useCallback, useSyncExternalStore } from 'react'

const POLL_INTERVAL_MS = 200

function getRemainingSeconds(endsAt: number | null): number {
	return endsAt === null ? 0 : Math.max(0, Math.ceil((endsAt - Date.now()) / 1000))
}

/** Whole seconds until `endsAt` (epoch milliseconds); 0 once it has passed or when it is `null`. */
export function useCountdown(endsAt: number | null): number {
	const subscribeToClock = useCallback(
		(onTick: () => void) => {
			const timer = setInterval(() => {
				if (getRemainingSeconds(endsAt) === 0) clearInterval(timer)
				onTick()
			}, POLL_INTERVAL_MS)
			return (): void => clearInterval(timer)
		},
		[endsAt]
	)
	return useSyncExternalStore(subscribeToClock, () => getRemainingSeconds(endsAt))
}
