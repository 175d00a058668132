import { NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { screen, waitFor } from '@testing-library/react-native'

import { ScreenHeader } from '@/components/layout'
import { Button } from '@/components/ui'

import { pressButton } from '@tests/support/press'
import { renderUi } from '@tests/support/render-ui'

import { useDiscardGuard } from './useDiscardGuard'

const Stack = createNativeStackNavigator()

function DirtyEditor({ navigation }) {
	const { allowLeave } = useDiscardGuard(true)
	function saveDraft() {
		allowLeave()
		navigation.goBack()
	}
	return <ScreenHeader title='Editor' trailing={<Button label='Save' onPress={saveDraft} />} />
}

async function pressInEditor(...buttonNames) {
	await renderUi(
		<NavigationContainer
			initialState={{ index: 1, routes: [{ name: 'Home' }, { name: 'Editor' }] }}
		>
			<Stack.Navigator screenOptions={{ headerShown: false }}>
				<Stack.Screen name='Home'>{() => null}</Stack.Screen>
				<Stack.Screen name='Editor' component={DirtyEditor} />
			</Stack.Navigator>
		</NavigationContainer>
	)
	for (const name of buttonNames) await pressButton(name)
}

it('stays when the user keeps editing', async () => {
	await pressInEditor('Back', 'Keep editing')

	expect(await screen.findByText('Editor')).toBeOnTheScreen()
})

it('leaves when the user discards', async () => {
	await pressInEditor('Back', 'Discard')

	await waitFor(() =>
		expect(screen.queryByText('Editor', { includeHiddenElements: true })).toBeNull()
	)
})

it('leaves without asking right after a save', async () => {
	await pressInEditor('Save')

	await waitFor(() =>
		expect(screen.queryByText('Editor', { includeHiddenElements: true })).toBeNull()
	)
})
