import { defineStrings } from '../../i18n/define-strings'

export const recruitingStrings = defineStrings({
	en: {
		dashboard: {
			title: 'Recruiter dashboard',
			statuses: { open: 'Open', draft: 'Drafts', closed: 'Closed' },
			counts: {
				total: 'Applicants',
				submitted: 'New',
				interview: 'Interview',
				accepted: 'Accepted'
			},
			editedAt: 'Edited {{date}}',
			deadline: 'Deadline {{date}}',
			emptyTitle: 'No postings here yet',
			emptyAction: 'Write a posting',
			emptyMessage:
				'A published posting reaches verified doctors in Jobs and in the calendar.',
			termsTitle: 'Before you start',
			termsMessage:
				'Applicants will send you their personal details. Please read how they may be used.',
			revokedTitle: 'Your recruiter rights have ended',
			revokedMessage:
				'Your postings are closed, and you can no longer see their applicants. If you think that this is a mistake, please write to us.',
			contactSupport: 'Contact Wardroom'
		},
		editor: {
			newTitle: 'New posting',
			editTitle: 'Edit posting',
			title: 'Title',
			titlePlaceholder: 'Hospitalist, days only',
			salaryPlaceholder: '₩15M a month, net',
			bodyPlaceholder: 'The work, hours, on-call duty, requirements and benefits',
			deadlineHint: 'Applications close at 23:59, Korea time.',
			contactHint: 'Every member can see these contact details.',
			saveDraft: 'Save draft',
			draftSaved: 'Draft saved',
			publish: 'Publish',
			published: 'Posting published',
			saveChanges: 'Save changes',
			changesSaved: 'Posting updated',
			deleteDraft: 'Delete draft',
			deleteDraftTitle: 'Delete this draft?',
			draftDeleted: 'Draft deleted'
		},
		applicants: {
			title: 'Applicants',
			copy: 'Copy to a new posting',
			close: 'Close posting',
			closeTitle: 'Close this posting?',
			closeMessage:
				'It leaves Jobs and the calendar, and cannot be reopened. You can still review its applicants.',
			closed: 'Posting closed',
			removedNotice: 'A moderator removed this posting after a report.',
			expiredNotice: 'The deadline has passed. Edit the posting to extend it, or close it.',
			emptyTitle: 'No applicants yet',
			emptyMessage: 'We send you a notification and an e-mail for each application.',
			emptyStatusTitle: 'No applicants with this status',
			showAll: 'Show all applicants'
		},
		review: {
			title: 'Applicant',
			changeStatus: 'Change status',
			finalHint: 'A final decision',
			interviewPlaceholder: 'The date, time and place of the interview',
			note: 'Note to the applicant',
			noteHint: 'The applicant reads it in the app.',
			submit: 'Update and notify',
			finalTitle: 'Mark {{name}} as “{{status}}”?',
			finalMessage: 'We notify the applicant at once, and you cannot change this afterwards.',
			updated: 'Status updated'
		}
	},
	ko: {
		dashboard: {
			title: '채용 관리',
			statuses: { open: '모집 중', draft: '임시 저장', closed: '마감' },
			counts: { total: '지원자', submitted: '신규', interview: '면접', accepted: '합격' },
			editedAt: '{{date}} 수정',
			deadline: '{{date}} 마감',
			emptyTitle: '아직 공고가 없어요',
			emptyAction: '공고 쓰기',
			emptyMessage: '공고를 게시하면 인증된 의사들의 채용 탭과 캘린더에 보여요.',
			termsTitle: '시작하기 전에 확인해 주세요',
			termsMessage: '지원자의 개인정보를 다루게 돼요. 약관과 처리방침을 먼저 읽어 주세요.',
			revokedTitle: '채용 권한이 해제됐어요',
			revokedMessage:
				'공고는 모두 마감됐고 지원자도 더 이상 볼 수 없어요. 착오가 있다면 문의해 주세요.',
			contactSupport: '워드룸에 문의'
		},
		editor: {
			newTitle: '새 공고',
			editTitle: '공고 수정',
			title: '제목',
			titlePlaceholder: '입원전담전문의 (주간 근무)',
			salaryPlaceholder: '월 1,500만 원 (세후)',
			bodyPlaceholder: '업무, 근무 시간, 당직, 자격 요건, 복리후생',
			deadlineHint: '마감일 23:59(한국 시간)까지 지원을 받아요.',
			contactHint: '연락처는 모든 회원에게 공개돼요.',
			saveDraft: '임시 저장',
			draftSaved: '임시 저장했어요',
			publish: '게시하기',
			published: '공고를 게시했어요',
			saveChanges: '변경 내용 저장',
			changesSaved: '공고를 수정했어요',
			deleteDraft: '임시 공고 삭제',
			deleteDraftTitle: '임시 저장한 공고를 삭제할까요?',
			draftDeleted: '임시 공고를 삭제했어요'
		},
		applicants: {
			title: '지원자',
			copy: '복사해서 새 공고 쓰기',
			close: '공고 마감',
			closeTitle: '공고를 마감할까요?',
			closeMessage:
				'채용 탭과 캘린더에서 내려가고 다시 열 수 없어요. 지원자는 계속 검토할 수 있어요.',
			closed: '공고를 마감했어요',
			removedNotice: '신고가 접수되어 운영자가 삭제한 공고예요.',
			expiredNotice: '마감일이 지났어요. 공고를 수정해 기간을 늘리거나 마감해 주세요.',
			emptyTitle: '아직 지원자가 없어요',
			emptyMessage: '지원자가 생기면 알림과 이메일로 알려 드려요.',
			emptyStatusTitle: '이 단계의 지원자가 없어요',
			showAll: '전체 지원자 보기'
		},
		review: {
			title: '지원자 이력서',
			changeStatus: '상태 변경',
			finalHint: '최종 결정이에요',
			interviewPlaceholder: '면접 일시와 장소를 적어 주세요',
			note: '지원자에게 남길 메모',
			noteHint: '지원자가 앱에서 읽을 수 있어요.',
			submit: '변경하고 알리기',
			finalTitle: '{{name}} 님을 {{status}} 처리할까요?',
			finalMessage: '지원자에게 바로 알리고, 이후에는 바꿀 수 없어요.',
			updated: '상태를 변경했어요'
		}
	}
})
