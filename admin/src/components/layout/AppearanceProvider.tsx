import { type PropsWithChildren, type ReactElement, useLayoutEffect, useState } from 'react'
import { I18nextProvider } from 'react-i18next'

import { LanguageContext } from '@core/hooks/useLanguage'

import { createConsoleI18n } from '@admin/i18n/create-console-i18n'
import { useAppearanceStore } from '@admin/store/appearance.store'

import { MARK_IMAGE_URL } from './mark-image'

export function AppearanceProvider({ children }: PropsWithChildren): ReactElement {
	const { theme, language } = useAppearanceStore()
	const [i18n] = useState(() => createConsoleI18n(language))

	useLayoutEffect(() => {
		document.documentElement.dataset.theme = theme
		document.documentElement.lang = language
		void i18n.changeLanguage(language)
	}, [i18n, theme, language])

	return (
		<LanguageContext value={language}>
			<link rel='icon' href={MARK_IMAGE_URL} />
			<I18nextProvider i18n={i18n}>{children}</I18nextProvider>
		</LanguageContext>
	)
}
