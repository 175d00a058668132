import { type ReactElement, useEffect, useState } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { AD_PLACEMENTS, type AdWithImageUrl } from '@core/ads/ad'
import { AD_TITLE_LENGTH, type AdInput, adInputSchema } from '@core/ads/ad.schema'
import { useZodForm } from '@core/hooks/useZodForm'
import { createId } from '@core/id'
import { LIMITS } from '@core/limits'
import { addDays } from '@core/time/seoul-date'

import { Card, FormChips, FormDialog, FormTextField } from '@admin/components/ui'
import { useApiAction } from '@admin/hooks/useApiAction'
import { useConsoleServices } from '@admin/hooks/useConsoleServices'

import { AdImageField } from './AdImageField'
import { AdPreview } from './AdPreview'
import { type AdImage, uploadAdImage } from './ad-image'

const DEFAULT_DAY_COUNT = 30

interface AdDialogProps {
	/** Null creates an ad. */
	ad: AdWithImageUrl | null
	today: string
	onClose(): void
}

export function AdDialog({ ad, today, onClose }: AdDialogProps): ReactElement {
	const { t } = useTranslation(['consoleAds', 'console'])
	const { callApi } = useConsoleServices()
	const runAction = useApiAction()
	const [adId] = useState(() => ad?.id ?? createId())
	const [image, setImage] = useState<AdImage | null>(null)
	const form = useZodForm(adInputSchema, {
		defaultValues: ad ?? {
			placement: 'feed',
			advertiser: '',
			title: '',
			imagePath: '',
			targetUrl: '',
			activeFrom: today,
			activeTo: addDays(today, DEFAULT_DAY_COUNT - 1)
		}
	})
	const { control } = form
	const [title, advertiser] = useWatch({ control, name: ['title', 'advertiser'] })

	useEffect(() => {
		if (image) return () => URL.revokeObjectURL(image.previewUrl)
	}, [image])

	async function saveAd(details: AdInput): Promise<void> {
		if (image) await uploadAdImage(callApi, image)
		await runAction('saveAd', { adId, details }, t('saved'))
	}

	return (
		<FormDialog
			size='lg'
			title={t(ad ? 'edit' : 'add')}
			submitLabel={ad ? undefined : t('publish')}
			form={form}
			onSubmit={saveAd}
			onClose={onClose}
		>
			<div className='grid gap-6 md:grid-cols-2'>
				<div className='flex min-w-0 flex-col gap-4'>
					<AdImageField form={form} onPrepared={setImage} />
					<FormTextField
						control={control}
						name='title'
						label={t('fields.title')}
						limit={AD_TITLE_LENGTH}
					/>
					<FormTextField
						control={control}
						name='advertiser'
						label={t('fields.advertiser')}
						limit={LIMITS.organizationNameLength}
					/>
					<FormTextField
						control={control}
						name='targetUrl'
						inputMode='url'
						label={t('fields.targetUrl')}
						placeholder='https://'
					/>
					<FormChips
						control={control}
						name='placement'
						label={t('fields.placement')}
						options={AD_PLACEMENTS.map(value => ({
							value,
							label: t(`placements.${value}`)
						}))}
					/>
					<div className='grid grid-cols-2 gap-3'>
						{(['activeFrom', 'activeTo'] as const).map(name => (
							<FormTextField
								key={name}
								control={control}
								name={name}
								type='date'
								label={t(`fields.${name}`)}
								annotation={t('console:seoulTime')}
							/>
						))}
					</div>
				</div>
				<figure className='flex min-w-0 flex-col justify-center gap-3 rounded-card bg-background p-6'>
					<figcaption className='text-center text-caption font-semibold text-foreground-muted'>
						{t('preview')}
					</figcaption>
					<Card className='overflow-hidden p-0'>
						<AdPreview
							title={title || t('fields.title')}
							advertiser={advertiser || t('fields.advertiser')}
							imageUrl={image?.previewUrl ?? ad?.imageUrl}
						/>
					</Card>
				</figure>
			</div>
		</FormDialog>
	)
}
