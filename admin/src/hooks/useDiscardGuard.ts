import { useEffect } from 'react'
import { useBeforeUnload, useBlocker } from 'react-router'

import { useConfirmDiscard } from './useConfirmDiscard'

/** Asks before a navigation, a reload or closing the tab discards input. The router allows one guard at a time. */
export function useDiscardGuard(hasUnsavedInput: boolean): void {
	const confirmDiscard = useConfirmDiscard()
	const blocker = useBlocker(hasUnsavedInput)

	useBeforeUnload(event => {
		if (hasUnsavedInput) event.preventDefault()
	})
	useEffect(() => {
		if (blocker.state !== 'blocked') return
		void confirmDiscard().then(isConfirmed =>
			isConfirmed ? blocker.proceed() : blocker.reset()
		)
	}, [blocker, confirmDiscard])
}
