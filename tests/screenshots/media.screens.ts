import { createDevServerContext } from '@dev/server-context'
import { signInAs } from '@tests/e2e/support/app'
import { chooseImage, dragOnCanvas, drawBox, openPreview } from '@tests/e2e/support/image-picker'
import { createAccount } from '@tests/support/accounts'

import { test } from './support/test'

test('image picker and editor', async ({ page, capture, t }) => {
	await signInAs(page, await createAccount(createDevServerContext()))
	await page.getByRole('button', { name: t('credentials:form.addPhoto') }).click()
	await capture('picker-sheet')

	await chooseImage(page)
	await drawBox(page, { x: 0.15, y: 0.475, width: 0.45, height: 0.06 })
	await capture('editor-cover')

	await page.getByRole('radio', { name: t('media:editor.crop') }).click()
	await dragOnCanvas(page, { x: 0, y: 0 }, { x: 0.07, y: 0.06 })
	await dragOnCanvas(page, { x: 1, y: 1 }, { x: 0.93, y: 0.94 })
	await capture('editor-crop')

	await openPreview(page)
	await capture('editor-preview')
})
