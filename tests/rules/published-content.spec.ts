import { buildApiOnlyCases, describeRules } from '@tests/support/rules/describe-rules'
import { MEMBERS } from '@tests/support/rules/rules-callers'

function buildReadableCase(collectionName) {
	return {
		buildTarget: ({ id }) => ({
			path: `${collectionName}/${id}`,
			data: { title: 'Published' }
		}),
		get: MEMBERS
	}
}

describeRules({
	'events/{eventId}': { ...buildReadableCase('events'), list: MEMBERS },
	'calendarMonths/{month}': buildReadableCase('calendarMonths'),
	'newsChannels/{channelId}': { ...buildReadableCase('newsChannels'), list: MEMBERS },
	'newsItems/{itemId}': { ...buildReadableCase('newsItems'), list: MEMBERS },
	'ads/{adId}': { ...buildReadableCase('ads'), list: MEMBERS },
	...buildApiOnlyCases(['newsFeeds/{channelId}'])
})
