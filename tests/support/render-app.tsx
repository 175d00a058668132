import { act, render, screen, within } from '@testing-library/react-native'
import { View } from 'react-native'
import { create } from 'zustand'

import { createId } from '@core/id'

import { App } from '@/App'
import type { AppDependencies } from '@/libs/dependencies'

import { pressButton, pressControl } from './press'

// Loading the screens takes seconds, which must not count against a query's timeout.
import '@/navigation/AppNavigator'
import '@/navigation/app-routes'

import type { TestAccount } from './accounts'
import { registerCleanup } from './cleanup'
import { type TestDevice, createSignedInDevice } from './test-device'

/** The dependencies of each device's app, or null while that app is stopped. */
const useAppsStore = create<Record<string, AppDependencies | null>>(() => ({}))

// Testing Library sends events only to its latest render, so all apps share one root.
function AppList() {
	return Object.entries(useAppsStore()).map(([appId, dependencies]) => (
		<View key={appId} testID={appId}>
			{dependencies && <App dependencies={dependencies} />}
		</View>
	))
}

function renderAppList() {
	render(
		<View>
			<AppList />
		</View>
	)
	registerCleanup(() => useAppsStore.setState({}, true))
}

export type TestApp = ReturnType<typeof renderAppOnDevice>

/** Renders the phone's whole tree. The returned queries see only this device's screen. */
export function renderAppOnDevice(device: TestDevice) {
	const appId = createId()

	function startApp() {
		act(() => useAppsStore.setState({ [appId]: device.dependencies }))
	}

	/** Afterwards `device.dependencies` are those that the next `start` uses. */
	async function stopApp() {
		act(() => useAppsStore.setState({ [appId]: null }))
		await device.restart()
	}

	async function restartApp() {
		await stopApp()
		startApp()
	}

	if (Object.keys(useAppsStore.getState()).length === 0) renderAppList()
	startApp()
	const queries = within(screen.getByTestId(appId))

	return {
		...queries,
		device,
		pressButton: (name: string | RegExp) => pressButton(name, queries),
		pressControl: (role: string, name: string | RegExp) => pressControl(role, name, queries),
		start: startApp,
		stop: stopApp,
		restart: restartApp
	}
}

/** Renders the app on a new device where `account` is signed in and has its device key. */
export async function renderApp(account: TestAccount) {
	return renderAppOnDevice(await createSignedInDevice(account))
}
