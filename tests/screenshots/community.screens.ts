import { SEED_ACCOUNTS } from '@dev/seed/seed-accounts'

import {
	confirmDialog,
	getRow,
	openTab,
	pressButton,
	pressRow,
	selectRadio,
	waitForText
} from './support/controls'
import { signInToHome } from './support/sign-in'
import { test } from './support/test'

const HOT_POST_TITLE = 'How do you recover after a 36-hour shift?'

test('home, boards and search', async ({ page, t, capture, states }) => {
	async function captureEmptySearch(name: string, expectedText: string) {
		await page.getByRole('searchbox').fill('zzz')
		await waitForText(page, expectedText)
		await capture(`${name}-empty`)
		await pressButton(page, t('common:clear'))
	}

	await signInToHome(page, SEED_ACCOUNTS.surgeon)
	await states.captureAll('home', () => openTab(page, t('account:tabs.community')))

	await states.captureAll('club-search', () => pressButton(page, t('community:search.title')))
	await captureEmptySearch('club-search', t('community:club.noMatchTitle'))
	await selectRadio(page, t('community:search.scopes.posts'))
	await waitForText(page, t('community:search.promptTitle'))
	await capture('post-search-prompt')
	await states.captureAll('post-search', () => page.getByRole('searchbox').fill('당직'))
	await captureEmptySearch('post-search', t('community:search.noPostsTitle'))
	await pressButton(page, t('common:back'))

	await pressButton(page, t('community:home.allFieldBoards', { total: 26 }))
	await capture('field-boards')
	await captureEmptySearch('field-boards', t('community:home.noFieldTitle'))
	await pressButton(page, /^(Internal Medicine|내과)/)
	await states.captureContent('board-read-only')
	await pressButton(page, t('common:back'))
	await pressRow(page, t('specialties:urology'))
	await waitForText(page, t('community:board.emptyTitle'))
	await capture('board-empty')
})

test('a board and a thread', async ({ page, t, capture, states }) => {
	const handleName = t('community:author.anonHandle', { anonHandle: 2 })
	await signInToHome(page, SEED_ACCOUNTS.resident)
	await openTab(page, t('account:tabs.community'))
	await waitForText(page, t('community:board.anonymous'))
	await states.captureAll('board', () => pressRow(page, t('community:board.anonymous')))

	await states.captureAll('post', () => pressRow(page, HOT_POST_TITLE), /"getPost"/)
	await pressButton(page, t('community:comment.options', { name: handleName }))
	await capture('comment-options')
	await pressButton(page, t('community:block.action', { name: handleName }))
	await waitForText(page, t('community:block.message'))
	await capture('block-dialog')
	await confirmDialog(page, t('common:cancel'))
	await pressButton(page, t('community:comment.replyTo', { name: handleName }))
	await capture('post-reply')
	await pressButton(page, t('community:board.anonymous'))
	await getRow(page, HOT_POST_TITLE).hover()
	await page.mouse.wheel(0, 10_000)
	await page.getByRole('link').scrollIntoViewIfNeeded()
	await states.captureContent('board-ad')
	await pressButton(page, t('common:back'))

	await openTab(page, t('account:tabs.more'))
	await states.captureAll('my-posts', () => pressButton(page, t('settings:more.myPosts')))
	await pressRow(page, 'investment room')
	await waitForText(page, t('community:comment.emptyTitle'))
	await capture('post-hidden')
})
