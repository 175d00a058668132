import { SEOUL_TIME_ZONE } from '@core/time/seoul-date'

import { saveNewsChannel } from '@functions/news/edit-channels'
import { importNewsFeeds } from '@functions/news/import-feeds'
import type { ServerContext } from '@functions/platform/context'

import { PUBLISHERS } from '../feeds/publishers'
import { getLoopbackUrl } from '../ports'
import { loadRequestContext } from '../request-context'
import { SEED_ACCOUNTS } from './seed-accounts'

export async function seedNews(context: ServerContext): Promise<void> {
	const moderatorContext = await loadRequestContext(context, SEED_ACCOUNTS.moderator.id)
	for (const { id, name } of PUBLISHERS) {
		await saveNewsChannel(moderatorContext, {
			channelId: id,
			details: {
				name,
				feedUrl: `${getLoopbackUrl('feeds')}/${id}.xml`,
				timeZone: SEOUL_TIME_ZONE
			}
		})
	}
	await importNewsFeeds(context)
}
