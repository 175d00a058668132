import { createContext } from 'react'
import { type StoreApi, createStore, useStore } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'

import type { ColorScheme } from '@core/design/colors'
import { useRequiredContext } from '@core/hooks/useRequiredContext'
import type { Language } from '@core/i18n/define-strings'

import type { KeyValueStore } from '@/libs/device/key-value-store'

export type ThemePreference = ColorScheme | 'system'
export type LanguagePreference = Language | 'system'

interface AppearanceState {
	theme: ThemePreference
	language: LanguagePreference
	setTheme: (theme: ThemePreference) => void
	setLanguage: (language: LanguagePreference) => void
}

export type AppearanceStore = StoreApi<AppearanceState>

/** Resolves once the stored preferences are read. Unreadable preferences leave the defaults. */
export async function loadAppearanceStore(storage: KeyValueStore): Promise<AppearanceStore> {
	const store = createStore<AppearanceState>()(
		persist(
			set => ({
				theme: 'system',
				language: 'system',
				setTheme: theme => void set({ theme }),
				setLanguage: language => void set({ language })
			}),
			{ name: 'appearance', storage: createJSONStorage(() => storage), skipHydration: true }
		)
	)
	await store.persist.rehydrate()
	return store
}

export const AppearanceStoreContext = createContext<AppearanceStore | null>(null)

export function useAppearanceStore<Selection>(
	selector: (state: AppearanceState) => Selection
): Selection {
	return useStore(useRequiredContext(AppearanceStoreContext, 'UiProvider'), selector)
}
