import { defineStrings } from '../i18n/define-strings'

export const deletionStrings = defineStrings({
	en: {
		now: {
			title: 'Right away',
			detail: 'You are signed out everywhere, and your profile is hidden from other members.'
		},
		later: {
			title: 'On {{date}}',
			detail: 'We delete your account, profile, documents, resume, applications, sent messages, photos and points. Your postings close, and your clubs and groups pass to another member.'
		},
		kept: {
			title: 'What stays',
			detail: 'Survey answers and any posts you leave are no longer linked to you. Named posts read “deleted member”.'
		},
		cancellable: 'Changed your mind? Sign in before {{date}} to cancel.',
		eraseContent: 'Also erase my posts and comments',
		eraseContentDetail: 'Anonymous ones too',
		submit: 'Delete my account',
		confirmTitle: 'Delete your account?',
		confirmMessage: 'After {{date}} it cannot be restored.',
		requested: 'Your account will be deleted on {{date}}',
		pending: {
			title: 'Your account is being deleted',
			message: 'It will be deleted on {{date}}. Cancel before then to keep everything.',
			cancel: 'Cancel deletion',
			cancelled: 'Welcome back. Your account is restored.'
		}
	},
	ko: {
		now: {
			title: '지금 바로',
			detail: '모든 기기에서 로그아웃되고 다른 회원에게 프로필이 보이지 않아요.'
		},
		later: {
			title: '{{date}}',
			detail: '계정, 프로필, 서류, 이력서, 지원 내역, 보낸 메시지, 사진, 포인트를 삭제해요. 채용 공고는 마감되고 클럽과 그룹은 다른 회원에게 넘어가요.'
		},
		kept: {
			title: '남는 정보',
			detail: '설문 응답과 남겨 둔 게시물은 나와의 연결이 끊겨요. 실명 글은 ‘탈퇴한 회원’으로 표시돼요.'
		},
		cancellable: '{{date}} 전에 로그인하면 탈퇴를 취소할 수 있어요.',
		eraseContent: '내 게시글과 댓글도 삭제',
		eraseContentDetail: '익명으로 쓴 글도 포함돼요',
		submit: '탈퇴하기',
		confirmTitle: '정말 탈퇴할까요?',
		confirmMessage: '{{date}} 이후에는 되돌릴 수 없어요.',
		requested: '{{date}}에 계정이 삭제돼요',
		pending: {
			title: '탈퇴가 진행 중이에요',
			message: '{{date}}에 계정이 삭제돼요. 그 전에 취소하면 모든 정보가 그대로 유지돼요.',
			cancel: '탈퇴 취소',
			cancelled: '다시 오신 것을 환영해요. 계정을 복구했어요.'
		}
	}
})
