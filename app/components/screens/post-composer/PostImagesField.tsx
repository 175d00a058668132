import { useQuery } from '@tanstack/react-query'
import { fromByteArray } from 'base64-js'
import ImagePlus from 'lucide-react-native/icons/image-plus'
import X from 'lucide-react-native/icons/x'
import { type ReactElement, useEffect, useState } from 'react'
import { type Control, useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { LIMITS } from '@core/limits'

import { toPostImageSource } from '@/components/community/post-image-source'
import { RemoteImage, type RemoteImageProps } from '@/components/media/RemoteImage'
import { useImagePicker } from '@/components/media/useImagePicker'
import { Field, Icon, Text, Touchable } from '@/components/ui'
import { useSession } from '@/hooks/useSession'
import { toJpegDataUri } from '@/libs/image/picked-image'
import { type PostUpload, readPostUpload, stagePostUpload } from '@/services/community/post-upload'
import { discardUnusedUploads } from '@/services/community/unsent-posts'

import type { PostFormValues } from './post-form.schema'

const TILE_CLASSES = 'h-20 w-20 rounded-control border border-border'

export function PostImagesField({ control }: { control: Control<PostFormValues> }): ReactElement {
	const { t } = useTranslation('community')
	const session = useSession()
	const { field: keptImages } = useController({ control, name: 'keptImages' })
	const { field: uploads } = useController({ control, name: 'uploads' })
	const imageCount = keptImages.value.length + uploads.value.length
	// Includes removed ones, whose files are deleted when the form closes.
	const [seenUploads] = useState(() => new Set(uploads.value))
	useEffect(
		() => (): void => void discardUnusedUploads(session, [...seenUploads]),
		[session, seenUploads]
	)

	const { pickImage, imagePicker } = useImagePicker({
		purpose: 'post',
		async onPicked(image) {
			const upload = await stagePostUpload(session, image)
			seenUploads.add(upload)
			uploads.onChange([...uploads.value, upload])
		}
	})

	return (
		<Field label={t('composer.photos')} isOptional>
			<View className='flex-row flex-wrap gap-2'>
				{keptImages.value.map((image, index) => (
					<ImageTile
						key={image.path}
						index={index}
						source={toPostImageSource(image)}
						onRemove={() =>
							keptImages.onChange(keptImages.value.filter(other => other !== image))
						}
					/>
				))}
				{uploads.value.map((upload, index) => (
					<StagedImageTile
						key={upload.uploadId}
						index={keptImages.value.length + index}
						upload={upload}
						onRemove={() =>
							uploads.onChange(uploads.value.filter(other => other !== upload))
						}
					/>
				))}
				{imageCount < LIMITS.postImageCount && (
					<Touchable
						aria-label={t('composer.addPhoto')}
						onPress={pickImage}
						className={`${TILE_CLASSES} items-center justify-center gap-1 border-dashed bg-surface`}
					>
						<Icon icon={ImagePlus} tone='primary' size={22} />
						<Text variant='caption' tone='muted'>
							{t('composer.photoCount', {
								total: imageCount,
								limit: LIMITS.postImageCount
							})}
						</Text>
					</Touchable>
				)}
			</View>
			{imagePicker}
		</Field>
	)
}

interface TileProps {
	index: number
	onRemove(): void
}

function StagedImageTile({
	upload,
	...tileProps
}: TileProps & { upload: PostUpload }): ReactElement {
	const session = useSession()
	const { data: source = null, isError } = useQuery({
		queryKey: ['stagedImage', upload.uploadId],
		queryFn: async () => ({
			uri: toJpegDataUri(fromByteArray(await readPostUpload(session, upload)))
		}),
		staleTime: 'static',
		gcTime: 0
	})
	return <ImageTile {...tileProps} source={source} hasFailed={isError} />
}

function ImageTile({
	index,
	onRemove,
	...imageProps
}: TileProps & Pick<RemoteImageProps, 'source' | 'hasFailed'>): ReactElement {
	const { t } = useTranslation(['community', 'common'])
	const label = t('post.photo', { number: index + 1 })

	return (
		<View>
			<RemoteImage {...imageProps} accessibilityLabel={label} className={TILE_CLASSES} />
			<Touchable
				aria-label={t('common:removeItem', { label })}
				onPress={onRemove}
				className='absolute right-0 top-0 h-11 w-11 items-end p-1'
			>
				<Icon
					icon={X}
					size={14}
					className='rounded-full border border-border bg-surface p-1'
				/>
			</Touchable>
		</View>
	)
}
