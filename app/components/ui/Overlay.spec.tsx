import { NavigationContainer, createNavigationContainerRef } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { act, screen, waitFor } from '@testing-library/react-native'
import { Modal } from 'react-native'

import { renderUi } from '@tests/support/render-ui'

import { AppCover, Sheet, Text } from '.'

const Stack = createNativeStackNavigator()

/** Pushes a screen over an open sheet, as a tapped notification does. */
async function pushScreenOverSheet(sheet, cover = null) {
	const navigation = createNavigationContainerRef()
	await renderUi(
		<NavigationContainer ref={navigation}>
			<Stack.Navigator screenOptions={{ headerShown: false }}>
				<Stack.Screen name='Home'>{() => sheet}</Stack.Screen>
				<Stack.Screen name='Target'>{() => <Text>Conversation</Text>}</Stack.Screen>
			</Stack.Navigator>
			{cover}
		</NavigationContainer>
	)
	await screen.findByText('Note', { includeHiddenElements: true })
	act(() => navigation.navigate('Target'))
	await waitFor(() => expect(screen.UNSAFE_queryAllByType(Modal).length).toBe(0))
	return navigation
}

it('covers a screen that is pushed over an open sheet while the app is locked', async () => {
	await pushScreenOverSheet(
		<Sheet isOpen title='Note' />,
		<AppCover>
			<Text>Locked</Text>
		</AppCover>
	)

	expect(screen.queryByText('Conversation')).toBeNull()
	expect(screen.getByText('Locked')).toBeOnTheScreen()
})

it('dismisses nested sheets when their screen loses focus', async () => {
	await pushScreenOverSheet(
		<Sheet isOpen title='Entry'>
			<Sheet isOpen title='Note' />
		</Sheet>
	)

	expect(screen.queryByText('Entry', { includeHiddenElements: true })).toBeNull()
})

it('presents the sheet again, without having closed it, when its screen regains focus', async () => {
	const onClosed = jest.fn()
	const navigation = await pushScreenOverSheet(<Sheet isOpen title='Note' onClosed={onClosed} />)

	act(() => navigation.goBack())

	expect(await screen.findByText('Note')).toBeOnTheScreen()
	expect(onClosed).not.toHaveBeenCalled()
})
