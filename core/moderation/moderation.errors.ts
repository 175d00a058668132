import { defineStrings } from '../i18n/define-strings'

export const moderationErrors = defineStrings({
	en: {
		'report-own-content': 'You cannot report your own content.',
		'report-already-closed': 'Another moderator has already closed these reports.',
		'author-not-resolvable':
			'An author can be identified only for an open report that someone else filed.',
		'author-unknown': 'The author is unknown or has deleted their account.',
		'posting-banned': 'A moderator has paused your posting until {{endDate}}.'
	},
	ko: {
		'report-own-content': '내가 작성한 내용은 신고할 수 없어요.',
		'report-already-closed': '다른 운영자가 이미 처리한 신고예요.',
		'author-not-resolvable':
			'다른 회원이 접수한 신고를 처리할 때에만 작성자를 확인할 수 있어요.',
		'author-unknown': '작성자를 알 수 없거나 이미 탈퇴했어요.',
		'posting-banned': '운영 조치로 {{endDate}}까지 글을 쓸 수 없어요.'
	}
})
