import Moon from 'lucide-react-native/icons/moon'
import Smartphone from 'lucide-react-native/icons/smartphone'
import Sun from 'lucide-react-native/icons/sun'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { LANGUAGES, LANGUAGE_NAMES } from '@core/i18n/define-strings'

import { Screen, ScreenHeader, ScrollBody } from '@/components/layout'
import { ChoiceCard, SectionHeader } from '@/components/ui'
import { useAppearanceStore } from '@/store/appearance.store'

const THEME_OPTIONS = [
	{ value: 'system', icon: Smartphone },
	{ value: 'light', icon: Sun },
	{ value: 'dark', icon: Moon }
] as const

export function AppearanceSettingsScreen(): ReactElement {
	const { t } = useTranslation('settings')
	const { language, theme, setLanguage, setTheme } = useAppearanceStore(state => state)

	return (
		<Screen>
			<ScreenHeader title={t('appearance.title')} />
			<ScrollBody>
				<SectionHeader label={t('appearance.language')} />
				<View role='radiogroup' aria-label={t('appearance.language')} className='gap-2.5'>
					<ChoiceCard
						label={t('appearance.system')}
						isSelected={language === 'system'}
						onPress={() => setLanguage('system')}
					/>
					{LANGUAGES.map(value => (
						<ChoiceCard
							key={value}
							label={LANGUAGE_NAMES[value]}
							isSelected={language === value}
							onPress={() => setLanguage(value)}
						/>
					))}
				</View>
				<SectionHeader label={t('appearance.theme')} />
				<View role='radiogroup' aria-label={t('appearance.theme')} className='gap-2.5'>
					{THEME_OPTIONS.map(({ value, icon }) => (
						<ChoiceCard
							key={value}
							icon={icon}
							label={t(`appearance.${value}`)}
							isSelected={theme === value}
							onPress={() => setTheme(value)}
						/>
					))}
				</View>
			</ScrollBody>
		</Screen>
	)
}
