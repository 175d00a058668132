import { useMemo } from 'react'

import { useErrorMessage } from '@core/hooks/useErrorMessage'

import { type ToastContent, useOverlayStore } from '@/store/overlay.store'

type ToastOptions = Pick<ToastContent, 'detail' | 'onPress'>

interface ToastControls {
	showSuccess: (title: string, options?: ToastOptions) => void
	showInfo: (title: string, options?: ToastOptions) => void
	/** Takes a thrown value, or a string that is already in the user's words. */
	showError: (error: unknown) => void
}

export function useToast(): ToastControls {
	const setToast = useOverlayStore(state => state.setToast)
	const getErrorMessage = useErrorMessage()
	return useMemo<ToastControls>(
		() => ({
			showSuccess: (title, options) => setToast({ tone: 'success', title, ...options }),
			showInfo: (title, options) => setToast({ tone: 'info', title, ...options }),
			showError: error =>
				setToast({
					tone: 'danger',
					title: typeof error === 'string' ? error : getErrorMessage(error)
				})
		}),
		[setToast, getErrorMessage]
	)
}
