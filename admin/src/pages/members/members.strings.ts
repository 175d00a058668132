import { defineStrings } from '@core/i18n/define-strings'

export const consoleMembersStrings = defineStrings({
	en: {
		search: 'Name, ㄱㅅㅇ or e-mail',
		filters: {
			all: 'All',
			moderators: 'Moderators',
			recruiters: 'Recruiters',
			suspended: 'Suspended'
		},
		emptyTitle: 'No accounts found',
		emptyMessage: 'Try the start of a name or an address, or another filter.',
		status: {
			none: 'Not registered',
			pending: 'Pending',
			verified: 'Verified',
			rejected: 'Rejected',
			suspended: 'Suspended',
			deleting: 'Being deleted'
		},
		moderator: 'Moderator',
		recruiter: 'Recruiter',
		joinedAt: 'Joined',
		points: 'Points',
		recruitsFor: 'Recruits for',
		manage: 'Manage',
		history: 'Latest moderator actions',
		newEmail: 'New e-mail',
		pointChange: 'Change in points',
		pointChangeHint:
			'A negative number takes points away. The balance is {{balance, number}} P.',
		mailedReasonHint: 'We send them this reason by e-mail',
		ledgerReasonHint: 'They see this in their points history',
		actions: {
			changeMemberEmail: {
				label: 'Change e-mail',
				detail: 'For someone who lost their mailbox. Confirm who is asking first: it signs them out and moves the account.',
				done: 'E-mail changed'
			},
			adjustMemberPoints: {
				label: 'Adjust points',
				detail: 'Add or take away points, with a reason.',
				done: 'Points adjusted'
			},
			grantRecruiterRights: {
				label: 'Make recruiter',
				detail: 'They can publish postings and receive resumes for one hospital.',
				done: 'Recruiter rights granted'
			},
			revokeRecruiterRights: {
				label: 'Remove recruiter rights',
				detail: 'Their open postings close, and they lose access to applicants.',
				done: 'Recruiter rights removed'
			},
			grantModeratorRights: {
				label: 'Make moderator',
				detail: 'They get everything in this console, including members’ documents.',
				done: 'Moderator rights granted'
			},
			revokeModeratorRights: {
				label: 'Remove moderator rights',
				detail: 'They lose this console at once.',
				done: 'Moderator rights removed'
			},
			revokeVerification: {
				label: 'Revoke verification',
				detail: 'For an approval made by mistake. They lose access until a new document is approved.',
				done: 'Verification revoked'
			},
			suspendMember: {
				label: 'Suspend',
				detail: 'They lose access at once, their profile is hidden and their postings close.',
				done: 'Account suspended'
			},
			restoreMember: {
				label: 'Restore',
				detail: 'They get their access and profile back. Closed postings stay closed.',
				done: 'Account restored'
			}
		}
	},
	ko: {
		search: '이름, 초성 또는 이메일',
		filters: {
			all: '전체',
			moderators: '운영자',
			recruiters: '채용 담당자',
			suspended: '정지'
		},
		emptyTitle: '찾는 계정이 없어요',
		emptyMessage: '이름이나 이메일의 앞부분을 입력하거나 필터를 바꿔 보세요.',
		status: {
			none: '가입 전',
			pending: '심사 중',
			verified: '인증됨',
			rejected: '반려됨',
			suspended: '이용 정지',
			deleting: '탈퇴 진행 중'
		},
		moderator: '운영자',
		recruiter: '채용 담당자',
		joinedAt: '가입일',
		points: '포인트',
		recruitsFor: '채용 병원',
		manage: '계정 관리',
		history: '최근 운영 기록',
		newEmail: '새 이메일',
		pointChange: '조정할 포인트',
		pointChangeHint: '차감하려면 음수를 입력해 주세요. 현재 잔액은 {{balance, number}} P예요.',
		mailedReasonHint: '사유는 회원에게 이메일로 전달돼요',
		ledgerReasonHint: '회원의 포인트 내역에 표시돼요',
		actions: {
			changeMemberEmail: {
				label: '이메일 변경',
				detail: '기존 메일을 쓸 수 없는 회원을 위한 기능이에요. 계정이 새 주소로 옮겨지고 로그아웃되니 본인인지 먼저 확인해 주세요.',
				done: '이메일을 변경했어요'
			},
			adjustMemberPoints: {
				label: '포인트 조정',
				detail: '사유와 함께 포인트를 지급하거나 차감해요.',
				done: '포인트를 조정했어요'
			},
			grantRecruiterRights: {
				label: '채용 권한 부여',
				detail: '병원 한 곳의 이름으로 공고를 올리고 이력서를 받을 수 있어요.',
				done: '채용 권한을 부여했어요'
			},
			revokeRecruiterRights: {
				label: '채용 권한 해제',
				detail: '진행 중인 공고가 마감되고 지원자 정보를 볼 수 없게 돼요.',
				done: '채용 권한을 해제했어요'
			},
			grantModeratorRights: {
				label: '운영자 지정',
				detail: '회원 서류 열람을 포함해 콘솔의 모든 기능을 쓸 수 있어요.',
				done: '운영자로 지정했어요'
			},
			revokeModeratorRights: {
				label: '운영자 해제',
				detail: '즉시 콘솔을 이용할 수 없게 돼요.',
				done: '운영자 권한을 해제했어요'
			},
			revokeVerification: {
				label: '인증 취소',
				detail: '잘못 승인했을 때 사용해요. 새 서류가 승인될 때까지 이용할 수 없어요.',
				done: '인증을 취소했어요'
			},
			suspendMember: {
				label: '이용 정지',
				detail: '즉시 이용이 중단되고, 프로필이 숨겨지며 공고가 마감돼요.',
				done: '이용을 정지했어요'
			},
			restoreMember: {
				label: '정지 해제',
				detail: '이용 권한과 프로필이 복구돼요. 마감된 공고는 다시 열리지 않아요.',
				done: '정지를 해제했어요'
			}
		}
	}
})
