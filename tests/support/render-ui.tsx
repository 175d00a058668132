import { render, screen } from '@testing-library/react-native'
import { View } from 'react-native'
import { createStore } from 'zustand'

import { AppServicesContext } from '@/hooks/useAppServices'
import { UiProvider } from '@/providers/UiProvider'

import { createMemoryKeyValueStore } from '@dev/fakes/memory-key-value-store'

/** Renders a component that needs the design system's providers but no account or server. */
export async function renderUi(
	element,
	{ storage = createMemoryKeyValueStore(), isOffline = false } = {}
) {
	const connection = createStore(() => ({
		isNetworkConnected: !isOffline,
		isServerReachable: true
	}))
	render(
		<UiProvider storage={storage}>
			<AppServicesContext value={{ connection }}>
				<View testID='ui-root'>{element}</View>
			</AppServicesContext>
		</UiProvider>
	)
	await screen.findByTestId('ui-root', { includeHiddenElements: true })
}
