import { type Page, expect } from '@playwright/test'
import type { TFunction } from 'i18next'

import { disconnectNetwork } from '@tests/e2e/support/network-states'

import { getButton, getText } from './controls'
import { stallRequests } from './requests'

/** Navigates to a screen whose data is not cached yet. */
type OpenScreen = () => Promise<unknown>

/** Each function captures `<name>-<state>`, and fails when the screen lacks that state. */
export function createStateCaptures(
	page: Page,
	t: TFunction,
	capture: (name: string) => Promise<void>
) {
	const loadingIndicator = page
		.locator(`[aria-label="${t('common:loading')}"]`)
		.filter({ visible: true })
		.first()
	const retryButton = getButton(page, t('common:retry'))
	const offlineNotice = getText(page, t('common:offline.title'))

	/** `bodyPattern` limits the fault to some requests, for a screen that others must precede. */
	async function captureLoadingAndError(
		name: string,
		openScreen: OpenScreen,
		bodyPattern?: RegExp
	) {
		const { failRequests, restoreRequests } = await stallRequests(page, bodyPattern)
		await openScreen()
		await expect(loadingIndicator).toBeVisible()
		await capture(`${name}-loading`)
		await failRequests()
		await expect(retryButton).toBeVisible()
		await capture(`${name}-error`)
		await restoreRequests()
	}

	async function retryLoading() {
		// A real click would scroll the button into view, and with it the content that replaces it.
		await page
			.getByRole('button', { name: t('common:retry'), exact: true })
			.evaluateAll((buttons: HTMLElement[]) => buttons.forEach(button => button.click()))
		await expect(retryButton).toBeHidden()
	}

	async function captureContent(name: string) {
		await expect(loadingIndicator).toBeHidden()
		await capture(name)
	}

	async function captureOffline(name: string) {
		const reconnectNetwork = await disconnectNetwork(page)
		await expect(offlineNotice).toBeVisible()
		await capture(`${name}-offline`)
		await reconnectNetwork()
		await expect(offlineNotice).toBeHidden()
	}

	/** Captures the loading, error, content and offline states, and leaves the content open. */
	async function captureAll(name: string, openScreen: OpenScreen, bodyPattern?: RegExp) {
		await captureLoadingAndError(name, openScreen, bodyPattern)
		await retryLoading()
		await captureContent(name)
		await captureOffline(name)
	}

	return { captureAll, captureLoadingAndError, retryLoading, captureContent, captureOffline }
}
