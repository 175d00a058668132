import { type ReactElement, useRef } from 'react'
import { Platform, ScrollView, type ScrollViewProps, TextInput } from 'react-native'

/** Room below the input for its error line. */
const INPUT_CLEARANCE = 32

/** A scroll view that keeps its focused input visible when the keyboard shrinks it or the input grows. */
export function InputScrollView(
	props: Omit<ScrollViewProps, 'onLayout' | 'onContentSizeChange'>
): ReactElement {
	const scrollViewRef = useRef<ScrollView>(null)
	const viewportHeightRef = useRef(0)

	function revealFocusedInput(): void {
		// Android's native scroll view does this itself.
		if (Platform.OS !== 'ios') return
		const container = scrollViewRef.current?.getNativeScrollRef()
		if (!container) return
		// The callback is not called for an input outside `container`.
		TextInput.State.currentlyFocusedInput()?.measureLayout(container, (_x, y, _width, height) =>
			scrollViewRef.current?.scrollTo({
				y: Math.max(0, y + height + INPUT_CLEARANCE - viewportHeightRef.current)
			})
		)
	}

	return (
		<ScrollView
			{...props}
			ref={scrollViewRef}
			onLayout={event => {
				viewportHeightRef.current = event.nativeEvent.layout.height
				revealFocusedInput()
			}}
			onContentSizeChange={revealFocusedInput}
		/>
	)
}
