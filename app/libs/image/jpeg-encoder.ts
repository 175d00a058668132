import { byteLength as getByteLength } from 'base64-js'
import {
	ImageManipulator,
	type ImageManipulatorContext,
	type ImageRef,
	SaveFormat
} from 'expo-image-manipulator'

import { createId } from '@core/id'
import { LIMITS } from '@core/limits'
import { createImageTooLargeError } from '@core/media/upload-policy'

import type { FileStore } from '../device/file-store'
import { type Size, limitSize, rotateUnitRect, toPixelRect } from './geometry'
import type { ImageEdit } from './image-edit'
import { type PickedImage, toJpegDataUri } from './picked-image'

/** The copy that the editor works on has pixels to spare, so that a crop keeps its detail. */
const WORKING_COPY_FORMAT = { maxLongSide: 2 * LIMITS.imageLongSidePixels, quality: 0.92 }
const OUTPUT_FORMAT = { maxLongSide: LIMITS.imageLongSidePixels, quality: 0.82 }

interface EncodeOptions {
	maxLongSide: number
	quality: number
}

async function renderWithinLimit(
	context: ImageManipulatorContext,
	maxLongSide: number
): Promise<ImageRef> {
	const bitmap = await context.renderAsync()
	if (Math.max(bitmap.width, bitmap.height) <= maxLongSide) return bitmap

	const size = limitSize(bitmap, maxLongSide)
	bitmap.release()
	return context.resize(size).renderAsync()
}

/** Encodes from decoded pixels, so no metadata survives. It releases `context` and leaves no file. */
async function encodeJpeg(
	fileStore: FileStore,
	context: ImageManipulatorContext,
	{ maxLongSide, quality }: EncodeOptions
): Promise<PickedImage> {
	let bitmap: ImageRef | undefined
	try {
		bitmap = await renderWithinLimit(context, maxLongSide)
		const { uri, base64, width, height } = await bitmap.saveAsync({
			format: SaveFormat.JPEG,
			compress: quality,
			base64: true
		})
		await fileStore.deleteTemporaryFile(uri)
		if (!base64) throw new Error('saveAsync returned no base64 data')
		return { id: createId(), base64, width, height }
	} finally {
		bitmap?.release()
		context.release()
	}
}

async function encodeOutput(
	fileStore: FileStore,
	context: ImageManipulatorContext
): Promise<PickedImage> {
	const image = await encodeJpeg(fileStore, context, OUTPUT_FORMAT)
	const byteLength = getByteLength(image.base64)
	if (byteLength > LIMITS.imageByteLength)
		throw createImageTooLargeError(byteLength, LIMITS.imageByteLength)
	return image
}

/** Reads the file at `uri` into memory, upright. */
export function encodeWorkingCopy(fileStore: FileStore, uri: string): Promise<PickedImage> {
	return encodeJpeg(fileStore, ImageManipulator.manipulate(uri), WORKING_COPY_FORMAT)
}

/** Applies the crop and the rotation of `edit`, but not its boxes. */
export function encodeCroppedImage(
	fileStore: FileStore,
	image: PickedImage,
	{ crop, quarterTurnCount }: ImageEdit
): Promise<PickedImage> {
	// Cropping comes first, because a platform may round the size of a rotated image down.
	const { x, y, width, height } = toPixelRect(rotateUnitRect(crop, 4 - quarterTurnCount), image)
	const context = ImageManipulator.manipulate(toJpegDataUri(image.base64)).crop({
		originX: x,
		originY: y,
		width,
		height
	})
	return encodeOutput(
		fileStore,
		quarterTurnCount === 0 ? context : context.rotate(90 * quarterTurnCount)
	)
}

/** Converts a PNG capture, whose pixel size depends on the screen's density, to a JPEG of `size`. */
export function encodeCapture(
	fileStore: FileStore,
	pngBase64: string,
	{ width, height }: Size
): Promise<PickedImage> {
	return encodeOutput(
		fileStore,
		ImageManipulator.manipulate(`data:image/png;base64,${pngBase64}`).resize({ width, height })
	)
}
