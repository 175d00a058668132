import { type UseQueryResult, useQuery } from '@tanstack/react-query'
import { fromByteArray } from 'base64-js'

import type { ImageAttachment } from '@core/messaging/envelope'
import type { MessageLocator } from '@core/messaging/message'
import { MINUTE_MS } from '@core/time/durations'

import { toJpegDataUri } from '@/libs/image/picked-image'
import { loadMessageImage } from '@/services/messaging/message-image.service'

import { useMessenger } from './useMessenger'

const UNUSED_IMAGE_LIFETIME_MS = 5 * MINUTE_MS

/** The decrypted image stays in memory only, and a whisper's only while it is on screen. */
export function useMessageImageQuery(
	locator: MessageLocator,
	attachment: ImageAttachment,
	isWhisper: boolean
): UseQueryResult<{ uri: string }> {
	const messenger = useMessenger()
	return useQuery({
		queryKey: ['messageImage', locator],
		queryFn: async () => ({
			uri: toJpegDataUri(
				fromByteArray(await loadMessageImage(messenger, locator, attachment))
			)
		}),
		// A failed download stays stale, so that a reconnect retries it.
		staleTime: ({ state }) => (state.data ? 'static' : 0),
		gcTime: isWhisper ? 0 : UNUSED_IMAGE_LIFETIME_MS
	})
}
