import { useQuery, useQueryClient } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'

import { useSession } from '../useSession'

const STORAGE_KEY = 'isAppLockEnabled'

interface AppLockSetting {
	/** Undefined while it loads, and null until the user has chosen. */
	isEnabled: boolean | null | undefined
	isAvailable: boolean | undefined
	/** A change to or from the enabled state takes effect only after the user authenticates. */
	saveSetting(isEnabled: boolean): Promise<void>
}

export function useAppLockSetting(): AppLockSetting {
	const { t } = useTranslation('settings')
	const { deviceAuthenticator, retainedStorage } = useSession()
	const queryClient = useQueryClient()
	const setting = useQuery({
		queryKey: [STORAGE_KEY],
		queryFn: () => retainedStorage.readValue<boolean>(STORAGE_KEY),
		staleTime: 'static'
	})
	const availability = useQuery({
		queryKey: ['isAppLockAvailable'],
		queryFn: () => deviceAuthenticator.isAvailable(),
		staleTime: 0
	})
	// An unreadable setting locks the app.
	const isEnabled = setting.isError || setting.data

	async function saveSetting(shouldEnable: boolean): Promise<void> {
		if (
			(shouldEnable || isEnabled) &&
			!(await deviceAuthenticator.authenticateUser(t('appLock.title')))
		)
			return
		await retainedStorage.writeValue(STORAGE_KEY, shouldEnable)
		queryClient.setQueryData([STORAGE_KEY], shouldEnable)
	}

	return { isEnabled, isAvailable: availability.data, saveSetting }
}
