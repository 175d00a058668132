import { useMutation } from '@tanstack/react-query'
import { useEffect } from 'react'

import { useLanguage } from '@core/hooks/useLanguage'
import type { Language } from '@core/i18n/define-strings'

import { useIsOffline } from '../useIsOffline'
import { useSession } from '../useSession'

/** Keeps the language of the server's e-mail equal to the app's. */
export function useMailLanguageSync(storedLanguage: Language | undefined): void {
	const { callApi } = useSession()
	const language = useLanguage()
	const isOffline = useIsOffline()
	const { mutate: saveLanguage } = useMutation({
		mutationFn: () => callApi('setLanguage', { language })
	})

	useEffect(() => {
		if (storedLanguage && storedLanguage !== language && !isOffline) saveLanguage()
	}, [storedLanguage, language, isOffline, saveLanguage])
}
