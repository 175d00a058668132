import { Image, type ImageContentFit, type ImageSource } from 'expo-image'
import ImageOff from 'lucide-react-native/icons/image-off'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'

import { Icon, Spinner, Text, TextButton, cn } from '@/components/ui'
import type { Size } from '@/libs/image/geometry'

export interface RemoteImageProps {
	/**
	 * Null while it is being resolved. Only a source with a `cacheKey` is cached: pass the media
	 * path, since signed URLs change, and leave it out for credentials and decrypted images.
	 */
	source: ImageSource | null
	/** Empty inside a control that has its own label. */
	accessibilityLabel: string
	contentFit?: ImageContentFit
	/** Keeps every pixel in memory, for an image that can be zoomed. */
	isFullResolution?: boolean
	/** True when resolving `source` failed. */
	hasFailed?: boolean
	/** Adds a message and a retry button to the failed state. It should renew the signed URL. */
	onRetry?: () => unknown
	onLoad?: (size: Size) => void
	className?: string
	style?: StyleProp<ViewStyle>
}

export function RemoteImage({
	source,
	accessibilityLabel,
	contentFit = 'cover',
	isFullResolution = false,
	hasFailed = false,
	onRetry,
	onLoad,
	className,
	style
}: RemoteImageProps): ReactElement {
	const { t } = useTranslation(['media', 'common'])
	// Both states name their image, because a list recycles this component.
	const [loadedKey, setLoadedKey] = useState<string>()
	const [failedUri, setFailedUri] = useState<string>()
	const imageKey = source?.cacheKey ?? source?.uri
	const isFailed = hasFailed || (source !== null && failedUri === source.uri)
	const isLoading = !isFailed && (source === null || loadedKey !== imageKey)

	async function retryLoad(): Promise<void> {
		await onRetry?.()
		setFailedUri(undefined)
	}

	return (
		<View
			className={cn(
				'items-center justify-center gap-1 overflow-hidden bg-surface-elevated',
				className
			)}
			style={style}
		>
			{isLoading && <Spinner tone='muted' />}
			{source && !isFailed && (
				<Image
					accessible={accessibilityLabel !== ''}
					accessibilityLabel={accessibilityLabel}
					source={source}
					recyclingKey={source.cacheKey}
					cachePolicy={source.cacheKey ? 'memory-disk' : 'none'}
					contentFit={contentFit}
					allowDownscaling={!isFullResolution}
					onLoad={event => {
						setLoadedKey(imageKey)
						onLoad?.(event.source)
					}}
					onError={() => setFailedUri(source.uri)}
					style={StyleSheet.absoluteFill}
				/>
			)}
			{isFailed && !onRetry && (
				<Icon icon={ImageOff} tone='muted' accessibilityLabel={t('loadFailed')} />
			)}
			{isFailed && onRetry && (
				<>
					<Icon icon={ImageOff} tone='muted' />
					<Text
						variant='caption'
						tone='muted'
						numberOfLines={2}
						className='px-2 text-center'
					>
						{t('loadFailed')}
					</Text>
					<TextButton label={t('common:retry')} onPress={retryLoad} />
				</>
			)}
		</View>
	)
}
