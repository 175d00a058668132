import {
	launchCameraAsync,
	launchImageLibraryAsync,
	requestCameraPermissionsAsync,
	requestMediaLibraryPermissionsAsync
} from 'expo-image-picker'
import { Platform } from 'react-native'

import { ApiError } from '@core/api/api-error'
import { waitForDelay } from '@core/async/timers'

import type { FileStore } from '../device/file-store'
import { encodeWorkingCopy } from './jpeg-encoder'
import type { PickedImage } from './picked-image'

// On iOS the picker resolves while it is still sliding away, when presenting a modal can fail.
const PICKER_DISMISS_DURATION_MS = Platform.OS === 'ios' ? 600 : 0

export type ImageOrigin = 'camera' | 'library'

export async function requestPickerPermission(origin: ImageOrigin): Promise<boolean> {
	const requestPermission =
		origin === 'camera' ? requestCameraPermissionsAsync : requestMediaLibraryPermissionsAsync
	return (await requestPermission()).granted
}

/** Resolves to the URI of a copy in the app's cache directory, or to null when the user cancels. */
export async function launchSystemPicker(origin: ImageOrigin): Promise<string | null> {
	const launchPicker = origin === 'camera' ? launchCameraAsync : launchImageLibraryAsync
	try {
		const { assets } = await launchPicker({ mediaTypes: ['images'], quality: 1, exif: false })
		await waitForDelay(PICKER_DISMISS_DURATION_MS)
		return assets?.[0]?.uri ?? null
	} catch (error) {
		throw new ApiError(
			origin === 'camera' ? 'camera-unavailable' : 'image-unreadable',
			`The picker with origin=${origin} failed: ${String(error)}`
		)
	}
}

/** Moves the picker's file into memory, so that no way of leaving the editor can leave it on disk. */
export async function importPickedFile(fileStore: FileStore, uri: string): Promise<PickedImage> {
	try {
		return await encodeWorkingCopy(fileStore, uri)
	} catch (error) {
		throw new ApiError(
			'image-unreadable',
			`The picked file cannot be decoded: ${String(error)}`
		)
	} finally {
		await fileStore.deleteTemporaryFile(uri)
	}
}
