import { openSettings } from 'expo-linking'
import Camera from 'lucide-react-native/icons/camera'
import Images from 'lucide-react-native/icons/images'
import { type ReactElement, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { UploadPurpose } from '@core/media/upload-policy'

import { ActionSheet } from '@/components/ui'
import { useAppServices } from '@/hooks/useAppServices'
import { useConfirm } from '@/hooks/useConfirm'
import { useToast } from '@/hooks/useToast'
import type { PickedImage } from '@/libs/image/picked-image'
import {
	type ImageOrigin,
	importPickedFile,
	launchSystemPicker,
	requestPickerPermission
} from '@/libs/image/system-picker'

import { ImageEditor } from './image-editor/ImageEditor'

interface ImagePickerOptions {
	purpose: UploadPurpose
	/** Receives the edited image, once. If it returns a promise, a rejection is shown as a toast. */
	onPicked: (image: PickedImage) => unknown
}

interface ImagePicker {
	/** Offers the camera and the library, then opens the editor. */
	pickImage: () => void
	/** The sheet and the editor. Render it once. */
	imagePicker: ReactElement
}

export function useImagePicker({ purpose, onPicked }: ImagePickerOptions): ImagePicker {
	const { t } = useTranslation(['media', 'common'])
	const { fileStore } = useAppServices()
	const { showError } = useToast()
	const confirm = useConfirm()
	const [isSheetOpen, setIsSheetOpen] = useState(false)
	const [editorContent, setEditorContent] = useState<{ image: PickedImage | null } | null>(null)
	// Cleared on closing, so that a late decode or a second tap during the exit has no effect.
	const editedUriRef = useRef<string | null>(null)

	function closeEditor(): void {
		editedUriRef.current = null
		setEditorContent(null)
	}

	async function openEditor(uri: string): Promise<void> {
		editedUriRef.current = uri
		setEditorContent({ image: null })
		try {
			const image = await importPickedFile(fileStore, uri)
			if (editedUriRef.current === uri) setEditorContent({ image })
		} catch (error) {
			closeEditor()
			showError(error)
		}
	}

	async function explainDeniedPermission(origin: ImageOrigin): Promise<void> {
		const shouldOpenSettings = await confirm({
			title: t(`permission.${origin}.title`),
			message: t(`permission.${origin}.message`),
			confirmLabel: t('common:openSettings')
		})
		if (shouldOpenSettings) await openSettings()
	}

	async function pickFromOrigin(origin: ImageOrigin): Promise<void> {
		if (!(await requestPickerPermission(origin))) return explainDeniedPermission(origin)
		const uri = await launchSystemPicker(origin)
		if (uri) await openEditor(uri)
	}

	async function deliverImage(image: PickedImage): Promise<void> {
		if (editedUriRef.current === null) return
		closeEditor()
		await onPicked(image)
	}

	const imagePicker = (
		<>
			<ActionSheet
				isOpen={isSheetOpen}
				onClose={() => setIsSheetOpen(false)}
				title={t('picker.title')}
				actions={[
					{
						label: t('picker.camera'),
						icon: Camera,
						onPress: () => pickFromOrigin('camera')
					},
					{
						label: t('picker.library'),
						icon: Images,
						onPress: () => pickFromOrigin('library')
					}
				]}
			/>
			<ImageEditor
				isOpen={editorContent !== null}
				image={editorContent?.image ?? null}
				purpose={purpose}
				onCancel={closeEditor}
				onConfirm={image => void deliverImage(image).catch(showError)}
			/>
		</>
	)

	return { pickImage: () => setIsSheetOpen(true), imagePicker }
}
