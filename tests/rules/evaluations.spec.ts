import { where } from 'firebase/firestore/lite'

import { buildApiOnlyCases, describeRules } from '@tests/support/rules/describe-rules'
import { MEMBERS } from '@tests/support/rules/rules-callers'

describeRules({
	'hospitalEvaluations/{evaluationId}': {
		buildTarget: ({ id }) => ({
			path: `hospitalEvaluations/${id}`,
			data: { isPublished: true },
			constraints: [where('isPublished', '==', true)]
		}),
		get: MEMBERS,
		list: MEMBERS
	},
	'hospitalEvaluations/{evaluationId}, unpublished': {
		buildTarget: ({ id }) => ({
			path: `hospitalEvaluations/${id}`,
			data: { isPublished: false }
		})
	},
	'evaluationYears/{year}': {
		buildTarget: ({ id }) => ({ path: `evaluationYears/${id}`, data: { year: 2026 } }),
		get: MEMBERS,
		list: MEMBERS
	},
	...buildApiOnlyCases(['evaluationImports/{importId}'])
})
