import { SEED_ACCOUNTS } from '@dev/seed/seed-accounts'
import { signInAs } from '@tests/e2e/support/app'

import { pressButton, pressButtons, toggleCheckbox, waitForText } from './support/controls'
import { test } from './support/test'

const GROUP_ROW = /^Surgery night duty/

test('member pickers', async ({ page, t, capture, states }) => {
	/** The buttons that lead from the Messages tab to each picker. */
	const buttonsByPicker = {
		'new-chat': [t('messaging:newChat')],
		'new-whisper': [t('messaging:newWhisper')],
		'new-shooter': [t('messaging:newShooter')],
		'new-group': [t('messaging:newChat'), new RegExp(t('messaging:newGroup'))],
		'add-members': [GROUP_ROW, GROUP_ROW, t('messaging:group.add')]
	}

	async function returnToMessages() {
		while (await page.getByRole('tablist').isHidden()) await pressButton(page, t('common:back'))
	}

	await signInAs(page, SEED_ACCOUNTS.surgeon)
	await waitForText(page, SEED_ACCOUNTS.internist.name)
	// The pickers share one query, so each fails before any loads it.
	for (const [name, buttons] of Object.entries(buttonsByPicker)) {
		await states.captureLoadingAndError(
			name,
			() => pressButtons(page, buttons),
			/%22profiles%22/
		)
		await returnToMessages()
	}
	for (const [name, buttons] of Object.entries(buttonsByPicker)) {
		await returnToMessages()
		await pressButtons(page, buttons)
		await states.captureContent(name)
		await states.captureOffline(name)
	}
	await page.getByRole('searchbox').fill('zzz')
	await waitForText(page, t('directory:search.emptyTitle'))
	await capture('add-members-empty')

	await returnToMessages()
	await pressButtons(page, buttonsByPicker['new-group'])
	await toggleCheckbox(page)
	await pressButton(page, t('messaging:group.create'))
	await capture('new-group-invalid')
})
