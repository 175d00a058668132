import sharp from 'sharp'

import type { ServerContext } from '@functions/platform/context'

import { type UploadIdentity, storeUpload } from '../media/store-upload'

export async function renderJpeg(
	svg: string
): Promise<{ bytes: Uint8Array; width: number; height: number }> {
	const { data, info } = await sharp(Buffer.from(svg))
		.flatten({ background: 'white' })
		.jpeg({ quality: 85 })
		.toBuffer({ resolveWithObject: true })
	return { bytes: new Uint8Array(data), width: info.width, height: info.height }
}

/** Stores `svg` as a referenced JPEG upload, and resolves to its path. */
export async function seedImage(
	context: ServerContext,
	{ svg, ...identity }: UploadIdentity & { svg: string }
): Promise<string> {
	const { bytes } = await renderJpeg(svg)
	return storeUpload(context, { ...identity, bytes, isReferenced: true })
}
