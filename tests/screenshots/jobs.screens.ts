import { SEED_ACCOUNTS } from '@dev/seed/seed-accounts'
import { createDevServerContext } from '@dev/server-context'
import { createVerifiedDoctor } from '@tests/support/accounts'

import {
	closeSheet,
	confirmDialog,
	getRow,
	getText,
	openTab,
	pressButton,
	pressButtons,
	pressRow,
	toggleCheckbox,
	waitForText
} from './support/controls'
import { signInOnNewDevice, signInToHome } from './support/sign-in'
import { test } from './support/test'

test('postings and the resume', async ({ page, t, capture, states }) => {
	await signInToHome(page, SEED_ACCOUNTS.surgeon)
	await states.captureAll('list', () => openTab(page, t('account:tabs.jobs')))
	await pressRow(page, /^Trauma surgeon Hanbit/)
	await capture('posting')
	await getText(page, t('jobs:detail.privacy')).scrollIntoViewIfNeeded()
	await capture('posting-contact')

	// Both screens read the resume, so both fail before either loads it.
	await states.captureLoadingAndError('preview', () => pressButton(page, t('jobs:detail.apply')))
	await states.captureAll('resume', () => pressButton(page, t('jobs:preview.edit')))
	await getRow(page, 'Internship and residency').scrollIntoViewIfNeeded()
	await capture('resume-entries')
	await pressRow(page, 'Internship and residency')
	await capture('resume-entry-sheet')
	await pressButton(page, t('jobs:resume.from'))
	await capture('month-sheet')
	await closeSheet(page)
	await closeSheet(page)
	await pressButton(page, t('common:back'))
	await toggleCheckbox(page)
	await capture('preview')
	await states.captureOffline('preview')
	await pressButtons(page, [t('common:back'), t('common:back')])

	await getRow(page, /^Breast surgeon Daon/).hover()
	await page.mouse.wheel(0, 1200)
	await page.getByRole('link').first().scrollIntoViewIfNeeded()
	await states.captureContent('list-ad')
})

test('applications', async ({ page, t, capture, states }) => {
	await signInToHome(page, SEED_ACCOUNTS.surgeon)
	await openTab(page, t('account:tabs.more'))
	await states.captureAll('applications', () =>
		pressButton(page, t('settings:more.myApplications'))
	)
	await pressRow(page, t('jobs:applications.viewResume'))
	await capture('submitted-resume-sheet')
	await closeSheet(page)
	await pressRow(page, t('jobs:applications.withdraw'))
	await capture('withdrawal-dialog')
	await confirmDialog(page, t('common:close'))
	await states.captureAll('application', () => pressRow(page, /^Breast surgeon/))

	// A posting that opens from the Jobs tab starts from the list's copy, so it never loads.
	await states.captureAll('applied-posting', () =>
		pressButton(page, t('jobs:applications.viewPosting'))
	)
	await pressButton(page, t('jobs:detail.apply'))
	await capture('already-applied')
})

test('a member without a resume', async ({ page, t, capture }) => {
	await signInOnNewDevice(page, await createVerifiedDoctor(createDevServerContext()), t)
	await openTab(page, t('account:tabs.jobs'))
	await toggleCheckbox(page, t('jobs:list.saved'))
	await waitForText(page, t('jobs:list.emptyTitle'))
	await capture('saved-empty')
	await pressButton(page, t('jobs:list.size'))
	await capture('size-sheet')
	await closeSheet(page)
	await pressButton(page, t('jobs:list.clearFilters'))

	await pressButtons(page, [/^Hospitalist, days only Nuri/, t('jobs:detail.apply')])
	await waitForText(page, t('jobs:preview.starter'))
	await capture('preview-empty')
})
