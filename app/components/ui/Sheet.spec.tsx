import { fireEvent, screen, waitFor, within } from '@testing-library/react-native'
import Flag from 'lucide-react-native/icons/flag'
import { useState } from 'react'
import { Modal, Platform, ScrollView, TextInput } from 'react-native'

import { useToast } from '@/hooks/useToast'

import { pressButton } from '@tests/support/press'
import { renderUi } from '@tests/support/render-ui'

import { ActionSheet, AppCover, Button, PickerField, Sheet, Text } from '.'

it('runs an action only after its sheet is gone', async () => {
	const modalCounts = []
	function Menu() {
		const [isOpen, setIsOpen] = useState(true)
		const recordModalCount = () => modalCounts.push(screen.UNSAFE_queryAllByType(Modal).length)
		return (
			<ActionSheet
				isOpen={isOpen}
				onClose={() => setIsOpen(false)}
				title='Message'
				actions={[{ label: 'Report', icon: Flag, onPress: recordModalCount }]}
			/>
		)
	}
	await renderUi(<Menu />)

	await pressButton('Report')

	await waitFor(() => expect(modalCounts).toEqual([0]))
})

it('presents a second sheet only after the first is dismissed', async () => {
	function Steps() {
		const [step, setStep] = useState(1)
		return (
			<>
				<Sheet isOpen={step === 2} title='Second' />
				<Sheet isOpen={step === 1} title='First'>
					<Button label='Next' onPress={() => setStep(2)} />
				</Sheet>
			</>
		)
	}
	await renderUi(<Steps />)

	await pressButton('Next')
	await screen.findByText('Second')

	expect(screen.queryByText('First')).toBeNull()
})

it('draws a toast inside the open sheet, above it', async () => {
	function Editor() {
		const { showSuccess } = useToast()
		return (
			<Sheet isOpen title='Note'>
				<Button label='Save' onPress={() => showSuccess('Saved')} />
			</Sheet>
		)
	}
	await renderUi(<Editor />)

	await pressButton('Save')

	expect(await within(screen.UNSAFE_getByType(Modal)).findByText('Saved')).toBeOnTheScreen()
})

it.each([
	['Keep editing', 0],
	['Discard', 1]
])('after "%s", a sheet with unsaved input closes %d times', async (answer, expectedCount) => {
	const onClose = jest.fn()
	await renderUi(<Sheet isOpen isDirty onClose={onClose} title='Note' />)

	await pressButton('Close')
	await pressButton(answer)
	await screen.findByText('Note')

	expect(onClose).toHaveBeenCalledTimes(expectedCount)
})

it('hides an open sheet behind the app cover', async () => {
	await renderUi(
		<>
			<Sheet isOpen title='Note' />
			<AppCover>
				<Text>Locked</Text>
			</AppCover>
		</>
	)

	await screen.findByText('Note', { includeHiddenElements: true })

	expect(screen.queryByText('Note')).toBeNull()
	expect(screen.getByText('Locked')).toBeOnTheScreen()
})

it('scrolls to the focused input when the iOS keyboard shrinks the sheet', async () => {
	await renderUi(<Sheet isOpen title='Note' />)
	await screen.findByText('Note')
	const scrollView = screen.UNSAFE_getByType(ScrollView)
	scrollView.instance.getNativeScrollRef.mockReturnValueOnce({})
	jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce({
		measureLayout: (_container, onMeasured) => onMeasured(20, 300, 350, 128)
	})
	const platform = jest.replaceProperty(Platform, 'OS', 'ios')

	fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 260 } } })
	platform.restore()

	expect(scrollView.instance.scrollTo).toHaveBeenCalledWith({ y: 200 })
})

describe('a searchable picker', () => {
	async function searchSchools(searchText, onChange) {
		const options = ['한빛대학교', '새봄대학교'].map(name => ({ value: name, label: name }))
		await renderUi(
			<PickerField
				allowsCustomValue
				label='School'
				options={options}
				value={null}
				onChange={onChange}
			/>
		)
		await pressButton('School')
		fireEvent.changeText(await screen.findByRole('searchbox'), searchText)
	}

	it('finds an option by its initial consonants', async () => {
		await searchSchools('ㅎㅂ')

		expect(screen.getByRole('radio')).toHaveAccessibleName('한빛대학교')
	})

	it('accepts text that matches no option', async () => {
		const onChange = jest.fn()
		await searchSchools(' Nuri  College ', onChange)

		await pressButton('Use “Nuri College”')

		expect(onChange).toHaveBeenCalledWith('Nuri College')
	})
})
