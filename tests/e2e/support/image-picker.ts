import { type Page, expect } from '@playwright/test'
import sharp from 'sharp'

import { commonStrings } from '@core/i18n/common.strings'
import { mediaStrings } from '@core/media/media.strings'

import type { Point, Rect } from '@/libs/image/geometry'

const DOCUMENT_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="1200" font-family="sans-serif" fill="#2b2a33">
	<rect width="900" height="1200" fill="#b9a68c"/>
	<rect x="60" y="70" width="780" height="1060" fill="#fbf8ef"/>
	<rect x="90" y="100" width="720" height="1000" fill="none" stroke="#c2a24d" stroke-width="6"/>
	<text x="450" y="260" font-size="64" font-weight="bold" text-anchor="middle">Medical Licence</text>
	<g font-size="40">
		<text x="150" y="440">No. 123456</text>
		<text x="150" y="530">Kim Minjun</text>
		<text x="150" y="620">000000-0000000</text>
	</g>
	<circle cx="650" cy="930" r="80" fill="none" stroke="#c0392b" stroke-width="10"/>
</svg>`

/** Returns a JPEG with GPS tags, as a camera saves it. `orientation` is the EXIF value. */
export function createCameraJpeg(svg = DOCUMENT_SVG, orientation = 1) {
	return sharp(Buffer.from(svg))
		.withMetadata({ orientation })
		.withExifMerge({
			IFD3: {
				GPSLatitudeRef: 'N',
				GPSLatitude: '37/1 34/1 0/1',
				GPSLongitudeRef: 'E',
				GPSLongitude: '126/1 58/1 0/1'
			}
		})
		.jpeg({ quality: 95 })
		.toBuffer()
}

/** Finds a control by its name in either language, so that screenshots can use these steps too. */
function getControl(
	page: Page,
	role: 'button' | 'img',
	getName: (language: 'en' | 'ko') => string
) {
	return page
		.getByRole(role, { name: new RegExp(`^(${getName('en')}|${getName('ko')})$`) })
		.last()
}

function getCanvas(page: Page) {
	return getControl(page, 'img', language => mediaStrings[language].editor.canvas)
}

/** Goes from the open "Add a photo" sheet to the editor. */
export async function chooseImage(page: Page, jpeg?: Buffer) {
	const fileChooser = page.waitForEvent('filechooser')
	await getControl(page, 'button', language => mediaStrings[language].picker.library).click()
	await (
		await fileChooser
	).setFiles({
		name: 'photo.jpg',
		mimeType: 'image/jpeg',
		buffer: jpeg ?? (await createCameraJpeg())
	})
	await expect(getCanvas(page)).toBeVisible()
}

/** `start` and `end` are fractions of the visible part of the image. */
export async function dragOnCanvas(page: Page, start: Point, end: Point) {
	const { x, y, width, height } = await getCanvas(page).boundingBox()
	await page.mouse.move(x + start.x * width, y + start.y * height)
	await page.mouse.down()
	await page.mouse.move(x + end.x * width, y + end.y * height, { steps: 4 })
	await page.mouse.up()
}

export function drawBox(page: Page, box: Rect) {
	return dragOnCanvas(page, box, { x: box.x + box.width, y: box.y + box.height })
}

/** Resolves to the preview's confirm button. */
export async function openPreview(page: Page) {
	await getControl(page, 'button', language => commonStrings[language].next).click()
	const confirmButton = getControl(
		page,
		'button',
		language => mediaStrings[language].preview.confirm
	)
	await expect(confirmButton).toBeVisible()
	return confirmButton
}

export async function confirmImage(page: Page) {
	const confirmButton = await openPreview(page)
	await confirmButton.click()
	await expect(confirmButton).toBeHidden()
}

/** Goes from the open "Add a photo" sheet through the editor. The default photo has GPS tags. */
export async function pickImage(
	page: Page,
	{ jpeg, boxes = [] }: { jpeg?: Buffer; boxes?: Rect[] } = {}
) {
	await chooseImage(page, jpeg)
	for (const box of boxes) await drawBox(page, box)
	await confirmImage(page)
}
