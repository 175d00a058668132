import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { MARK_IMAGE_URL } from './mark-image'

export function LoadingPage(): ReactElement {
	const { t } = useTranslation()
	return (
		<div role='status' aria-label={t('loading')} className='grid h-dvh place-items-center'>
			<title>{t('appName')}</title>
			<img src={MARK_IMAGE_URL} alt='' className='size-16 motion-safe:animate-pulse' />
		</div>
	)
}
