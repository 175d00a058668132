import { create } from 'zustand'
import { persist } from 'zustand/middleware'

import type { Language } from '@core/i18n/define-strings'

export const THEMES = ['system', 'light', 'dark'] as const

interface Appearance {
	theme: (typeof THEMES)[number]
	language: Language
}

export const useAppearanceStore = create<Appearance>()(
	persist(
		(): Appearance => ({
			theme: 'system',
			language: navigator.language.startsWith('ko') ? 'ko' : 'en'
		}),
		{ name: 'appearance' }
	)
)
