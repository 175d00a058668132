import ShieldCheck from 'lucide-react-native/icons/shield-check'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { ScreenFooter, ScreenHeader } from '@/components/layout'
import { Button, Notice } from '@/components/ui'
import { type PickedImage, toImageSource } from '@/libs/image/picked-image'

import { ZoomableImage } from '../ZoomableImage'

interface PreviewStepProps {
	output: PickedImage
	onBack: () => void
	onConfirm: (output: PickedImage) => void
}

/** Shows the encoded file itself, so that the user checks the very pixels that will be sent. */
export function PreviewStep({ output, onBack, onConfirm }: PreviewStepProps): ReactElement {
	const { t } = useTranslation(['media', 'common'])
	return (
		<>
			<ScreenHeader title={t('preview.title')} onBack={onBack} />
			<Notice
				tone='success'
				icon={ShieldCheck}
				message={t('preview.notice')}
				className='mx-4 mt-3'
			/>
			<View className='flex-1 py-3'>
				<ZoomableImage
					source={toImageSource(output)}
					accessibilityLabel={t('preview.image')}
				/>
			</View>
			<ScreenFooter className='flex-row'>
				<Button
					variant='secondary'
					label={t('common:edit')}
					onPress={onBack}
					className='flex-1'
				/>
				<Button
					label={t('preview.confirm')}
					onPress={() => onConfirm(output)}
					className='flex-1'
				/>
			</ScreenFooter>
		</>
	)
}
