import { type Page, expect } from '@playwright/test'

/** A string matches the whole name. The last match is the one in the footer or the top sheet. */
export function pressButton(page: Page, name: string | RegExp) {
	return page.getByRole('button', { name, exact: true }).last().click()
}

export function waitForText(page: Page, text: string | RegExp) {
	return expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible()
}

export function getTextBox(page: Page, name: string) {
	return page.getByRole('textbox', { name, exact: true })
}

export function confirmDialog(page: Page, name: string) {
	return page.getByRole('alertdialog').getByRole('button', { name }).click()
}
