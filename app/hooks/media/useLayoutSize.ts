import { useState } from 'react'
import type { LayoutChangeEvent } from 'react-native'

import type { Size } from '@/libs/image/geometry'

/** `size` is null until the view that has `onLayout` is measured. */
export function useLayoutSize(): {
	size: Size | null
	onLayout: (event: LayoutChangeEvent) => void
} {
	const [size, setSize] = useState<Size | null>(null)
	return {
		size,
		onLayout: ({ nativeEvent: { layout } }) =>
			setSize({ width: layout.width, height: layout.height })
	}
}
