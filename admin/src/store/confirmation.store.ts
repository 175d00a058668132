import { create } from 'zustand'

interface ConfirmationOptions {
	title: string
	message: string
	/** Names the action: "Delete now", "Suspend". */
	confirmLabel: string
	cancelLabel?: string
	isDestructive?: boolean
}

interface ConfirmationState {
	request: (ConfirmationOptions & { resolve(isConfirmed: boolean): void }) | null
}

export const useConfirmationStore = create<ConfirmationState>(() => ({ request: null }))

export function resolveConfirmation(isConfirmed: boolean): void {
	useConfirmationStore.getState().request?.resolve(isConfirmed)
	useConfirmationStore.setState({ request: null })
}

/** Shows a dialog and resolves to whether the moderator confirmed. */
export function requestConfirmation(options: ConfirmationOptions): Promise<boolean> {
	resolveConfirmation(false)
	return new Promise(resolve =>
		useConfirmationStore.setState({ request: { ...options, resolve } })
	)
}
