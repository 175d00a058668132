import { buildApiOnlyCases, describeRules } from '@tests/support/rules/describe-rules'

describeRules(
	buildApiOnlyCases([
		'posts/{postId}',
		'posts/{postId}/comments/{commentId}',
		'posts/{postId}/likes/{userId}',
		'clubs/{clubId}',
		'clubs/{clubId}/clubMembers/{userId}',
		'reports/{reportId}',
		'reportCases/{caseId}',
		'postingBans/{userId}'
	])
)
