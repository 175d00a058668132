import type { ImageSource } from 'expo-image'

import type { PostImage } from '@core/community/post'

export function toPostImageSource({ path, url }: PostImage): ImageSource {
	return { uri: url, cacheKey: path }
}
