import { NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { render, screen } from '@testing-library/react-native'
import type { ComponentType, ReactElement } from 'react'
import { View } from 'react-native'

import { AppServicesContext } from '@/hooks/useAppServices'
import { CurrentUserContext } from '@/hooks/useCurrentUser'
import { SessionProvider } from '@/providers/SessionProvider'
import { UiProvider } from '@/providers/UiProvider'

import { type StubSessionOptions, openStubSession } from './stub-session'

const Stack = createNativeStackNavigator()

/**
 * Renders one screen in the app's providers, with no server. Any navigation away from it, going
 * back included, is recorded in `navigationActions` and not performed.
 */
export async function renderScreen(
	Screen: ComponentType<never>,
	{ params, ...sessionOptions }: StubSessionOptions & { params?: object } = {}
) {
	const session = await openStubSession(sessionOptions)
	const navigationActions: object[] = []

	render(
		<UiProvider storage={session.keyValueStore}>
			<AppServicesContext value={session}>
				<SessionProvider session={session}>
					<CurrentUserContext value={session.account.getState().user}>
						<View testID='screen-root'>
							<NavigationContainer
								onUnhandledAction={({ type, payload }) =>
									navigationActions.push({ type, ...payload })
								}
							>
								<Stack.Navigator screenOptions={{ headerShown: false }}>
									<Stack.Screen
										name='ScreenUnderTest'
										component={Screen}
										initialParams={params}
									/>
								</Stack.Navigator>
							</NavigationContainer>
						</View>
					</CurrentUserContext>
				</SessionProvider>
			</AppServicesContext>
		</UiProvider>
	)
	await screen.findByTestId('screen-root', { includeHiddenElements: true })
	return { session, navigationActions }
}

export function renderComponent(element: ReactElement, options: StubSessionOptions = {}) {
	return renderScreen(() => element, options)
}
