import { useLocales } from 'expo-localization'
import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react'
import { I18nextProvider } from 'react-i18next'

import { LanguageContext } from '@core/hooks/useLanguage'
import { createI18n } from '@core/i18n/create-i18n'

import { useAppearanceStore } from '@/store/appearance.store'

export function LanguageProvider({ children }: PropsWithChildren): ReactElement {
	const preference = useAppearanceStore(state => state.language)
	const deviceLanguage = useLocales()[0].languageCode === 'ko' ? 'ko' : 'en'
	const language = preference === 'system' ? deviceLanguage : preference
	const [i18n] = useState(() => createI18n(language))

	useEffect(() => {
		if (i18n.language !== language) void i18n.changeLanguage(language)
	}, [i18n, language])

	return (
		<LanguageContext value={language}>
			<I18nextProvider i18n={i18n}>{children}</I18nextProvider>
		</LanguageContext>
	)
}
