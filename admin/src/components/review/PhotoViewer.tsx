import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ChipGroup } from '@admin/components/ui'

import { ZoomablePhoto } from './ZoomablePhoto'

/** Fills the rest of a detail pane. Renders nothing without a photo. */
export function PhotoViewer({ imageUrls }: { imageUrls: string[] }): ReactElement | null {
	const { t } = useTranslation('console')
	const [photoIndex, setPhotoIndex] = useState(0)
	const url = imageUrls[photoIndex]
	const getPhotoLabel = (index: number): string => t('photo.label', { number: index + 1 })
	if (!url) return null

	return (
		<div className='flex flex-1 flex-col gap-2.5'>
			{imageUrls.length > 1 && (
				<ChipGroup
					label={t('photo.list')}
					options={imageUrls.map((_, index) => ({
						value: index,
						label: getPhotoLabel(index)
					}))}
					value={photoIndex}
					onChange={setPhotoIndex}
				/>
			)}
			{/* Keyed by index: a refresh signs a new URL for the same photo, and must keep the zoom. */}
			<ZoomablePhoto key={photoIndex} url={url} label={getPhotoLabel(photoIndex)} />
		</div>
	)
}
