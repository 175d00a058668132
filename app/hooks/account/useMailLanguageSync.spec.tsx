import { act, waitFor } from '@testing-library/react-native'
import { useStore } from 'zustand'

import { renderComponent } from '@tests/support/render-screen'

import { useSession } from '../useSession'
import { useMailLanguageSync } from './useMailLanguageSync'

function LanguageSync() {
	useMailLanguageSync(useStore(useSession().account).user.language)
	return null
}

async function renderEnglishApp(storedLanguage) {
	const setLanguage = jest.fn()
	const { session } = await renderComponent(<LanguageSync />, {
		user: { language: storedLanguage },
		api: { setLanguage }
	})
	return { account: session.account, setLanguage }
}

it("saves the app's language when the stored one differs", async () => {
	const { setLanguage } = await renderEnglishApp('ko')

	await waitFor(() => expect(setLanguage).toHaveBeenCalledWith({ language: 'en' }))
})

it('does not overwrite the language that another phone saves meanwhile', async () => {
	const { account, setLanguage } = await renderEnglishApp('en')

	await act(async () => account.setState(({ user }) => ({ user: { ...user, language: 'ko' } })))

	expect(setLanguage).not.toHaveBeenCalled()
})
