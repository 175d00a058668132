import { z } from 'zod'

import type { DomainContract } from '../api/contract'
import { idSchema } from '../id'
import { type FeedImport, type NewsChannelWithFeed, newsChannelInputSchema } from './news-channel'

const channelIdInput = z.object({ channelId: idSchema })

export const newsContract = {
	listNewsChannels: {
		access: 'moderator',
		input: z.object({}),
		output: z.custom<NewsChannelWithFeed[]>()
	},
	saveNewsChannel: {
		access: 'moderator',
		input: channelIdInput.extend({ details: newsChannelInputSchema }),
		output: z.void()
	},
	/** Deletes the channel's articles too. */
	deleteNewsChannel: { access: 'moderator', input: channelIdInput, output: z.void() },
	/** A feed that fails is a result with an `error`, not a rejection. */
	importNewsChannel: {
		access: 'moderator',
		input: channelIdInput,
		output: z.custom<FeedImport>()
	}
} satisfies DomainContract
