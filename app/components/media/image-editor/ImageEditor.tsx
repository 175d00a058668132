import { type ReactElement, type Ref, useImperativeHandle, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { UploadPurpose } from '@core/media/upload-policy'

import { ScreenHeader } from '@/components/layout'
import { Spinner } from '@/components/ui'
import { useConfirmDiscard } from '@/hooks/useConfirmDiscard'
import type { PickedImage } from '@/libs/image/picked-image'

import { MediaOverlay } from '../MediaOverlay'
import { BoxFlattener } from './BoxFlattener'
import { EditStep } from './EditStep'
import { PreviewStep } from './PreviewStep'
import { useImageEditor } from './useImageEditor'

interface EditorProps {
	purpose: UploadPurpose
	onCancel: () => void
	onConfirm: (output: PickedImage) => void
}

interface StepsHandle {
	goBack: () => void
}

/** `image` is null while the picked file is being decoded. */
export function ImageEditor({
	isOpen,
	image,
	...editorProps
}: EditorProps & { isOpen: boolean; image: PickedImage | null }): ReactElement {
	const { t } = useTranslation('media')
	const stepsRef = useRef<StepsHandle>(null)
	const { onCancel } = editorProps

	return (
		<MediaOverlay
			isOpen={isOpen}
			onClose={() => (stepsRef.current ? stepsRef.current.goBack() : onCancel())}
		>
			{image ? (
				<EditorSteps key={image.id} ref={stepsRef} image={image} {...editorProps} />
			) : (
				<>
					<ScreenHeader title={t('editor.title')} onBack={onCancel} />
					<View className='flex-1 items-center justify-center'>
						<Spinner />
					</View>
				</>
			)}
		</MediaOverlay>
	)
}

function EditorSteps({
	ref,
	image,
	purpose,
	onCancel,
	onConfirm
}: EditorProps & { ref: Ref<StepsHandle>; image: PickedImage }): ReactElement {
	const editor = useImageEditor(image, purpose)
	const confirmDiscard = useConfirmDiscard()

	async function cancelEditing(): Promise<void> {
		if (!editor.hasChanges || (await confirmDiscard())) onCancel()
	}

	function goBack(): void {
		if (editor.output) editor.closePreview()
		else void cancelEditing()
	}

	useImperativeHandle(ref, () => ({ goBack }))

	return (
		<>
			{editor.flattenRequest && <BoxFlattener {...editor.flattenRequest} />}
			<View className='flex-1 bg-background'>
				{editor.output ? (
					<PreviewStep output={editor.output} onBack={goBack} onConfirm={onConfirm} />
				) : (
					<EditStep image={image} purpose={purpose} editor={editor} onBack={goBack} />
				)}
			</View>
		</>
	)
}
