import { buildApiOnlyCases, describeRules } from '@tests/support/rules/describe-rules'
import { OWNERS } from '@tests/support/rules/rules-callers'

describeRules({
	'users/{userId}/pointEntries/{entryId}': {
		buildTarget: ({ owner, id }) => ({
			path: `users/${owner.id}/pointEntries/${id}`,
			data: { userId: owner.id, delta: 100, createdAt: 1 }
		}),
		get: OWNERS,
		list: OWNERS
	},
	'users/{userId}, changing pointBalance': {
		buildTarget: ({ owner }) => ({
			path: `users/${owner.id}`,
			data: owner,
			changes: { pointBalance: 1000 }
		}),
		get: OWNERS
	},
	...buildApiOnlyCases(['surveys/{surveyId}', 'surveyResponses/{responseId}'])
})
