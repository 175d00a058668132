import {
	type ReactElement,
	type ReactNode,
	useContext,
	useEffect,
	useEffectEvent,
	useId,
	useState
} from 'react'
import { BackHandler, Keyboard, Modal, Platform } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated'

import { useIsScreenFocused } from '@/hooks/useIsScreenFocused'
import { useOverlayStore } from '@/store/overlay.store'

import { Layer, LayerIdContext } from './Layer'

const ENTER_TIMING = { duration: 260, easing: Easing.out(Easing.cubic) }
const EXIT_TIMING = { duration: 160 }
// Only iOS dismisses asynchronously. It calls `onDismiss`, unless the modal was never presented.
const DISMISS_TIMEOUT_MS = Platform.OS === 'ios' ? 200 : 0

export interface OverlayProps {
	isOpen: boolean
	/** Called for Android Back. */
	onClose: () => void
	/** Called once the native modal is gone, when it is safe to open a system picker. */
	onClosed?: () => void
	/** `progress` runs from 0 (hidden) to 1 (shown), at once under reduced motion. */
	children: (progress: SharedValue<number>) => ReactNode
}

/**
 * The app's only native modal. iOS presents one modal per parent, so an overlay waits until its earlier
 * siblings are dismissed. To show one above another, render it inside the other.
 * It is hidden, without closing, while another screen has the focus.
 */
export function Overlay({
	isOpen,
	onClose,
	onClosed,
	children
}: OverlayProps): ReactElement | null {
	// iOS would keep the modal above the pushed screen. Android would dismiss it without an event,
	// and with it the cover, the dialog and the toast that its layer draws.
	const isShown = useIsScreenFocused() && isOpen
	// The last open content stays during the exit, when the caller has often cleared its data.
	const [content, setContent] = useState<Pick<OverlayProps, 'children'> | null>(null)
	if (isShown && content?.children !== children) setContent({ children })

	const isClosed = !isOpen && !content
	const notifyClosed = useEffectEvent(() => onClosed?.())
	useEffect(() => {
		if (isClosed) return
		return () => notifyClosed()
	}, [isClosed])

	if (!content) return null
	return (
		<OverlayModal
			isOpen={isShown}
			onClose={onClose}
			onDismissed={() => setContent(null)}
			{...content}
		/>
	)
}

function OverlayModal({
	isOpen,
	onClose,
	onDismissed,
	children
}: Omit<OverlayProps, 'onClosed'> & { onDismissed: () => void }): ReactElement {
	const id = useId()
	const parentId = useContext(LayerIdContext)
	const { overlays, dialog, cover, upsertOverlay, removeOverlay, closeDialog } = useOverlayStore(
		state => state
	)
	const isFirstSibling = overlays.find(overlay => overlay.parentId === parentId)?.id === id
	const hasChildOverlay = overlays.some(overlay => overlay.parentId === id)
	const progress = useSharedValue(0)
	const [hasExited, setHasExited] = useState(false)
	if (isOpen && hasExited) setHasExited(false)

	const notifyDismissed = useEffectEvent(onDismissed)

	useEffect(() => {
		upsertOverlay({ id, parentId, isOpen })
	}, [upsertOverlay, id, parentId, isOpen])

	useEffect(() => {
		Keyboard.dismiss()
		return () => removeOverlay(id)
	}, [removeOverlay, id])

	useEffect(() => {
		if (isOpen) {
			if (isFirstSibling) progress.set(withTiming(1, ENTER_TIMING))
			return
		}
		progress.set(withTiming(0, EXIT_TIMING))
		// On iOS, dismissing a modal that presents another dismisses only that other one.
		if (hasChildOverlay) return
		const timer = setTimeout(() => setHasExited(true), EXIT_TIMING.duration)
		return () => clearTimeout(timer)
	}, [isOpen, isFirstSibling, hasChildOverlay, progress])

	useEffect(() => {
		if (!hasExited) return
		const timer = setTimeout(() => notifyDismissed(), DISMISS_TIMEOUT_MS)
		return () => clearTimeout(timer)
	}, [hasExited])

	function handleBackPress(): void {
		if (cover) BackHandler.exitApp()
		else if (dialog) closeDialog(false)
		else onClose()
	}

	return (
		<Modal
			transparent
			statusBarTranslucent
			navigationBarTranslucent
			visible={isFirstSibling && !hasExited}
			onRequestClose={handleBackPress}
			onDismiss={onDismissed}
		>
			<GestureHandlerRootView>
				<Layer id={id}>{children(progress)}</Layer>
			</GestureHandlerRootView>
		</Modal>
	)
}
