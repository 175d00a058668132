import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { cn } from '@core/design/cn'

import { MARK_IMAGE_URL } from './mark-image'

export function Brand({ title }: { title?: string }): ReactElement {
	const { t } = useTranslation()
	return (
		<div className='flex shrink-0 items-center gap-3'>
			<img src={MARK_IMAGE_URL} alt='' className='size-[38px]' />
			<div>
				<p
					className={cn(
						'font-semibold uppercase tracking-[2px] text-primary-text',
						title && 'text-micro'
					)}
				>
					{t('appName')}
				</p>
				{title && <p className='text-title font-bold'>{title}</p>}
			</div>
		</div>
	)
}
