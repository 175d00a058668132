import type { ImageSource } from 'expo-image'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { type ReactElement, type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ScreenFooter, ScreenHeader } from '@/components/layout'
import { IconButton, Text } from '@/components/ui'
import type { SwipeDirection } from '@/hooks/media/useZoomGesture'
import { clampNumber } from '@/libs/image/geometry'

import { MediaOverlay } from './MediaOverlay'
import type { RemoteImageProps } from './RemoteImage'
import { ZoomableImage } from './ZoomableImage'

interface ImagePagerProps extends Pick<RemoteImageProps, 'onRetry'> {
	sources: readonly ImageSource[]
	initialIndex?: number
	title?: string
	/** Icon buttons and badges in the header. */
	trailing?: ReactNode
	onClose: () => void
}

/** Shows images full screen. Swiping sideways changes the image, and swiping up or down closes it. */
export function ImageViewer({
	isOpen,
	...pagerProps
}: ImagePagerProps & { isOpen: boolean }): ReactElement {
	return (
		<MediaOverlay isOpen={isOpen} onClose={pagerProps.onClose}>
			<ImagePager {...pagerProps} />
		</MediaOverlay>
	)
}

function ImagePager({
	sources,
	initialIndex = 0,
	title,
	trailing,
	onClose,
	onRetry
}: ImagePagerProps): ReactElement {
	const { t } = useTranslation('media')
	const [requestedIndex, setRequestedIndex] = useState(initialIndex)
	const lastIndex = sources.length - 1
	const index = clampNumber(requestedIndex, 0, lastIndex)

	function handleSwipe(direction: SwipeDirection): void {
		if (direction === 'vertical') onClose()
		else setRequestedIndex(direction === 'left' ? index + 1 : index - 1)
	}

	return (
		<>
			<ScreenHeader title={title ?? t('photo')} onBack={onClose} trailing={trailing} />
			<ZoomableImage
				key={index}
				source={sources[index] ?? null}
				accessibilityLabel={title ?? t('photo')}
				onRetry={onRetry}
				onSwipe={handleSwipe}
			/>
			{sources.length > 1 && (
				<ScreenFooter className='flex-row items-center justify-between'>
					<IconButton
						icon={ChevronLeft}
						accessibilityLabel={t('viewer.previous')}
						disabled={index === 0}
						onPress={() => setRequestedIndex(index - 1)}
					/>
					<Text variant='label' accessibilityLiveRegion='polite'>
						{t('viewer.position', { number: index + 1, total: sources.length })}
					</Text>
					<IconButton
						icon={ChevronRight}
						accessibilityLabel={t('viewer.next')}
						disabled={index === lastIndex}
						onPress={() => setRequestedIndex(index + 1)}
					/>
				</ScreenFooter>
			)}
		</>
	)
}
