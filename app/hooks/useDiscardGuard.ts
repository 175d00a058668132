import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native'
import { useCallback, useRef } from 'react'

import { useConfirmDiscard } from './useConfirmDiscard'

/** Asks before the screen is left while `isDirty`. After a successful save, call `allowLeave()` and then navigate. */
export function useDiscardGuard(isDirty: boolean): { allowLeave: () => void } {
	const navigation = useNavigation()
	const confirmDiscard = useConfirmDiscard()
	// A ref, because the caller navigates before a state update would render.
	const isLeaveAllowedRef = useRef(false)

	async function resumeNavigation(action: NavigationAction): Promise<void> {
		if (isLeaveAllowedRef.current || (await confirmDiscard())) navigation.dispatch(action)
	}

	usePreventRemove(isDirty, ({ data }) => void resumeNavigation(data.action))

	const allowLeave = useCallback(() => {
		isLeaveAllowedRef.current = true
	}, [])

	return { allowLeave }
}
