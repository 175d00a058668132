import { ExternalLink, ImageIcon } from 'lucide-react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { AD_IMAGE_STYLE } from '@core/ads/ad'

import { Badge } from '@admin/components/ui'

interface AdPreviewProps {
	title: string
	advertiser: string
	imageUrl: string | undefined
}

/** The contents of the app's ad card. The caller supplies the card. */
export function AdPreview({ title, advertiser, imageUrl }: AdPreviewProps): ReactElement {
	const { t } = useTranslation('ads')
	return (
		<>
			<div
				style={AD_IMAGE_STYLE}
				className='grid place-items-center bg-surface-elevated text-foreground-muted'
			>
				{imageUrl ? (
					<img src={imageUrl} alt='' className='size-full' />
				) : (
					<ImageIcon size={28} />
				)}
			</div>
			<div className='flex items-center gap-3 px-4 py-3'>
				<div className='min-w-0 flex-1'>
					<p className='line-clamp-2 text-secondary font-semibold'>{title}</p>
					<p className='mt-0.5 truncate text-caption text-foreground-muted'>
						{advertiser}
					</p>
				</div>
				<Badge tone='neutral' label={t('label')} />
				<ExternalLink size={16} className='text-foreground-muted' />
			</div>
		</>
	)
}
