import { CONSOLE_SECTIONS } from '@admin/components/layout/console-sections'

import { clearEmulators } from '@dev/backend/reset-to-seed'
import { createDevServerContext } from '@dev/server-context'
import { signInAs } from '@tests/e2e/support/app'
import { getConsoleUrl } from '@tests/e2e/support/console'
import { createModerator, createVerifiedDoctor } from '@tests/support/accounts'

import {
	openConsoleSection,
	openTab,
	pressButton,
	pressButtons,
	selectRadio
} from './support/controls'
import { restoreSeed } from './support/empty-project'
import { signInOnNewDevice } from './support/sign-in'
import { consoleTest, test } from './support/test'

test.beforeAll(() => clearEmulators())
test.afterAll(restoreSeed)

test('the app without content', async ({ page, t, states }) => {
	async function captureRoute(name: string, buttonName: string | RegExp) {
		await pressButton(page, buttonName)
		await states.captureContent(name)
		await pressButton(page, t('common:back'))
	}

	const doctor = await createVerifiedDoctor(createDevServerContext(), { isModerator: true })
	await signInOnNewDevice(page, doctor, t)
	await states.captureLoadingAndError('notifications', () =>
		pressButton(page, t('notifications:title'))
	)
	await states.retryLoading()
	await states.captureContent('notifications')
	await pressButton(page, t('common:back'))
	await captureRoute('new-chat', t('messaging:newChat'))
	await captureRoute('new-shooter', t('messaging:newShooter'))
	await captureRoute('new-whisper', t('messaging:newWhisper'))
	await pressButton(page, t('messaging:newChat'))
	await captureRoute('new-group', new RegExp(t('messaging:newGroup')))

	for (const tabName of ['messages', 'community', 'jobs', 'calendar', 'more']) {
		await openTab(page, t(`account:tabs.${tabName}`))
		await states.captureContent(tabName)
	}
	await captureRoute('points', new RegExp(t('settings:more.points', { balance: 0 })))
	for (const name of ['news', 'evaluations', 'surveys'])
		await captureRoute(name, t(`settings:more.${name}`))
	await captureRoute('my-posts', t('settings:more.myPosts'))
	await captureRoute('applications', t('settings:more.myApplications'))

	await pressButton(page, t('settings:blocked.title'))
	await states.captureContent('blocked-members')
	await selectRadio(page, t('settings:blocked.anonymous'))
	await states.captureContent('blocked-authors')
	await pressButtons(page, [t('common:back'), t('account:moderatorTools')])
	await states.captureContent('queues')
	for (const name of ['credentials', 'reports', 'recruiterRequests'])
		await captureRoute(`queue-${name}`, new RegExp(t(`moderation:overview.queues.${name}`)))
})

consoleTest('the console without content', async ({ page, states }) => {
	await signInAs(page, await createModerator(createDevServerContext()), getConsoleUrl('/'))
	for (const { name, path } of CONSOLE_SECTIONS) {
		await openConsoleSection(page, path)
		await states.captureContent(`console-${name}`)
	}
})
