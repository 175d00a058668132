import Crop from 'lucide-react-native/icons/crop'
import EyeOff from 'lucide-react-native/icons/eye-off'
import RotateCw from 'lucide-react-native/icons/rotate-cw'
import Undo2 from 'lucide-react-native/icons/undo-2'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { UploadPurpose } from '@core/media/upload-policy'

import { ScreenFooter, ScreenHeader } from '@/components/layout'
import { Button, Chip, IconButton, Notice, Text } from '@/components/ui'
import { useLayoutSize } from '@/hooks/media/useLayoutSize'
import { rotateEdit } from '@/libs/image/image-edit'
import type { PickedImage } from '@/libs/image/picked-image'

import { EditorCanvas } from './EditorCanvas'
import type { ImageEditorState } from './useImageEditor'

const TOOLS = [
	{ name: 'cover', icon: EyeOff },
	{ name: 'crop', icon: Crop }
] as const

interface EditStepProps {
	image: PickedImage
	purpose: UploadPurpose
	editor: ImageEditorState
	onBack: () => void
}

export function EditStep({ image, purpose, editor, onBack }: EditStepProps): ReactElement {
	const { t } = useTranslation(['media', 'common'])
	const { size, onLayout } = useLayoutSize()
	const { edit, tool } = editor

	return (
		<>
			<ScreenHeader
				title={t('editor.title')}
				subtitle={
					edit.boxes.length > 0
						? t('editor.coveredAreas', { total: edit.boxes.length })
						: null
				}
				onBack={onBack}
				trailing={
					<IconButton
						icon={Undo2}
						accessibilityLabel={t('editor.undo')}
						disabled={!editor.hasChanges}
						onPress={editor.undoEdit}
					/>
				}
			/>
			{purpose !== 'avatar' && (
				<Notice
					tone='primary'
					icon={EyeOff}
					message={t(
						purpose === 'credential'
							? 'editor.coverResidentNumber'
							: 'editor.coverPatient'
					)}
					className='mx-4 mt-3'
				/>
			)}
			<View className='flex-1' onLayout={onLayout}>
				{size && (
					<EditorCanvas
						image={image}
						edit={edit}
						tool={tool}
						size={size}
						onChange={editor.applyEdit}
					/>
				)}
			</View>
			<Text variant='caption' tone='muted' className='px-4 pb-3 text-center'>
				{t(`editor.${tool}Hint`)}
			</Text>
			<ScreenFooter>
				<View className='flex-row items-center justify-between'>
					<View
						role='radiogroup'
						aria-label={t('editor.tools')}
						className='flex-1 flex-row flex-wrap gap-x-2'
					>
						{TOOLS.map(({ name, icon }) => (
							<Chip
								key={name}
								role='radio'
								icon={icon}
								label={t(`editor.${name}`)}
								isSelected={tool === name}
								onPress={() => editor.selectTool(name)}
							/>
						))}
					</View>
					<IconButton
						icon={RotateCw}
						accessibilityLabel={t('editor.rotate')}
						onPress={() => editor.applyEdit(rotateEdit(edit))}
					/>
				</View>
				<Button label={t('common:next')} onPress={editor.openPreview} />
			</ScreenFooter>
		</>
	)
}
