import { type Page, expect } from '@playwright/test'

/** Longer than the app's long-press delay. */
export const LONG_PRESS = { delay: 800 }

/** A string matches the whole name. The last match is the one in the footer or the top sheet. */
export function getButton(page: Page, name: string | RegExp) {
	return page.getByRole('button', { name, exact: true }).last()
}

export function pressButton(page: Page, name: string | RegExp) {
	return getButton(page, name).click()
}

export async function pressButtons(page: Page, names: (string | RegExp)[]) {
	for (const name of names) await pressButton(page, name)
}

/** The first row or card that contains `text`. */
export function getRow(page: Page, text: string | RegExp) {
	return page.getByRole('button', { name: text }).first()
}

export function pressRow(page: Page, text: string | RegExp) {
	return getRow(page, text).click()
}

export function openTab(page: Page, name: string) {
	return page.getByRole('tab', { name }).click()
}

export function selectRadio(page: Page, name: string) {
	return page.getByRole('radio', { name }).first().click()
}

export function toggleCheckbox(page: Page, name?: string) {
	return page.getByRole('checkbox', { name }).first().click()
}

export function getText(page: Page, text: string | RegExp) {
	return page.getByText(text).filter({ visible: true }).first()
}

export function waitForText(page: Page, text: string | RegExp) {
	return expect(getText(page, text)).toBeVisible()
}

export function getTextBox(page: Page, name: string) {
	return page.getByRole('textbox', { name, exact: true })
}

export function confirmDialog(page: Page, name: string) {
	return page.getByRole('alertdialog').getByRole('button', { name }).click()
}

export async function openConsoleSection(page: Page, path: string) {
	await page.locator(`nav a[href="${path}"]`).click()
	await page.locator(`nav a[href="${path}"][aria-current]`).waitFor()
}

/** Closes the top sheet, and waits until it is gone. */
export async function closeSheet(page: Page) {
	const sheets = page.locator('[aria-modal]')
	const sheetCount = await sheets.count()
	await page.keyboard.press('Escape')
	await expect(sheets).toHaveCount(sheetCount - 1)
}
