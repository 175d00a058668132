import { vars } from 'nativewind'
import { type ReactElement, type ReactNode, createContext } from 'react'
import { View } from 'react-native'

import { cn } from '@core/design/cn'
import { getThemeVariables } from '@core/design/theme-variables'

import { useTheme } from '@/hooks/useTheme'
import { useOverlayStore } from '@/store/overlay.store'

import { ConfirmDialog } from './ConfirmDialog'
import { Toast } from './Toast'

const THEME_STYLES = {
	light: vars(getThemeVariables('light')),
	dark: vars(getThemeVariables('dark'))
}

export const LayerIdContext = createContext<string | null>(null)

interface LayerProps {
	/** The overlay's id, or `null` for the app's root. */
	id: string | null
	children: ReactNode
}

/**
 * The root of one native window: the app or an overlay. It sets the theme variables, and the topmost
 * layer draws the dialog, the toast and the cover, so that none needs a native modal of its own.
 */
export function Layer({ id, children }: LayerProps): ReactElement {
	const { scheme } = useTheme()
	const isTopmost = useOverlayStore(
		({ overlays }) =>
			!overlays.some(overlay => overlay.parentId === id && overlay.isOpen) &&
			!overlays.some(overlay => overlay.id === id && !overlay.isOpen)
	)
	const dialog = useOverlayStore(state => (isTopmost ? state.dialog : null))
	const cover = useOverlayStore(state => (isTopmost ? state.cover : null))
	const toast = useOverlayStore(state => (isTopmost ? state.toast : null))
	// An exiting overlay is still drawn above the layer that has the cover.
	const isCoveredElsewhere = useOverlayStore(state => !isTopmost && state.cover !== null)

	return (
		<LayerIdContext value={id}>
			<View className='flex-1' style={THEME_STYLES[scheme]}>
				<View
					collapsable={false}
					aria-hidden={dialog !== null || cover !== null}
					className={cn('flex-1', isCoveredElsewhere && 'opacity-0')}
				>
					{children}
				</View>
				{dialog && !cover && <ConfirmDialog options={dialog} />}
				{toast && !cover && <Toast content={toast} />}
				{cover && (
					<View className='absolute bottom-0 left-0 right-0 top-0 bg-background'>
						{cover}
					</View>
				)}
			</View>
		</LayerIdContext>
	)
}
