import { useState } from 'react'

import { ApiError, toApiError } from '@core/api/api-error'
import { applyTimeout } from '@core/async/timers'
import type { UploadPurpose } from '@core/media/upload-policy'

import { useAppServices } from '@/hooks/useAppServices'
import {
	type EditTool,
	type ImageEdit,
	createImageEdit,
	getOutputBoxes
} from '@/libs/image/image-edit'
import { encodeCapture, encodeCroppedImage } from '@/libs/image/jpeg-encoder'
import type { PickedImage } from '@/libs/image/picked-image'

import type { FlattenRequest } from './BoxFlattener'

export interface ImageEditorState {
	edit: ImageEdit
	tool: EditTool
	hasChanges: boolean
	/** The flattened file of the current edit. It is set while the preview is shown. */
	output: PickedImage | null
	flattenRequest: FlattenRequest | null
	selectTool: (tool: EditTool) => void
	applyEdit: (edit: ImageEdit) => void
	undoEdit: () => void
	openPreview: () => Promise<void>
	closePreview: () => void
}

export function useImageEditor(image: PickedImage, purpose: UploadPurpose): ImageEditorState {
	const { fileStore } = useAppServices()
	const isAvatar = purpose === 'avatar'
	const [tool, selectTool] = useState<EditTool>(isAvatar ? 'crop' : 'cover')
	const [initialEdit] = useState(() => createImageEdit(image, isAvatar))
	const [history, setHistory] = useState<ImageEdit[]>([])
	const [preview, setPreview] = useState<{ edit: ImageEdit; output: PickedImage } | null>(null)
	const [flattenRequest, setFlattenRequest] = useState<FlattenRequest | null>(null)
	const edit = history.at(-1) ?? initialEdit

	async function renderOutput(): Promise<PickedImage> {
		const croppedImage = await encodeCroppedImage(fileStore, image, edit)
		if (edit.boxes.length === 0) return croppedImage

		const capture = new Promise<string>(onCaptured => {
			setFlattenRequest({
				image: croppedImage,
				boxes: getOutputBoxes(edit, croppedImage),
				onCaptured
			})
		})
		return encodeCapture(fileStore, await applyTimeout(capture), croppedImage)
	}

	async function openPreview(): Promise<void> {
		try {
			setPreview({ edit, output: await renderOutput() })
		} catch (error) {
			if (toApiError(error).code === 'image-too-large') throw error
			// Android's decoder quotes the whole data URI, which is the uncovered image.
			const cause = String(error).replace(/data:\S+/g, '<data URI>')
			throw new ApiError('image-edit-failed', `Rendering the edit failed: ${cause}`)
		} finally {
			setFlattenRequest(null)
		}
	}

	return {
		edit,
		tool,
		hasChanges: history.length > 0,
		// An output lacks any box that was drawn while it was being rendered.
		output: preview?.edit === edit ? preview.output : null,
		flattenRequest,
		selectTool,
		applyEdit(nextEdit) {
			if (nextEdit !== edit) setHistory([...history, nextEdit])
		},
		undoEdit() {
			setHistory(history.slice(0, -1))
			setPreview(null)
		},
		openPreview,
		closePreview: () => setPreview(null)
	}
}
