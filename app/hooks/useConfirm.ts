import { type ConfirmOptions, useOverlayStore } from '@/store/overlay.store'

/** Returns a function that shows a dialog and resolves to whether the user confirmed. */
export function useConfirm(): (options: ConfirmOptions) => Promise<boolean> {
	return useOverlayStore(state => state.openDialog)
}
