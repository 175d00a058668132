import { useEffect, useEffectEvent } from 'react'

const TEXT_ENTRY_SELECTOR = 'input, textarea, select'
const DIALOG_SELECTOR = '[role=dialog], [role=alertdialog]'

function isShortcut(event: KeyboardEvent): boolean {
	const hasModifier = event.altKey || event.ctrlKey || event.metaKey
	const isTyping = event.target instanceof Element && event.target.matches(TEXT_ENTRY_SELECTOR)
	return !hasModifier && !isTyping && !document.querySelector(DIALOG_SELECTOR)
}

/** `handlers` is keyed by `KeyboardEvent.code`, which stays the same while the keyboard types Hangul. */
export function useShortcuts(handlers: Record<string, () => void>): void {
	const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
		const handler = handlers[event.code]
		if (!handler || !isShortcut(event)) return
		event.preventDefault()
		handler()
	})

	useEffect(() => {
		const controller = new AbortController()
		addEventListener('keydown', event => handleKeyDown(event), { signal: controller.signal })
		return () => controller.abort()
	}, [])
}
