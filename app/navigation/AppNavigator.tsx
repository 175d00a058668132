import { NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { type ComponentType, type ReactElement, type ReactNode, useState } from 'react'

import { useNavigationTheme } from '@/hooks/useNavigationTheme'

import { APP_ROUTES, type RouteName } from './app-routes'
import type { Audience } from './route-table'

const Stack = createNativeStackNavigator()

interface AppNavigatorProps {
	audiences: Audience[]
	initialRouteName: RouteName
	/** Rendered inside the container once it can navigate. */
	children?: ReactNode
}

export function AppNavigator({
	audiences,
	initialRouteName,
	children
}: AppNavigatorProps): ReactElement {
	const theme = useNavigationTheme()
	const [isReady, setIsReady] = useState(false)
	const routes = Object.entries(APP_ROUTES).filter(([, route]) =>
		route.audiences.some(audience => audiences.includes(audience))
	)

	return (
		<NavigationContainer theme={theme} onReady={() => setIsReady(true)}>
			<Stack.Navigator
				initialRouteName={initialRouteName}
				screenOptions={{ headerShown: false }}
			>
				{routes.map(([name, { component }]) => (
					// `RouteTable` has already matched each component to its parameters.
					<Stack.Screen key={name} name={name} component={component as ComponentType} />
				))}
			</Stack.Navigator>
			{isReady && children}
		</NavigationContainer>
	)
}
