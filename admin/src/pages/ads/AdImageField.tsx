import type { ReactElement } from 'react'
import { type UseFormReturn, useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { AD_IMAGE_SIZE } from '@core/ads/ad'
import type { AdInput } from '@core/ads/ad.schema'
import { cn } from '@core/design/cn'
import { useErrorMessage } from '@core/hooks/useErrorMessage'
import { getMediaPath } from '@core/media/media-path'

import { Field, INPUT_CLASSES } from '@admin/components/ui'

import { type AdImage, prepareAdImage } from './ad-image'

interface AdImageFieldProps {
	form: UseFormReturn<AdInput, unknown, AdInput>
	onPrepared(image: AdImage): void
}

/** Sets `imagePath` to where the chosen image will be stored. The dialog uploads it on submit. */
export function AdImageField({ form, onPrepared }: AdImageFieldProps): ReactElement {
	const { t } = useTranslation('consoleAds')
	const getErrorMessage = useErrorMessage()
	const { field, fieldState } = useController({ control: form.control, name: 'imagePath' })

	async function selectFile(file: File | undefined): Promise<void> {
		if (!file) return
		try {
			const image = await prepareAdImage(file)
			onPrepared(image)
			form.clearErrors('imagePath')
			field.onChange(getMediaPath('ad', image.uploadId))
		} catch (error) {
			form.setError('imagePath', { message: getErrorMessage(error) })
		}
	}

	return (
		<Field
			label={t('fields.image')}
			hint={t('imageHint', AD_IMAGE_SIZE)}
			error={fieldState.error?.message}
		>
			{attributes => (
				<input
					{...attributes}
					type='file'
					accept='image/jpeg,image/png,image/webp'
					onChange={event => void selectFile(event.target.files?.[0])}
					className={cn(
						INPUT_CLASSES,
						'cursor-pointer px-2 text-secondary text-foreground-muted file:mr-3 file:cursor-pointer file:rounded-full file:border-0 file:bg-primary file:px-3.5 file:py-1.5 file:text-label file:font-semibold file:text-on-primary'
					)}
				/>
			)}
		</Field>
	)
}
