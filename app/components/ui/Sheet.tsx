import X from 'lucide-react-native/icons/x'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet, View, useWindowDimensions } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, {
	type SharedValue,
	useAnimatedStyle,
	useSharedValue,
	withTiming
} from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { cn } from '@core/design/cn'

import { useConfirmDiscard } from '@/hooks/useConfirmDiscard'

import { IconButton } from './IconButton'
import { InputScrollView } from './InputScrollView'
import { KeyboardSpacer } from './KeyboardSpacer'
import { Overlay, type OverlayProps } from './Overlay'
import { Text } from './Text'

const TOP_GAP = 32
const DISMISS_DRAG_DISTANCE = 80

interface SheetContent {
	title: string
	subtitle?: string
	/** Fixed above the scrolling body, such as a search field. */
	header?: ReactNode
	/** Fixed below the scrolling body and above the keyboard, such as the submit button. */
	footer?: ReactNode
	/** Takes the full height, for content whose length changes while it is open. */
	isFullHeight?: boolean
	/** Classes of the body, which has `gap-3 px-5` by default. */
	className?: string
	children: ReactNode
}

export interface SheetProps extends SheetContent, Omit<OverlayProps, 'children'> {
	/** Asks "Discard your changes?" before the user's dismissal calls `onClose`. */
	isDirty?: boolean
}

/** A bottom sheet. The scrim, the close button, a downward drag and Android Back call `onClose`. */
export function Sheet({
	isOpen,
	onClose,
	onClosed,
	isDirty = false,
	...content
}: SheetProps): ReactElement {
	const confirmDiscard = useConfirmDiscard()

	async function requestClose(): Promise<void> {
		if (!isDirty || (await confirmDiscard())) onClose()
	}

	return (
		<Overlay isOpen={isOpen} onClose={() => void requestClose()} onClosed={onClosed}>
			{progress => (
				<SheetPanel progress={progress} onClose={() => void requestClose()} {...content} />
			)}
		</Overlay>
	)
}

interface SheetPanelProps extends SheetContent {
	progress: SharedValue<number>
	onClose: () => void
}

function SheetPanel({
	progress,
	onClose,
	title,
	subtitle,
	header,
	footer,
	isFullHeight = false,
	className,
	children
}: SheetPanelProps): ReactElement {
	const { t } = useTranslation()
	const insets = useSafeAreaInsets()
	const panelHeight = useSharedValue(useWindowDimensions().height)
	const dragOffset = useSharedValue(0)
	// In Yoga, one growing descendant stretches a content-sized panel to the full height.
	const growClass = isFullHeight ? 'grow' : 'grow-0'

	const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }))
	const slideStyle = useAnimatedStyle(() => ({
		transform: [{ translateY: (1 - progress.get()) * panelHeight.get() + dragOffset.get() }]
	}))

	const dragGesture = Gesture.Pan()
		.runOnJS(true)
		.activeOffsetY(8)
		.onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
		.onEnd(({ translationY }) => {
			dragOffset.set(withTiming(0))
			if (translationY > DISMISS_DRAG_DISTANCE) onClose()
		})

	return (
		<View
			className='flex-1 justify-end overflow-hidden'
			style={{ paddingTop: insets.top + TOP_GAP }}
		>
			<Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
				<Pressable
					aria-hidden
					tabIndex={-1}
					onPress={onClose}
					className='flex-1 bg-black/60'
				/>
			</Animated.View>
			<Animated.View
				onLayout={event => panelHeight.set(event.nativeEvent.layout.height)}
				style={[{ flexShrink: 1, flexGrow: isFullHeight ? 1 : 0 }, slideStyle]}
			>
				<View
					onAccessibilityEscape={onClose}
					className={cn('shrink rounded-t-sheet bg-surface', growClass)}
				>
					<GestureDetector gesture={dragGesture}>
						<View collapsable={false} className='pb-1 pt-2.5'>
							<View className='h-1 w-10 self-center rounded-full bg-border' />
							<View className='flex-row items-center gap-2 pl-5 pr-2.5'>
								<View className='flex-1 gap-0.5 py-1'>
									<Text role='heading' variant='headline' numberOfLines={2}>
										{title}
									</Text>
									{!!subtitle && (
										<Text variant='caption' tone='muted' numberOfLines={3}>
											{subtitle}
										</Text>
									)}
								</View>
								<IconButton
									icon={X}
									variant='plain'
									tone='muted'
									accessibilityLabel={t('close')}
									onPress={onClose}
								/>
							</View>
						</View>
					</GestureDetector>
					{!!header && <View className='px-5 pb-2'>{header}</View>}
					<InputScrollView
						className={growClass}
						alwaysBounceVertical={false}
						keyboardShouldPersistTaps='handled'
						contentContainerClassName={cn('gap-3 px-5 pb-4', className)}
					>
						{children}
					</InputScrollView>
					{!!footer && (
						<View className='gap-2 border-t border-border px-5 py-3'>{footer}</View>
					)}
					<KeyboardSpacer />
				</View>
			</Animated.View>
		</View>
	)
}
