import { screen, waitFor } from '@testing-library/react-native'
import { ImageManipulator } from 'expo-image-manipulator'

import { registerCleanup } from './cleanup'
import { pressButton } from './press'
import { createPickedImage } from './uploads'

export const PICKER_FILE_URI = 'file:///cache/ImagePicker/original.jpg'
export const MANIPULATOR_FILE_URI = 'file:///cache/ImageManipulator/encoded.jpg'

function createManipulatorContext() {
	const { base64, width, height } = createPickedImage()
	const bitmap = {
		width,
		height,
		release: () => {},
		saveAsync: async () => ({ uri: MANIPULATOR_FILE_URI, base64, width, height })
	}
	const context = {
		crop: () => context,
		rotate: () => context,
		resize: () => context,
		release: () => {},
		renderAsync: async () => bitmap
	}
	return context
}

/** Replaces the native picker and manipulator until the test ends. Every photo is `createPickedImage`'s. */
export function stubSystemPicker({ isGranted = true } = {}) {
	const picker = jest.requireActual('expo-image-picker')
	const result = { canceled: false, assets: [{ uri: PICKER_FILE_URI }] }
	const stubs = {
		requestCameraPermission: jest
			.spyOn(picker, 'requestCameraPermissionsAsync')
			.mockResolvedValue({ granted: isGranted }),
		requestLibraryPermission: jest
			.spyOn(picker, 'requestMediaLibraryPermissionsAsync')
			.mockResolvedValue({ granted: isGranted }),
		launchCamera: jest.spyOn(picker, 'launchCameraAsync').mockResolvedValue(result),
		launchLibrary: jest.spyOn(picker, 'launchImageLibraryAsync').mockResolvedValue(result),
		manipulateImage: jest
			.spyOn(ImageManipulator, 'manipulate')
			.mockImplementation(createManipulatorContext)
	}
	registerCleanup(() => Object.values(stubs).forEach(stub => stub.mockRestore()))
	return stubs
}

/** Goes from the open "Add a photo" sheet through the editor, without editing. */
export async function pickLibraryImage() {
	stubSystemPicker()
	await pressButton('Choose from library')
	await pressButton('Next')
	await pressButton('Use photo')
	await waitFor(() => expect(screen.queryAllByText('Use photo').length).toBe(0))
}
