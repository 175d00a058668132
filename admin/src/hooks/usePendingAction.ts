import { useState } from 'react'
import { toast } from 'sonner'

import { useErrorMessage } from '@core/hooks/useErrorMessage'

/** Ignores calls while a promise from `action` is pending, and shows its rejection as a toast. */
export function usePendingAction(
	action?: () => unknown
): [isPending: boolean, startAction: () => void] {
	const getErrorMessage = useErrorMessage()
	const [isPending, setIsPending] = useState(false)

	function startAction(): void {
		const result = isPending ? undefined : action?.()
		if (!(result instanceof Promise)) return
		setIsPending(true)
		void result
			.catch(error => toast.error(getErrorMessage(error)))
			.finally(() => setIsPending(false))
	}

	return [isPending, startAction]
}
