import { toByteArray } from 'base64-js'

/** A re-encoded JPEG without metadata, held in memory. Its size is in pixels. */
export interface PickedImage {
	/** Random. It is the upload id, so uploading the same image again stores nothing new. */
	id: string
	base64: string
	width: number
	height: number
}

export function getImageBytes({ base64 }: PickedImage): Uint8Array {
	return toByteArray(base64)
}

export function toJpegDataUri(base64: string): string {
	return `data:image/jpeg;base64,${base64}`
}

export function toImageSource({ base64 }: PickedImage): { uri: string } {
	return { uri: toJpegDataUri(base64) }
}
