import { useMemo } from 'react'
import { useStore } from 'zustand'

import { DEFAULT_USER_PREFERENCES, type UserPreferences } from '@core/settings/user-preferences'

import { useSession } from './useSession'

export function usePreferences(): UserPreferences {
	const storedPreferences = useStore(useSession().preferences, state => state.value)
	return useMemo(
		() => ({ ...DEFAULT_USER_PREFERENCES, ...storedPreferences }),
		[storedPreferences]
	)
}
