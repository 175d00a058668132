import { fireEvent, screen } from '@testing-library/react-native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Appearance } from 'react-native'

import { Button } from '@/components/ui'
import { useAppearanceStore } from '@/store/appearance.store'

import { createMemoryKeyValueStore } from '@dev/fakes/memory-key-value-store'
import { pressButton } from '@tests/support/press'
import { renderUi } from '@tests/support/render-ui'

it('keeps the chosen language after a restart', async () => {
	function LanguageButton() {
		const { t } = useTranslation()
		const setLanguage = useAppearanceStore(state => state.setLanguage)
		return <Button label={t('save')} onPress={() => setLanguage('ko')} />
	}
	const storage = createMemoryKeyValueStore()
	await renderUi(<LanguageButton />, { storage })
	fireEvent.press(screen.getByRole('button', { name: 'Save' }))
	await screen.findByText('저장')

	screen.unmount()
	await renderUi(<LanguageButton />, { storage })

	expect(screen.getByText('저장')).toBeOnTheScreen()
})

it('applies the chosen theme to native controls', async () => {
	function ThemeButton() {
		const setTheme = useAppearanceStore(state => state.setTheme)
		return <Button label='Dark' onPress={() => setTheme('dark')} />
	}
	const setColorScheme = jest.spyOn(Appearance, 'setColorScheme')
	await renderUi(<ThemeButton />)

	await pressButton('Dark')

	expect(setColorScheme).toHaveBeenLastCalledWith('dark')
})

it('mounts the app again when the user retries after a render error', async () => {
	function FailingButton() {
		const [shouldThrow, setShouldThrow] = useState(false)
		if (shouldThrow) throw new Error('shouldThrow is true')
		return <Button label='Open' onPress={() => setShouldThrow(true)} />
	}
	const errorLog = jest.spyOn(console, 'error').mockImplementation()
	await renderUi(<FailingButton />)

	fireEvent.press(screen.getByRole('button', { name: 'Open' }))
	await pressButton('Try again')

	expect(await screen.findByRole('button', { name: 'Open' })).toBeOnTheScreen()
	errorLog.mockRestore()
})
