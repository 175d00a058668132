import ZoomIn from 'lucide-react-native/icons/zoom-in'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { ImageViewer } from '@/components/media/ImageViewer'
import { RemoteImage } from '@/components/media/RemoteImage'
import { Icon, Touchable } from '@/components/ui'

/** Images for a moderator to inspect. They have no cache key, so they are never written to disk. */
export function ReviewPhotos({ imageUrls }: { imageUrls: string[] }): ReactElement {
	const { t } = useTranslation('credentials')
	const [openIndex, setOpenIndex] = useState<number | null>(null)
	const sources = imageUrls.map(uri => ({ uri }))

	return (
		<>
			{sources.map((source, index) => (
				<Touchable
					key={index}
					aria-label={t('review.zoomPhoto', { number: index + 1 })}
					onPress={() => setOpenIndex(index)}
					className='overflow-hidden rounded-card'
				>
					<RemoteImage
						source={source}
						accessibilityLabel=''
						contentFit='contain'
						className='h-72'
					/>
					<View className='absolute right-3 top-3 rounded-full bg-surface p-2'>
						<Icon icon={ZoomIn} size={18} />
					</View>
				</Touchable>
			))}
			<ImageViewer
				isOpen={openIndex !== null}
				onClose={() => setOpenIndex(null)}
				sources={sources}
				initialIndex={openIndex ?? 0}
			/>
		</>
	)
}
