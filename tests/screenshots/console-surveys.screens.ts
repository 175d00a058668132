import { NIGHT_DUTY_SURVEY } from '@dev/seed/surveys/survey-definitions'
import { createConsoleTranslator, openConsole, waitForContent } from '@tests/e2e/support/console'

import { expect, test } from './support/test'

test('survey list, results and builder', async ({ browser, locale, capture }) => {
	const t = createConsoleTranslator(locale)
	const page = await openConsole(browser, { path: '/surveys' })
	const surveyLink = page.getByRole('link', { name: NIGHT_DUTY_SURVEY.details.title })
	await expect(surveyLink).toBeVisible()
	await capture('list', page)

	await surveyLink.click()
	await expect(page.getByText(t('consoleSurveys:results.exportCsv'))).toBeVisible()
	await waitForContent(page)
	await capture('results', page)

	await page.getByRole('link', { name: t('common:edit'), exact: true }).click()
	const lockNotice = page.getByText(t('consoleSurveys:builder.locked'))
	await expect(lockNotice).toBeVisible()
	await capture('builder', page)
	await lockNotice.evaluate(element => element.scrollIntoView())
	await capture('builder-locked', page)

	await page.getByRole('link', { name: t('console:pages.surveys') }).click()
	await page.getByRole('link', { name: t('consoleSurveys:create') }).click()
	await page.getByRole('button', { name: t('consoleSurveys:questionTypes.scale') }).click()
	const saveButton = page.getByRole('button', { name: t('consoleSurveys:saveDraft') })
	await saveButton.press('Enter')
	await expect(
		page.getByRole('textbox', { name: t('consoleSurveys:fields.title') })
	).toBeFocused()
	await saveButton.scrollIntoViewIfNeeded()
	await capture('builder-errors', page)
})
