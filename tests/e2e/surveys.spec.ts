import { readFile } from 'node:fs/promises'

import { createId } from '@core/id'

import { SEED_ACCOUNTS } from '@dev/seed/seed-accounts'
import { createDevServerContext } from '@dev/server-context'
import { createModerator } from '@tests/support/accounts'
import { ANSWERS, createOpenSurvey, submitAnswers } from '@tests/support/surveys'

import { openApp } from './support/app'
import { clickButton, findSeriousViolations, openConsole } from './support/console'
import { createDoctor } from './support/console-records'
import { expect, test } from './support/test'

async function createAnsweredSurvey(answers) {
	const doctor = await createDoctor({ specialty: 'tuberculosis' })
	const surveyId = await createOpenSurvey(await createModerator(createDevServerContext()), {
		eligibleSpecialties: ['tuberculosis']
	})
	await submitAnswers(doctor, surveyId, answers)
	return surveyId
}

test('console: a published survey appears in the app', async ({ browser }) => {
	const title = `Handover ${createId().slice(0, 8)}`
	const page = await openConsole(browser, { path: '/surveys/new' })
	await page.getByRole('textbox', { name: 'Title' }).fill(title)
	await page.getByRole('spinbutton', { name: 'Reward' }).fill('250')
	await clickButton(page, 'Radiology')
	await page.getByRole('textbox', { name: 'Question 1' }).fill('Is handover on time?')
	await page.getByRole('textbox', { name: 'Option 1' }).fill('Usually')
	await page.getByRole('textbox', { name: 'Option 2' }).fill('Rarely')
	await clickButton(page, 'Scale')
	await page.getByRole('textbox', { name: 'Question 2' }).fill('How complete is it?')
	await page.getByRole('button', { name: 'Move up' }).last().click()
	expect(await findSeriousViolations(page)).toEqual([])
	await clickButton(page, 'Save draft')
	await clickButton(page, 'Publish')
	await clickButton(page.getByRole('alertdialog'), 'Publish')
	await expect(page.getByText('Survey published')).toBeVisible()

	const app = await openApp(browser, { account: SEED_ACCOUNTS.radiologist })
	await app.getByRole('tab', { name: 'More' }).click()
	await clickButton(app, 'Surveys')
	await app.getByRole('button', { name: `${title} +250 P` }).click()

	await expect(app.getByRole('heading', { name: 'How complete is it?' })).toBeVisible()
})

test('console: survey results and their export keep answers as text, without identities', async ({
	browser
}) => {
	const comment = '=1+1\n<script>당직</script>'
	const surveyId = await createAnsweredSurvey({ ...ANSWERS, comment })
	const page = await openConsole(browser, { path: `/surveys/${surveyId}` })
	await expect(page.getByText('<script>당직</script>')).toBeVisible()
	expect(await findSeriousViolations(page)).toEqual([])

	const downloadEvent = page.waitForEvent('download')
	await clickButton(page, 'Export CSV')

	const csv = await readFile(await (await downloadEvent).path(), 'utf8')
	expect(csv.split('\r\n').slice(1)).toEqual([`"1","1 to 4","1","0","1","3","'${comment}"`])
})

test('console: the quota of a survey with locked questions can be raised', async ({ browser }) => {
	const surveyId = await createAnsweredSurvey(ANSWERS)
	const page = await openConsole(browser, { path: `/surveys/${surveyId}/edit` })
	await expect(page.getByRole('textbox', { name: 'Question 1' })).toBeDisabled()

	await page.getByRole('spinbutton', { name: 'Quota' }).fill('80')
	await clickButton(page, 'Save')

	await expect(page.getByText('1 / 80')).toBeVisible()
})

test('console: a closed survey accepts no more answers', async ({ browser }) => {
	const surveyId = await createAnsweredSurvey(ANSWERS)
	const page = await openConsole(browser, { path: `/surveys/${surveyId}` })

	await clickButton(page, 'Close survey')
	await clickButton(page.getByRole('alertdialog'), 'Close survey')

	await expect(page.getByText('Survey closed')).toBeVisible()
	const doctor = await createDoctor({ specialty: 'tuberculosis' })
	await expect(submitAnswers(doctor, surveyId, ANSWERS)).rejects.toMatchObject({
		code: 'survey-closed'
	})
})
