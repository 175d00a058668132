import { useMutation } from '@tanstack/react-query'
import { useEffect, useEffectEvent } from 'react'

import { useLanguage } from '@core/hooks/useLanguage'
import type { Language } from '@core/i18n/define-strings'

import { useIsOffline } from '../useIsOffline'
import { useSession } from '../useSession'

/** Sets the language of the server's e-mail to the app's. */
export function useMailLanguageSync(storedLanguage: Language | undefined): void {
	const { callApi } = useSession()
	const language = useLanguage()
	const canSave = !useIsOffline() && storedLanguage !== undefined
	const { mutate: saveLanguage } = useMutation({
		mutationFn: () => callApi('setLanguage', { language })
	})

	// Reacting to `storedLanguage` would make two phones in different languages overwrite it in a loop.
	const syncLanguage = useEffectEvent(() => {
		if (storedLanguage !== language) saveLanguage()
	})
	useEffect(() => {
		if (canSave) syncLanguage()
	}, [canSave, language])
}
