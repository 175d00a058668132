import { type ReactElement, createContext } from 'react'
import { type StoreApi, createStore, useStore } from 'zustand'

import { useRequiredContext } from '@core/hooks/useRequiredContext'

export interface ConfirmOptions {
	title: string
	message?: string
	/** Name the action: "Delete", "Leave group". The default is "Confirm". */
	confirmLabel?: string
	/** `null` leaves the cancel button out, for a dialog that only informs. */
	cancelLabel?: string | null
	isDestructive?: boolean
}

export interface ToastContent {
	tone: 'success' | 'info' | 'danger'
	title: string
	detail?: string
	onPress?: () => void
}

interface OverlayEntry {
	id: string
	/** The overlay that this one is rendered inside, or `null` for the app's root. */
	parentId: string | null
	/** `false` while it animates out. */
	isOpen: boolean
}

interface OverlayState {
	/** In the order of opening. */
	overlays: OverlayEntry[]
	dialog: (ConfirmOptions & { resolve: (isConfirmed: boolean) => void }) | null
	toast: ToastContent | null
	cover: ReactElement | null
	upsertOverlay: (entry: OverlayEntry) => void
	removeOverlay: (id: string) => void
	openDialog: (options: ConfirmOptions) => Promise<boolean>
	closeDialog: (isConfirmed: boolean) => void
	setToast: (toast: ToastContent | null) => void
	setCover: (cover: ReactElement | null) => void
}

export function createOverlayStore(): StoreApi<OverlayState> {
	return createStore<OverlayState>((set, get) => ({
		overlays: [],
		dialog: null,
		toast: null,
		cover: null,
		upsertOverlay: entry =>
			set(({ overlays }) => ({
				overlays: overlays.some(({ id }) => id === entry.id)
					? overlays.map(overlay => (overlay.id === entry.id ? entry : overlay))
					: [...overlays, entry]
			})),
		removeOverlay: id =>
			set(({ overlays }) => ({ overlays: overlays.filter(overlay => overlay.id !== id) })),
		openDialog: options =>
			new Promise(resolve => {
				get().dialog?.resolve(false)
				set({ dialog: { ...options, resolve } })
			}),
		closeDialog: isConfirmed => {
			get().dialog?.resolve(isConfirmed)
			set({ dialog: null })
		},
		setToast: toast => set({ toast }),
		setCover: cover => set({ cover })
	}))
}

export const OverlayStoreContext = createContext<StoreApi<OverlayState> | null>(null)

export function useOverlayStore<Selection>(
	selector: (state: OverlayState) => Selection
): Selection {
	return useStore(useRequiredContext(OverlayStoreContext, 'UiProvider'), selector)
}
