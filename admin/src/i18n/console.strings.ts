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
		presetReasons: 'Common reasons',
		banLength: 'Length',
		noSelection: {
			title: 'Nothing selected',
			message: 'Choose an item in the list to see it here.'
		},
		shortcuts: {
			credentials: 'J / K next and previous · A approve · R reject',
			reports: 'J / K next and previous · D dismiss · R remove'
		},
		photo: {
			list: 'Photos',
			label: 'Photo {{number}}',
			zoomIn: 'Zoom in (+)',
			zoomOut: 'Zoom out (−)',
			rotate: 'Rotate (T)',
			failed: 'The photo could not be loaded'
		},
		overview: {
			description: 'What is waiting for a moderator.',
			recentActivity: 'Recent activity',
			seeAll: 'See all',
			emptyTitle: 'No activity yet',
			emptyMessage: 'Each decision that a moderator makes appears here.'
		},
		publicDeletion: {
			title: 'Delete your Wardroom account',
			message:
				'Enter the account’s e-mail address. We will send a code to confirm that it is yours, and then show what is deleted.',
			cancellable: 'Changed your mind? Sign in to the app before {{date}} to cancel.'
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
			credentials: '인증 심사',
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
		presetReasons: '자주 쓰는 사유',
		banLength: '기간',
		noSelection: {
			title: '선택한 항목이 없어요',
			message: '목록에서 항목을 선택하면 여기에 보여요.'
		},
		shortcuts: {
			credentials: 'J / K 다음·이전 · A 승인 · R 반려',
			reports: 'J / K 다음·이전 · D 기각 · R 삭제'
		},
		photo: {
			list: '사진',
			label: '사진 {{number}}',
			zoomIn: '확대 (+)',
			zoomOut: '축소 (−)',
			rotate: '회전 (T)',
			failed: '사진을 불러오지 못했어요'
		},
		overview: {
			description: '운영자의 처리를 기다리는 항목이에요.',
			recentActivity: '최근 활동',
			seeAll: '전체 보기',
			emptyTitle: '아직 활동이 없어요',
			emptyMessage: '운영자가 처리한 작업이 여기에 보여요.'
		},
		publicDeletion: {
			title: '워드룸 회원 탈퇴',
			message:
				'가입한 이메일 주소를 입력해 주세요. 인증번호로 본인을 확인한 뒤 삭제되는 항목을 안내해 드려요.',
			cancellable: '마음이 바뀌었다면 {{date}} 전에 앱에 로그인해 취소할 수 있어요.'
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
