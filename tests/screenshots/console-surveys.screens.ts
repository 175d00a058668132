import { NIGHT_DUTY_SURVEY } from '@dev/seed/surveys/survey-definitions'

import { getText, pressButton } from './support/controls'
import { signInToConsole } from './support/sign-in'
import { consoleTest, expect } from './support/test'

consoleTest('survey results and builder', async ({ page, t, capture, states }) => {
	await signInToConsole(page, '/surveys')
	const surveyLink = page.getByRole('link', { name: NIGHT_DUTY_SURVEY.details.title })
	await expect(surveyLink).toBeVisible()
	await states.captureAll('results', () => surveyLink.click())

	await states.captureAll('builder', () =>
		page.getByRole('link', { name: t('common:edit'), exact: true }).click()
	)
	await getText(page, t('consoleSurveys:builder.locked')).evaluate(element =>
		element.scrollIntoView()
	)
	await capture('builder-locked')

	await page.getByRole('link', { name: t('console:pages.surveys') }).click()
	await page.getByRole('link', { name: t('consoleSurveys:create') }).click()
	await pressButton(page, t('consoleSurveys:questionTypes.scale'))
	const saveButton = page.getByRole('button', { name: t('consoleSurveys:saveDraft') })
	await saveButton.press('Enter')
	await expect(
		page.getByRole('textbox', { name: t('consoleSurveys:fields.title') })
	).toBeFocused()
	await saveButton.scrollIntoViewIfNeeded()
	await capture('builder-errors')
})
