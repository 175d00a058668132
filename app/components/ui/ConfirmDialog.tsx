import { type ReactElement, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native'

import { useAndroidBack } from '@/hooks/useAndroidBack'
import { type ConfirmOptions, useOverlayStore } from '@/store/overlay.store'

import { Appear } from './Appear'
import { Button } from './Button'
import { Text } from './Text'

/** The dialog behind `useConfirm`. */
export function ConfirmDialog({ options }: { options: ConfirmOptions }): ReactElement {
	const { t } = useTranslation()
	const closeDialog = useOverlayStore(state => state.closeDialog)
	const {
		title,
		message,
		confirmLabel = t('confirm'),
		cancelLabel = t('cancel'),
		isDestructive
	} = options

	useEffect(() => {
		Keyboard.dismiss()
	}, [])
	useAndroidBack(() => closeDialog(false))

	return (
		<Appear style={StyleSheet.absoluteFill}>
			<View className='flex-1 items-center justify-center bg-black/60 px-6 py-16'>
				<View
					role='alertdialog'
					aria-modal
					aria-label={title}
					onAccessibilityEscape={() => closeDialog(false)}
					className='max-h-full w-full max-w-[340px] gap-2 rounded-sheet border border-border bg-surface p-5'
				>
					<ScrollView
						alwaysBounceVertical={false}
						className='mb-3 grow-0'
						contentContainerClassName='gap-2'
					>
						<Text role='heading' variant='title'>
							{title}
						</Text>
						{!!message && <Text tone='muted'>{message}</Text>}
					</ScrollView>
					<Button
						label={confirmLabel}
						variant={isDestructive ? 'danger' : 'primary'}
						onPress={() => closeDialog(true)}
					/>
					{cancelLabel !== null && (
						<Button
							label={cancelLabel}
							variant='secondary'
							onPress={() => closeDialog(false)}
						/>
					)}
				</View>
			</View>
		</Appear>
	)
}
