import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { type AdStatus, type AdWithImageUrl, getAdStatus } from '@core/ads/ad'
import type { Tone } from '@core/design/tones'
import { useFormat } from '@core/hooks/useFormat'

import { RecordActions } from '@admin/components/publishing/RecordActions'
import { Badge, Card } from '@admin/components/ui'
import { useApiAction } from '@admin/hooks/useApiAction'

import { AdPreview } from './AdPreview'

const STATUS_TONES: Record<AdStatus, Tone> = {
	scheduled: 'info',
	active: 'success',
	ended: 'neutral'
}

interface AdTileProps {
	ad: AdWithImageUrl
	today: string
	onEdit(): void
}

export function AdTile({ ad, today, onEdit }: AdTileProps): ReactElement {
	const { t } = useTranslation('consoleAds')
	const { formatCalendarDate } = useFormat()
	const runAction = useApiAction()
	const status = getAdStatus(ad, today)

	return (
		<Card className='flex flex-col overflow-hidden p-0'>
			<AdPreview title={ad.title} advertiser={ad.advertiser} imageUrl={ad.imageUrl} />
			<div className='mt-auto flex items-center gap-2 border-t py-3 pl-4 pr-2'>
				<div className='flex flex-1 flex-wrap gap-1.5'>
					<Badge tone={STATUS_TONES[status]} label={t(`statuses.${status}`)} />
					<Badge tone='primary' label={t(`placements.${ad.placement}`)} />
					<p className='w-full text-caption text-foreground-muted'>
						{formatCalendarDate(ad.activeFrom)} – {formatCalendarDate(ad.activeTo)}
					</p>
				</div>
				<RecordActions
					recordName={ad.title}
					deleteConfirmation={{
						title: t('deleteTitle'),
						message: t('deleteMessage', { title: ad.title })
					}}
					onEdit={onEdit}
					onDelete={() => runAction('deleteAd', { adId: ad.id }, t('deleted'))}
				/>
			</div>
		</Card>
	)
}
