import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { PostImage } from '@core/community/post'

import { toPostImageSource } from '@/components/community/post-image-source'
import { ImageViewer } from '@/components/media/ImageViewer'
import { RemoteImage } from '@/components/media/RemoteImage'
import { Touchable } from '@/components/ui'

const GRID_ASPECT_RATIO = 4 / 3
const MIN_ASPECT_RATIO = 3 / 4
const MAX_ASPECT_RATIO = 4

interface PostImagesProps {
	images: PostImage[]
	/** Renews the signed URLs. */
	onRetry(): unknown
}

/** A two-column grid. With an odd count, the first image takes a whole row; a lone one keeps its shape. */
export function PostImages({ images, onRetry }: PostImagesProps): ReactElement {
	const { t } = useTranslation('community')
	const [viewer, setViewer] = useState({ isOpen: false, initialIndex: 0 })
	const [loadedAspectRatio, setLoadedAspectRatio] = useState(GRID_ASPECT_RATIO)
	const sources = images.map(toPostImageSource)
	const aspectRatio =
		images.length === 1
			? Math.min(MAX_ASPECT_RATIO, Math.max(MIN_ASPECT_RATIO, loadedAspectRatio))
			: GRID_ASPECT_RATIO

	return (
		<View className='flex-row flex-wrap gap-1.5'>
			{sources.map((source, index) => (
				<Touchable
					key={source.cacheKey}
					aria-label={t('post.photo', { number: index + 1 })}
					onPress={() => setViewer({ isOpen: true, initialIndex: index })}
					className={index === 0 && sources.length % 2 === 1 ? 'w-full' : 'w-2/5 grow'}
				>
					<RemoteImage
						source={source}
						accessibilityLabel=''
						className='w-full rounded-control border border-border'
						style={{ aspectRatio }}
						onLoad={({ width, height }) => setLoadedAspectRatio(width / height)}
					/>
				</Touchable>
			))}
			<ImageViewer
				{...viewer}
				sources={sources}
				onRetry={onRetry}
				onClose={() => setViewer({ ...viewer, isOpen: false })}
			/>
		</View>
	)
}
