import type { ViewStyle } from 'react-native'

import type { Rect } from '@/libs/image/geometry'

/** Part of the stored image, so it does not follow the theme. */
export const COVER_COLOR = 'black'

export function getRectStyle({ x, y, width, height }: Rect): ViewStyle {
	return { position: 'absolute', left: x, top: y, width, height }
}
