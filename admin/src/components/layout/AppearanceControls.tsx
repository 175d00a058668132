import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Select } from '@admin/components/ui'
import { LANGUAGE_OPTIONS } from '@admin/i18n/language-options'
import { THEMES, useAppearanceStore } from '@admin/store/appearance.store'

export function AppearanceControls(): ReactElement {
	const { t } = useTranslation('console')
	const appearance = useAppearanceStore()
	return (
		<div className='grid shrink-0 grid-cols-2 gap-2'>
			<Select
				isCompact
				isLabelHidden
				label={t('language')}
				options={LANGUAGE_OPTIONS}
				value={appearance.language}
				onChange={language => useAppearanceStore.setState({ language })}
			/>
			<Select
				isCompact
				isLabelHidden
				label={t('theme')}
				options={THEMES.map(value => ({ value, label: t(`themes.${value}`) }))}
				value={appearance.theme}
				onChange={theme => useAppearanceStore.setState({ theme })}
			/>
		</div>
	)
}
