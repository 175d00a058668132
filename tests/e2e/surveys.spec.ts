import { readFile } from 'node:fs/promises'

import { createId } from '@core/id'

import { SEED_ACCOUNTS } from '@dev/seed/seed-accounts'
import { createDevServerContext } from '@dev/server-context'
import { createModerator, createVerifiedDoctor } from '@tests/support/accounts'
import { ANSWERS, createOpenSurvey, submitAnswers } from '@tests/support/surveys'

import { openApp } from './support/app'
import { findSeriousViolations, openConsole } from './support/console'
import { expect, test } from './support/test'

async function createAnsweredSurvey(answers) {
	const context = createDevServerContext()
	const doctor = await createVerifiedDoctor(context, { specialty: 'tuberculosis' })
	const surveyId = await createOpenSurvey(await createModerator(context), {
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
	await page.getByRole('button', { name: 'Radiology' }).click()
	await page.getByRole('textbox', { name: 'Question 1' }).fill('Is handover on time?')
	await page.getByRole('textbox', { name: 'Option 1' }).fill('Usually')
	await page.getByRole('textbox', { name: 'Option 2' }).fill('Rarely')
	await page.getByRole('button', { name: 'Scale' }).click()
	await page.getByRole('textbox', { name: 'Question 2' }).fill('How complete is it?')
	await page.getByRole('button', { name: 'Move up' }).last().click()
	expect(await findSeriousViolations(page)).toEqual([])
	await page.getByRole('button', { name: 'Save draft' }).click()
	await page.getByRole('button', { name: 'Publish' }).click()
	await page.getByRole('alertdialog').getByRole('button', { name: 'Publish' }).click()
	await expect(page.getByText('Survey published')).toBeVisible()

	const app = await openApp(browser, { account: SEED_ACCOUNTS.radiologist })
	await app.getByRole('tab', { name: 'More' }).click()
	await app.getByRole('button', { name: 'Surveys', exact: true }).click()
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
	await page.getByRole('button', { name: 'Export CSV' }).click()

	const csv = await readFile(await (await downloadEvent).path(), 'utf8')
	expect(csv.split('\r\n').slice(1)).toEqual([`"1","1 to 4","1","0","1","3","'${comment}"`])
})

test('console: the quota of a survey with locked questions can be raised', async ({ browser }) => {
	const surveyId = await createAnsweredSurvey(ANSWERS)
	const page = await openConsole(browser, { path: `/surveys/${surveyId}/edit` })
	await expect(page.getByRole('textbox', { name: 'Question 1' })).toBeDisabled()

	await page.getByRole('spinbutton', { name: 'Quota' }).fill('80')
	await page.getByRole('button', { name: 'Save' }).click()

	await expect(page.getByText('1 / 80')).toBeVisible()
})
