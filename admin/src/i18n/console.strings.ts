import { defineStrings } from '@core/i18n/define-strings'

export const consoleStrings = defineStrings({
	en: {
		name: 'Admin',
		skipToContent: 'Skip to content',
		seoulTime: 'Seoul time',
		actions: 'Actions',
		status: 'Status',
		auditHint: 'Your name and reason go in the audit log',
		language: 'Language',
		theme: 'Theme',
		themes: { system: 'System', light: 'Light', dark: 'Dark' },
		pages: {
			overview: 'Overview',
			credentials: 'Credentials',
			recruiters: 'Recruiters',
			reports: 'Reports',
			members: 'Members',
			evaluations: 'Evaluations',
			events: 'Events',
			newsChannels: 'News channels',
			surveys: 'Surveys',
			ads: 'Ads',
			deletionRequests: 'Deletion requests',
			auditLog: 'Audit log'
		},
		signIn: {
			title: 'Sign in to the console',
			message:
				'We will e-mail you a one-time code. You stay signed in until you close this tab.'
		},
		refusal: {
			title: 'This console is for moderators',
			message:
				'Your account does not have moderator rights. Everything for members is in the Wardroom app.'
		},
		notFound: {
			title: 'This page does not exist',
			message: 'Check the address, or start again from the first page.',
			action: 'Go to the first page'
		}
	},
	ko: {
		name: '운영 콘솔',
		skipToContent: '본문으로 건너뛰기',
		seoulTime: '한국 시간',
		actions: '작업',
		status: '상태',
		auditHint: '처리한 운영자와 사유가 감사 로그에 남아요',
		language: '언어',
		theme: '테마',
		themes: { system: '시스템', light: '라이트', dark: '다크' },
		pages: {
			overview: '현황',
			credentials: '자격 심사',
			recruiters: '채용 담당자',
			reports: '신고',
			members: '회원',
			evaluations: '수련병원 평가',
			events: '일정',
			newsChannels: '뉴스 채널',
			surveys: '설문',
			ads: '광고',
			deletionRequests: '탈퇴 요청',
			auditLog: '감사 로그'
		},
		signIn: {
			title: '운영 콘솔 로그인',
			message: '이메일로 인증번호를 보내 드려요. 이 탭을 닫으면 로그아웃돼요.'
		},
		refusal: {
			title: '운영자만 이용할 수 있어요',
			message: '이 계정에는 운영자 권한이 없어요. 회원 서비스는 워드룸 앱에서 이용해 주세요.'
		},
		notFound: {
			title: '페이지를 찾을 수 없어요',
			message: '주소를 확인하거나 첫 페이지에서 다시 시작해 주세요.',
			action: '첫 페이지로 가기'
		}
	}
})
