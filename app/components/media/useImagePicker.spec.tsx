import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { Linking } from 'react-native'

import { Button } from '@/components/ui'
import { AppServicesContext } from '@/hooks/useAppServices'

import {
	MANIPULATOR_FILE_URI,
	PICKER_FILE_URI,
	pickLibraryImage,
	stubSystemPicker
} from '@tests/support/image-picker'
import { pressButton } from '@tests/support/press'
import { renderUi } from '@tests/support/render-ui'

import { useImagePicker } from './useImagePicker'

function PhotoField(options) {
	const { pickImage, imagePicker } = useImagePicker(options)
	return (
		<>
			<Button label='Attach' onPress={pickImage} />
			{imagePicker}
		</>
	)
}

async function openPickerSheet(purpose = 'post') {
	const onPicked = jest.fn()
	const deletedUris = []
	const fileStore = { deleteTemporaryFile: async uri => deletedUris.push(uri) }
	await renderUi(
		<AppServicesContext value={{ fileStore }}>
			<PhotoField purpose={purpose} onPicked={onPicked} />
		</AppServicesContext>
	)
	await pressButton('Attach')
	return { onPicked, deletedUris }
}

describe('useImagePicker', () => {
	it('leaves no picker or manipulator file once it delivers the image', async () => {
		const { onPicked, deletedUris } = await openPickerSheet()

		await pickLibraryImage()

		expect(onPicked).toHaveBeenCalledWith(expect.objectContaining({ width: 8, height: 6 }))
		expect(deletedUris).toEqual([MANIPULATOR_FILE_URI, PICKER_FILE_URI, MANIPULATOR_FILE_URI])
	})

	it('delivers the image once for a double tap', async () => {
		stubSystemPicker()
		const { onPicked } = await openPickerSheet()
		await pressButton('Take a photo')
		await pressButton('Next')
		const button = await screen.findByRole('button', { name: 'Use photo' })

		fireEvent.press(button)
		fireEvent.press(button)

		expect(onPicked).toHaveBeenCalledTimes(1)
	})

	it('deletes a file that cannot be decoded, and says so', async () => {
		stubSystemPicker().manipulateImage.mockImplementation(() => {
			throw new Error('Corrupt image data')
		})
		const { deletedUris } = await openPickerSheet()

		await pressButton('Choose from library')

		expect(
			await screen.findByText('We could not open this photo. Choose another one.')
		).toBeTruthy()
		expect(deletedUris).toEqual([PICKER_FILE_URI])
	})

	it.each([
		['Take a photo', 'Camera access is off'],
		['Choose from library', 'Photo access is off']
	])('explains a denied permission for "%s" and links to settings', async (action, title) => {
		stubSystemPicker({ isGranted: false })
		const openSettings = jest.spyOn(Linking, 'openSettings').mockClear()
		await openPickerSheet()

		await pressButton(action)
		await screen.findByText(title)
		await pressButton('Open settings')

		await waitFor(() => expect(openSettings).toHaveBeenCalledTimes(1))
	})

	it('asks to cover the resident registration number on a credential', async () => {
		stubSystemPicker()
		await openPickerSheet('credential')

		await pressButton('Take a photo')

		expect(await screen.findByText(/Cover your resident registration number/)).toBeTruthy()
	})

	it('covers an area through a screen reader’s action', async () => {
		stubSystemPicker()
		await openPickerSheet()
		await pressButton('Take a photo')
		await screen.findByRole('button', { name: 'Rotate' })
		for (const view of screen.UNSAFE_root.findAll(({ props }) => props.onLayout))
			fireEvent(view, 'layout', { nativeEvent: { layout: { width: 390, height: 500 } } })

		fireEvent(screen.getByLabelText('Photo being edited'), 'accessibilityAction', {
			nativeEvent: { actionName: 'addBox' }
		})

		expect(await screen.findByText('Covered areas: 1')).toBeTruthy()
	})

	it('asks before discarding an edit', async () => {
		stubSystemPicker()
		await openPickerSheet()
		await pressButton('Take a photo')
		await pressButton('Rotate')

		await pressButton('Back')

		expect(await screen.findByText('Discard your changes?')).toBeTruthy()
	})
})
