import { DAY_MS } from '@core/time/durations'

import { drawRidges } from '@dev/seed/community/post-drawings'
import { SEED_ACCOUNTS } from '@dev/seed/seed-accounts'
import { renderJpeg } from '@dev/seed/seed-image'
import { createDevServerContext } from '@dev/server-context'
import { signInAs } from '@tests/e2e/support/app'
import { pickImage } from '@tests/e2e/support/image-picker'
import { disconnectNetwork, failRequests, stallRequests } from '@tests/e2e/support/network-states'
import { createVerifiedDoctor } from '@tests/support/accounts'

import { confirmDialog, getTextBox, pressButton, waitForText } from './support/controls'
import { expect, test } from './support/test'

const HOT_POST_TITLE = 'How do you recover after a 36-hour shift?'

test('home, boards and search', async ({ page, t, capture }) => {
	await signInAs(page, SEED_ACCOUNTS.surgeon)
	const communityTab = page.getByRole('tab', { name: t('account:tabs.community') })
	await expect(communityTab).toBeVisible()
	const releaseRequests = await stallRequests(page)
	await communityTab.click()
	await capture('home-loading')
	await releaseRequests()
	await waitForText(page, 'Weekend hikers')
	await capture('home')

	await pressButton(page, t('community:search.title'))
	await waitForText(page, t('community:club.owner'))
	await capture('search-clubs')
	await page.getByRole('radio', { name: t('community:search.scopes.posts') }).click()
	await capture('search-prompt')
	await page.getByRole('searchbox').fill('당직')
	await waitForText(page, '야간당직표')
	await capture('search-posts')
	await pressButton(page, t('common:back'))

	await pressButton(page, t('community:home.allFieldBoards', { total: 26 }))
	await capture('field-boards')
	const restoreRequests = await failRequests(page)
	await pressButton(page, /^(Internal Medicine|내과)/)
	await waitForText(page, t('common:loadFailed.title'))
	await capture('board-error')
	await restoreRequests()
	await pressButton(page, t('common:retry'))
	await waitForText(page, 'sepsis handover')
	await capture('board-gated')
	await disconnectNetwork(page)
	await waitForText(page, t('common:offline.title'))
	await capture('board-gated-offline')
})

test('a thread and a club', async ({ page, t, capture }) => {
	const handleName = t('community:author.anonHandle', { anonHandle: 2 })
	await signInAs(page, SEED_ACCOUNTS.internist)
	await page.getByRole('tab', { name: t('account:tabs.community') }).click()
	await pressButton(page, new RegExp(t('community:board.anonymous')))
	await waitForText(page, '야간당직표')
	await capture('board')

	const releaseRequests = await stallRequests(page)
	await page.getByRole('button', { name: HOT_POST_TITLE }).click()
	await capture('post-loading')
	await releaseRequests()
	await waitForText(page, 'Take the taxi')
	await capture('post')
	await pressButton(page, t('community:comment.options', { name: handleName }))
	await capture('comment-options')
	await pressButton(page, t('community:block.action', { name: handleName }))
	await waitForText(page, t('community:block.message'))
	await capture('block-confirmation')
	await confirmDialog(page, t('common:cancel'))
	await pressButton(page, t('community:comment.replyTo', { name: handleName }))
	await capture('post-reply')
	await pressButton(page, t('community:board.anonymous'))
	await page.getByRole('button', { name: HOT_POST_TITLE }).hover()
	await page.mouse.wheel(0, 10_000)
	await page.getByRole('link').scrollIntoViewIfNeeded()
	await capture('board-ad')
	await pressButton(page, t('common:back'))

	await pressButton(page, /^Weekend hikers/)
	await waitForText(page, 'Sunrise from Bukhansan')
	await capture('club')
	await pressButton(page, /^(\d+ members|회원 \d+명)$/)
	await waitForText(page, 'Kim Seoyeon')
	await capture('club-members')
	await pressButton(page, t('common:back'))
	await pressButton(page, /Sunrise from Bukhansan/)
	await waitForText(page, 'Worth the alarm')
	await capture('post-photos')
})

test('my posts and a hidden post', async ({ page, t, capture }) => {
	await signInAs(page, SEED_ACCOUNTS.resident)
	await page.getByRole('tab', { name: t('account:tabs.more') }).click()
	await pressButton(page, t('settings:more.myPosts'))
	await waitForText(page, HOT_POST_TITLE)
	await capture('my-posts')
	await pressButton(page, /investment room/)
	await waitForText(page, t('community:comment.emptyTitle'))
	await capture('post-hidden')
})

test('a new club and its first post', async ({ page, t, capture }) => {
	test.slow()
	const context = createDevServerContext()
	const doctor = await createVerifiedDoctor(context)
	const banReference = context.firestore.doc(`postingBans/${doctor.id}`)
	await signInAs(page, doctor)
	await pressButton(page, t('account:newDevice.confirm'))
	await page.getByRole('tab', { name: t('account:tabs.community') }).click()
	await pressButton(page, t('community:club.create'))
	await getTextBox(page, t('community:club.form.name')).fill('Post-call swimmers')
	await getTextBox(page, t('community:club.form.description')).fill(
		'Forty lengths, then breakfast.'
	)
	await page.getByRole('radio', { name: t('community:club.topics.sports') }).click()
	await capture('club-form')
	await pressButton(page, t('community:club.form.submit'))
	await waitForText(page, t('community:board.emptyTitle'))
	await capture('club-empty')

	await pressButton(page, t('community:board.write'))
	await capture('composer-empty')
	await page.getByRole('switch', { name: t('community:composer.anonymous') }).click()
	await getTextBox(page, t('community:composer.title')).fill('Which pool opens before seven?')
	await getTextBox(page, t('community:composer.body')).fill(
		'The one by the station (02-000-0000) is closed until March.'
	)
	await pressButton(page, t('community:composer.addPhoto'))
	const { bytes } = await renderJpeg(drawRidges('#5aa2e6', '#e3f1ff', 60))
	await pickImage(page, { jpeg: Buffer.from(bytes) })
	await capture('composer')
	await pressButton(page, t('community:composer.postAnonymously'))
	await capture('personal-data-warning')

	const reconnectNetwork = await disconnectNetwork(page)
	await confirmDialog(page, t('community:personalData.confirm'))
	await waitForText(page, t('community:queue.statuses.waiting'))
	await capture('post-queued')
	await banReference.set({ expiresAt: Date.now() + 7 * DAY_MS })
	await reconnectNetwork()
	await waitForText(page, t('community:queue.statuses.failed'))
	await waitForText(page, t('community:lock.bannedTitle'))
	await capture('post-refused')
	await banReference.delete()
	await pressButton(page, t('common:retry'))

	await pressButton(page, /Which pool opens/)
	await getTextBox(page, t('community:comment.placeholderAnonymous')).fill('The university pool.')
	await pressButton(page, t('common:send'))
	await pressButton(
		page,
		t('community:comment.options', {
			name: t('community:author.anonHandle', { anonHandle: 1 })
		})
	)
	await pressButton(page, t('common:edit'))
	await getTextBox(page, t('community:comment.title')).fill('The university pool opens at six.')
	await capture('comment-edit')
	await pressButton(page, t('common:save'))
	await pressButton(page, t('common:moreOptions'))
	await capture('post-options')
	await pressButton(page, t('common:edit'))
	await getTextBox(page, t('community:composer.body')).fill('Ours is closed until March.')
	await capture('post-edit')
	await pressButton(page, t('common:save'))
	await expect(page.getByRole('heading', { name: 'Which pool opens' })).toBeVisible()
	await capture('post-edited')

	await pressButton(page, t('common:moreOptions'))
	await pressButton(page, t('common:delete'))
	await confirmDialog(page, t('common:delete'))
	await waitForText(page, t('community:board.emptyTitle'))
	await pressButton(page, t('common:moreOptions'))
	await capture('club-options')
	await pressButton(page, t('community:club.leave'))
	await confirmDialog(page, t('community:club.leave'))
	await waitForText(page, t('errors:club-membership-required'))
	await capture('club-gated')
})

test('a blocked anonymous author', async ({ page, t, capture }) => {
	const doctor = await createVerifiedDoctor(createDevServerContext())
	for (const anonHandle of [1, 3])
		await doctor.callApi('blockAnonymousAuthor', { postId: 'long-shift-recovery', anonHandle })
	await signInAs(page, doctor)
	await pressButton(page, t('account:newDevice.confirm'))
	await page.getByRole('tab', { name: t('account:tabs.more') }).click()
	await pressButton(page, t('settings:blocked.title'))
	await page.getByRole('radio').last().click()
	await waitForText(page, HOT_POST_TITLE)
	await capture('anonymous-blocks')
	await page.getByRole('button', { name: HOT_POST_TITLE }).first().click()
	await waitForText(page, t('community:comment.placeholders.blocked'))
	await capture('post-blocked')
	await pressButton(page, t('directory:block.unblock'))
	await waitForText(page, 'Second-year resident')
})
