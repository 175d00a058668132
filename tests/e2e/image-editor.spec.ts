import sharp from 'sharp'

import { createId } from '@core/id'

import { SEED_ACCOUNTS } from '@dev/seed/seed-accounts'
import { createDevServerContext } from '@dev/server-context'
import { createAccount } from '@tests/support/accounts'

import { openApp } from './support/app'
import {
	chooseImage,
	confirmImage,
	createCameraJpeg,
	dragOnCanvas,
	drawBox,
	openPreview,
	pickImage
} from './support/image-picker'
import { expect, test } from './support/test'

const BOX = { x: 0.1, y: 0.2, width: 0.3, height: 0.1 }
const MAX_BLACK_LEVEL = 40

/** White, with a red top-left quarter that shows the orientation. */
function createMarkedJpeg(width, height, orientation) {
	const shapes =
		'<rect width="100%" height="100%" fill="white"/><rect width="50%" height="50%" fill="red"/>'
	return createCameraJpeg(
		`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes}</svg>`,
		orientation
	)
}

async function openPickerSheet(browser) {
	const account = await createAccount(createDevServerContext())
	const page = await openApp(browser, { account, deviceScaleFactor: 3 })
	await page.getByRole('button', { name: 'Add photo' }).click()
	return { account, page }
}

/** Submits the registration form, and resolves to the photo as the media store holds it. */
async function submitPhoto(page, { id, context }) {
	await page.getByRole('textbox', { name: 'Real name' }).fill('Kim Minjun')
	await page.getByRole('textbox', { name: 'Licence number' }).fill('123456')
	await page.getByRole('checkbox').click()
	await page.getByRole('button', { name: 'Submit for review' }).click()
	await expect(page.getByText('We are checking your licence')).toBeVisible()

	const { docs } = await context.firestore
		.collection('credentials')
		.where('userId', '==', id)
		.get()
	const path = docs[0].get('imagePath')
	// The moderator's queue is shared with other tests.
	await docs[0].ref.delete()
	return { path, image: sharp(await context.mediaStore.readObject(path)) }
}

/** Returns the bounds of the matching pixels as fractions of the image, and the fraction of the bounds that matches. */
async function measureArea(image, matchesPixel) {
	const { data, info } = await image.clone().raw().toBuffer({ resolveWithObject: true })
	let [left, top, right, bottom, pixelCount] = [info.width, info.height, 0, 0, 0]
	for (let index = 0; index < data.length / 3; index++) {
		if (!matchesPixel(data[3 * index], data[3 * index + 1])) continue
		const [x, y] = [index % info.width, Math.floor(index / info.width)]
		left = Math.min(left, x)
		top = Math.min(top, y)
		right = Math.max(right, x + 1)
		bottom = Math.max(bottom, y + 1)
		pixelCount++
	}
	const [width, height] = [right - left, bottom - top]
	return {
		x: left / info.width,
		y: top / info.height,
		width: width / info.width,
		height: height / info.height,
		coverage: pixelCount / (width * height)
	}
}

function isBlack(red, green) {
	return red < 2 * MAX_BLACK_LEVEL && green < MAX_BLACK_LEVEL
}

function isRed(red, green) {
	return red > 200 && green < 60
}

function matchSolidArea(rect) {
	const entries = Object.entries({ ...rect, coverage: 1 })
	return Object.fromEntries(entries.map(([name, value]) => [name, expect.closeTo(value, 2)]))
}

test('a small JPEG with GPS tags is stored with no EXIF and no uid in its path', async ({
	browser
}) => {
	const { account, page } = await openPickerSheet(browser)
	const jpeg = await createMarkedJpeg(320, 240)
	expect((await sharp(jpeg).metadata()).exif).toBeDefined()

	await pickImage(page, { jpeg })
	const { image, path } = await submitPhoto(page, account)

	const { format, width, exif } = await image.metadata()
	expect({ format, width, exif }).toEqual({ format: 'jpeg', width: 320, exif: undefined })
	expect(path).not.toContain(account.id)
})

test('a JPEG with GPS tags in a post is stored with no EXIF and no uid in its path', async ({
	browser
}) => {
	const { firestore, mediaStore } = createDevServerContext()
	const title = `Chest film ${createId().slice(0, 8)}`
	const account = SEED_ACCOUNTS.radiologist
	const page = await openApp(browser, { account })
	await page.getByRole('tab', { name: 'Community' }).click()
	await page.getByRole('button', { name: /^Radiology/ }).click()
	await page.getByRole('button', { name: 'Write a post' }).last().click()
	await page.getByRole('textbox', { name: 'Title' }).fill(title)
	await page.getByRole('textbox', { name: 'Text' }).fill('What do you see?')

	await page.getByRole('button', { name: 'Add a photo' }).click()
	await pickImage(page, { jpeg: await createMarkedJpeg(320, 240) })
	await expect(page.getByRole('button', { name: 'Remove Photo 1' })).toBeVisible()
	await page.getByRole('button', { name: /^Post as/ }).click()

	const posts = firestore.collection('posts').where('authorId', '==', account.id)
	const findPost = async () => (await posts.get()).docs.find(post => post.get('title') === title)
	await expect.poll(findPost).toBeDefined()
	const [path] = (await findPost()).get('imagePaths')
	const { format, exif } = await sharp(await mediaStore.readObject(path)).metadata()
	expect({ format, exif }).toEqual({ format: 'jpeg', exif: undefined })
	expect(path).not.toContain(account.id)
})

test('a covered area is solid in the stored file at the drawn position, at full resolution', async ({
	browser
}) => {
	const { account, page } = await openPickerSheet(browser)

	await pickImage(page, { jpeg: await createMarkedJpeg(3000, 2250), boxes: [BOX] })
	const { image } = await submitPhoto(page, account)

	expect(await image.metadata()).toMatchObject({ width: 2048, height: 1536 })
	expect(await measureArea(image, isBlack)).toEqual(matchSolidArea(BOX))
})

test('a box stays on the same pixels through a rotation and a crop', async ({ browser }) => {
	const { account, page } = await openPickerSheet(browser)
	await chooseImage(page, await createMarkedJpeg(1600, 1200))
	await drawBox(page, { x: 0.6, y: 0.1, width: 0.2, height: 0.2 })

	await page.getByRole('button', { name: 'Rotate' }).click()
	await page.getByRole('radio', { name: 'Crop' }).click()
	await dragOnCanvas(page, { x: 0, y: 0 }, { x: 0.2, y: 0.2 })
	await confirmImage(page)
	const { image } = await submitPhoto(page, account)

	expect(await measureArea(image, isRed)).toEqual(
		matchSolidArea({ x: 0.375, y: 0, width: 0.625, height: 0.375 })
	)
	expect(await measureArea(image, isBlack)).toEqual(
		matchSolidArea({ x: 0.625, y: 0.5, width: 0.25, height: 0.25 })
	)
})

test('undo removes only the last box', async ({ browser }) => {
	const { account, page } = await openPickerSheet(browser)
	await chooseImage(page, await createMarkedJpeg(1600, 1200))
	await drawBox(page, BOX)
	await drawBox(page, { ...BOX, y: 0.7 })

	await page.getByRole('button', { name: 'Undo' }).click()
	await confirmImage(page)
	const { image } = await submitPhoto(page, account)

	expect(await measureArea(image, isBlack)).toEqual(matchSolidArea(BOX))
})

test('a photo with an EXIF orientation is stored upright', async ({ browser }) => {
	const { account, page } = await openPickerSheet(browser)

	await pickImage(page, { jpeg: await createMarkedJpeg(800, 600, 6) })
	const { image } = await submitPhoto(page, account)

	expect(await measureArea(image, isRed)).toEqual(
		matchSolidArea({ x: 0.5, y: 0, width: 0.5, height: 0.5 })
	)
})

test('a double tap zooms the preview', async ({ browser }) => {
	const { page } = await openPickerSheet(browser)
	await chooseImage(page)
	await openPreview(page)
	const image = page.getByAltText('Edited photo')

	await image.dblclick()

	await expect
		.poll(async () => (await image.boundingBox()).width)
		.toBeCloseTo(2.5 * page.viewportSize().width)
})
