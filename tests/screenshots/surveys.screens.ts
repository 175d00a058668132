import { SEED_ACCOUNTS } from '@dev/seed/seed-accounts'
import { NIGHT_DUTY_SURVEY } from '@dev/seed/surveys/survey-definitions'

import {
	getTextBox,
	openTab,
	pressButton,
	pressRow,
	selectRadio,
	toggleCheckbox,
	waitForText
} from './support/controls'
import { stubOperation } from './support/requests'
import { signInToHome } from './support/sign-in'
import { test } from './support/test'

test('surveys and points', async ({ page, t, capture, states }) => {
	await signInToHome(page, SEED_ACCOUNTS.surgeon)
	// The More tab reads the surveys too.
	await states.captureAll('list', async () => {
		await openTab(page, t('account:tabs.more'))
		await pressButton(page, t('surveys:title'))
	})

	await states.captureAll('question', () => pressRow(page, NIGHT_DUTY_SURVEY.details.title))
	await selectRadio(page, '2')
	await pressButton(page, t('common:next'))
	await selectRadio(page, '5 to 8')
	await capture('question-single-choice')
	await pressButton(page, t('common:next'))
	await toggleCheckbox(page, 'Exercise')
	await toggleCheckbox(page, 'A full day off')
	await capture('question-multiple-choice')
	await pressButton(page, t('common:next'))
	await selectRadio(page, '7')
	await capture('question-long-scale')
	await pressButton(page, t('common:next'))
	await getTextBox(page, t('surveys:yourAnswer')).fill('A quiet room near the ward.')
	await capture('question-text')

	// The stubs leave the seeded surveys open for the next run.
	await stubOperation(page, 'submitSurveyResponse', { reward: 100 })
	await pressButton(page, t('common:submit'))
	await waitForText(page, t('surveys:outcomes.answered.title'))
	await capture('submitted')
	await states.captureAll('points', () => pressButton(page, t('surveys:viewPoints')))

	await pressButton(page, t('points:earnPoints'))
	await stubOperation(page, 'getSurveyForm', { state: 'full', reward: 300 })
	await pressRow(page, 'Antibiotic prophylaxis')
	await waitForText(page, t('surveys:outcomes.full.title'))
	await capture('full')
})
