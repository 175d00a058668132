import ImagePlus from 'lucide-react-native/icons/image-plus'
import { type ReactElement, useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { type TextInput, View } from 'react-native'

import { LIMITS } from '@core/limits'
import { normalizeText } from '@core/text/text'

import { RemoteImage } from '@/components/media/RemoteImage'
import { useImagePicker } from '@/components/media/useImagePicker'
import { ComposerBar, IconButton, Text } from '@/components/ui'
import { useConfirmKeyChanges } from '@/hooks/messaging/useConfirmKeyChanges'
import { useDiscardGuard } from '@/hooks/useDiscardGuard'
import { type PickedImage, toImageSource } from '@/libs/image/picked-image'
import type { MessageDraft } from '@/services/messaging/send.service'

import { ComposerAttachment } from './ComposerAttachment'
import { useDraftInput } from './useDraftInput'

interface MessageComposerProps {
	draftKey: string
	placeholder: string
	/** Nothing can be sent while it is empty. */
	recipientIds: string[]
	/** The message being replied to. Setting it focuses the input. */
	replyPreview?: ReactElement | null
	/** Whether leaving the screen would lose input other than this composer's. */
	hasUnsavedInput?: boolean
	/** Queues the message. After a rejection the input is restored. */
	onSend(draft: MessageDraft): Promise<unknown>
	/** For a screen that closes after one message. */
	closeScreen?(): void
}

/** The composer of every conversation type and of the shooter. */
export function MessageComposer({
	draftKey,
	placeholder,
	recipientIds,
	replyPreview,
	hasUnsavedInput = false,
	onSend,
	closeScreen
}: MessageComposerProps): ReactElement {
	const { t } = useTranslation('messaging')
	const confirmKeyChanges = useConfirmKeyChanges()
	const inputRef = useRef<TextInput>(null)
	const input = useDraftInput(draftKey, inputRef)
	const [image, setImage] = useState<PickedImage | null>(null)
	const { pickImage, imagePicker } = useImagePicker({ purpose: 'message', onPicked: setImage })
	const { allowLeave } = useDiscardGuard(hasUnsavedInput || image !== null)

	const isReplying = !!replyPreview
	useEffect(() => {
		if (isReplying) inputRef.current?.focus()
	}, [isReplying])

	async function sendDraft(): Promise<void> {
		if (!(await confirmKeyChanges(recipientIds))) return

		const text = input.takeText()
		setImage(null)
		try {
			await onSend({ text, image })
		} catch (error) {
			input.restoreText(text)
			setImage(image)
			throw error
		}
		if (closeScreen) {
			allowLeave()
			closeScreen()
		}
	}

	return (
		<>
			<ComposerBar
				ref={inputRef}
				value={input.text}
				onChangeText={input.changeText}
				placeholder={placeholder}
				characterLimit={LIMITS.messageTextLength}
				canSend={
					recipientIds.length > 0 && (image !== null || normalizeText(input.text) !== '')
				}
				onSend={sendDraft}
				leading={
					<IconButton
						icon={ImagePlus}
						accessibilityLabel={t('composer.addPhoto')}
						onPress={pickImage}
					/>
				}
				header={
					<>
						{replyPreview}
						{image && (
							<ComposerAttachment
								removeLabel={t('composer.removePhoto')}
								onRemove={() => setImage(null)}
							>
								<RemoteImage
									source={toImageSource(image)}
									accessibilityLabel={t('photo')}
									className='size-12 rounded-lg'
								/>
								<View className='flex-1'>
									<Text variant='label'>{t('photo')}</Text>
									<Text variant='caption' tone='muted'>
										{t('composer.photoHint')}
									</Text>
								</View>
							</ComposerAttachment>
						)}
					</>
				}
			/>
			{imagePicker}
		</>
	)
}
