import { defineStrings } from '../i18n/define-strings'

export const moderationStrings = defineStrings({
	en: {
		report: 'Report',
		targets: {
			message: 'Message',
			profile: 'Profile',
			post: 'Post',
			comment: 'Comment',
			club: 'Club',
			posting: 'Job posting'
		},
		reasons: {
			privacy: 'Exposes personal details',
			harassment: 'Harassment or abuse',
			misinformation: 'False or misleading',
			impersonation: 'Impersonation',
			spam: 'Spam or advertising',
			other: 'Something else'
		},
		status: { open: 'Open', actioned: 'Removed', dismissed: 'Dismissed' },
		sheet: {
			title: 'What is wrong with this?',
			subtitle: 'The author is not told who reported it.',
			messageNotice:
				'This one message will be shown to moderators. The rest of the conversation stays encrypted.',
			note: 'Details',
			submit: 'Send report',
			sent: 'Thank you. A moderator will review it.',
			duplicate: 'You have already reported this.'
		},
		overview: {
			queues: {
				credentials: 'Credentials',
				reports: 'Reports',
				recruiterRequests: 'Recruiter requests',
				deletionRequests: 'Deletion requests'
			},
			oldest: 'Oldest: {{age}}',
			empty: 'Nothing waiting'
		},
		queue: {
			emptyTitle: 'No reports here',
			emptyMessage:
				'New reports are grouped by what they are about, with privacy reports first.',
			reportCount_one: '{{count}} report',
			reportCount_other: '{{count}} reports',
			hidden: 'Hidden',
			photo: 'Photo'
		},
		review: {
			author: 'Author',
			anonymousAuthor: 'Anonymous author',
			unknownAuthor: 'Unknown author',
			content: 'As reported',
			earlierContent: 'Another reported version',
			verified: 'Verified: this is the message that was sent.',
			unverified:
				'Unverified: the message was gone before the report, so this copy could not be checked.',
			ownReport: 'Yours',
			dismiss: 'Dismiss',
			dismissTitle: 'Dismiss these reports?',
			dismissMessage:
				'The content stays, a hidden post is shown again, and these reports never count again.',
			dismissed: 'Reports dismissed',
			remove: 'Remove',
			removeTitle: 'Remove this content?',
			removeMessage: 'It is removed for everyone. This cannot be undone.',
			removeProfileMessage:
				'The photo, affiliation and biography are cleared. The verified name stays.',
			removed: 'Content removed',
			ban: 'Ban author from posting',
			banHint: 'Stops their posts, comments, clubs and job postings without identifying them',
			banDays: '{{dayCount}} days',
			banTitle: 'Ban the author for {{dayCount}} days?',
			banConfirm: 'Ban',
			bannedUntil: 'Banned until {{date}}',
			resolve: 'Identify author',
			resolveHint: 'Your name and reason go in the audit log',
			resolveConfirm: 'Show identity'
		}
	},
	ko: {
		report: '신고',
		targets: {
			message: '메시지',
			profile: '프로필',
			post: '게시글',
			comment: '댓글',
			club: '클럽',
			posting: '채용 공고'
		},
		reasons: {
			privacy: '개인정보 노출',
			harassment: '괴롭힘 또는 욕설',
			misinformation: '허위 정보',
			impersonation: '사칭',
			spam: '스팸 또는 광고',
			other: '기타'
		},
		status: { open: '대기', actioned: '삭제됨', dismissed: '기각됨' },
		sheet: {
			title: '어떤 문제가 있나요?',
			subtitle: '누가 신고했는지는 작성자에게 알리지 않아요.',
			messageNotice:
				'이 메시지 한 건만 운영자에게 공개돼요. 나머지 대화는 계속 암호화돼 있어요.',
			note: '자세한 내용',
			submit: '신고하기',
			sent: '신고를 접수했어요. 운영자가 확인할게요.',
			duplicate: '이미 신고한 내용이에요.'
		},
		overview: {
			queues: {
				credentials: '인증 심사',
				reports: '신고',
				recruiterRequests: '채용 권한 신청',
				deletionRequests: '탈퇴 요청'
			},
			oldest: '가장 오래된 건: {{age}}',
			empty: '대기 중인 건 없음'
		},
		queue: {
			emptyTitle: '신고가 없어요',
			emptyMessage: '새 신고는 대상별로 묶이고 개인정보 신고가 먼저 표시돼요.',
			reportCount_one: '신고 {{count}}건',
			reportCount_other: '신고 {{count}}건',
			hidden: '숨김',
			photo: '사진'
		},
		review: {
			author: '작성자',
			anonymousAuthor: '익명 작성자',
			unknownAuthor: '알 수 없는 작성자',
			content: '신고 당시 내용',
			earlierContent: '신고된 다른 버전',
			verified: '실제로 전송된 메시지와 같은 것을 확인했어요.',
			unverified: '신고 전에 메시지가 사라져 원본과 대조하지 못했어요.',
			ownReport: '내 신고',
			dismiss: '기각',
			dismissTitle: '신고를 기각할까요?',
			dismissMessage:
				'내용은 유지되고 숨겨진 글은 다시 보여요. 이 신고는 다시 집계되지 않아요.',
			dismissed: '신고를 기각했어요',
			remove: '삭제',
			removeTitle: '이 내용을 삭제할까요?',
			removeMessage: '모든 회원에게서 삭제되고 되돌릴 수 없어요.',
			removeProfileMessage: '사진, 소속, 소개를 지워요. 인증된 이름은 유지돼요.',
			removed: '내용을 삭제했어요',
			ban: '작성자 글쓰기 제한',
			banHint: '누구인지 확인하지 않고 글, 댓글, 클럽 개설, 공고 게시를 막아요',
			banDays: '{{dayCount}}일',
			banTitle: '{{dayCount}}일 동안 글쓰기를 제한할까요?',
			banConfirm: '제한',
			bannedUntil: '{{date}}까지 제한됨',
			resolve: '작성자 확인',
			resolveHint: '내 이름과 사유가 감사 로그에 남아요',
			resolveConfirm: '신원 보기'
		}
	}
})
