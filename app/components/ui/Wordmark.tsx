import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Text } from './Text'

/** The product name in spaced capitals. */
export function Wordmark({ size = 'sm' }: { size?: 'sm' | 'lg' }): ReactElement {
	const { t } = useTranslation()
	return (
		<Text
			variant={size === 'sm' ? 'micro' : 'body'}
			weight='semibold'
			tone='primary'
			maxFontSizeMultiplier={1.3}
			className='uppercase tracking-[2px]'
		>
			{t('appName')}
		</Text>
	)
}
