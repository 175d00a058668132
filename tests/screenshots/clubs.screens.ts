import { DAY_MS } from '@core/time/durations'

import { SEED_CLUBS } from '@dev/seed/community/clubs'
import { drawRidges } from '@dev/seed/community/post-drawings'
import { renderJpeg } from '@dev/seed/seed-image'
import { createDevServerContext } from '@dev/server-context'
import { pickImage } from '@tests/e2e/support/image-picker'
import { disconnectNetwork } from '@tests/e2e/support/network-states'
import { createVerifiedDoctor, signInAgain } from '@tests/support/accounts'
import { createClub } from '@tests/support/community'

import {
	closeSheet,
	confirmDialog,
	getButton,
	getTextBox,
	openTab,
	pressButton,
	pressButtons,
	pressRow,
	selectRadio,
	waitForText
} from './support/controls'
import { signInOnNewDevice } from './support/sign-in'
import { expect, test } from './support/test'

test('a member of many clubs', async ({ page, t, capture, states }) => {
	const doctor = await createVerifiedDoctor(createDevServerContext())
	const clubIds = SEED_CLUBS.map(({ clubId }) => clubId)
	for (const clubId of clubIds) await doctor.callApi('joinClub', { clubId })
	for (const name of ['River cyclists', 'Sea kayakers'])
		clubIds.push(await createClub(doctor, { name }))
	await signInOnNewDevice(page, doctor, t)
	await openTab(page, t('account:tabs.community'))
	await getButton(page, t('community:club.allMyClubs')).scrollIntoViewIfNeeded()
	await capture('club-tiles')

	await states.captureAll('my-clubs', () => pressButton(page, t('community:club.allMyClubs')))
	await states.captureAll('club', () => pressRow(page, 'Weekend hikers'))
	await states.captureAll('members', () => pressButton(page, /^(\d+ members|회원 \d+명)$/))
	await states.captureAll('member-profile', () => pressRow(page, 'Park Jiho'))
	await pressButton(page, t('moderation:report'))
	await capture('report-sheet')
	await closeSheet(page)
	await pressButtons(page, [t('common:back'), t('common:back'), /Sunrise from Bukhansan/])
	await waitForText(page, 'Worth the alarm')
	await states.captureContent('post-photos')
	await pressButtons(page, [t('common:back'), t('common:back')])

	// A reconnect reloads the list.
	const reconnectNetwork = await disconnectNetwork(page)
	const { callApi } = await signInAgain(doctor)
	for (const clubId of clubIds) await callApi('leaveClub', { clubId })
	await reconnectNetwork()
	await waitForText(page, t('community:club.emptyTitle'))
	await capture('my-clubs-empty')
})

test('a new club and its first post', async ({ page, t, capture }) => {
	const context = createDevServerContext()
	const doctor = await createVerifiedDoctor(context)
	const banReference = context.firestore.doc(`postingBans/${doctor.id}`)
	await signInOnNewDevice(page, doctor, t)
	await openTab(page, t('account:tabs.community'))
	await pressButton(page, t('community:club.create'))
	await getTextBox(page, t('community:club.form.name')).fill('Post-call swimmers')
	await getTextBox(page, t('community:club.form.description')).fill(
		'Forty lengths, then breakfast.'
	)
	await selectRadio(page, t('community:club.topics.sports'))
	await capture('new-club')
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
	await pressButton(page, t('common:edit'))
	await capture('post-refused-edit')
	await pressButton(page, t('common:back'))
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
	await pressButton(page, t('community:club.edit'))
	await expect(getButton(page, t('common:save'))).toBeVisible()
	await capture('club-edit')
	await pressButtons(page, [t('common:back'), t('common:moreOptions'), t('community:club.leave')])
	await confirmDialog(page, t('community:club.leave'))
	await waitForText(page, t('errors:club-membership-required'))
	await capture('club-read-only')
	await pressButton(page, t('community:club.memberCount', { count: 0 }))
	await waitForText(page, t('community:club.noMembersTitle'))
	await capture('members-empty')
})
