import { defineStrings } from '../i18n/define-strings'

export const settingsStrings = defineStrings({
	en: {
		more: {
			points: '{{balance}} points',
			openSurveys_one: '{{count}} survey is open to you',
			openSurveys_other: '{{count}} surveys are open to you',
			noOpenSurveys: 'Earn points by answering surveys',
			news: 'News',
			evaluations: 'Evaluations',
			surveys: 'Surveys',
			activity: 'My activity',
			myPosts: 'My posts',
			myApplications: 'My applications',
			recruiterDashboard: 'Recruiter dashboard',
			recruiterRequest: 'Hire for your hospital',
			settings: 'Settings'
		},
		signOut: {
			title: 'Sign out?',
			message:
				'Drafts, reminders and saved content are removed from this phone. Your messages return when you sign in here again.',
			unsent_one: '{{count}} message has not been sent and will be lost.',
			unsent_other: '{{count}} messages have not been sent and will be lost.',
			unsentPosts_one: '{{count}} post has not been published and will be lost.',
			unsentPosts_other: '{{count}} posts have not been published and will be lost.'
		},
		profile: {
			title: 'Profile',
			changePhoto: 'Change photo',
			addPhoto: 'Add photo',
			removePhoto: 'Remove photo',
			biographyPlaceholder: 'What would you like colleagues to know?',
			verifiedDetails: 'Verified details',
			newCredential: 'Graduated, or gained a specialty?',
			newCredentialDetail: 'Submit a new document. You stay verified meanwhile.',
			credentialPending: 'Your new document is being reviewed. You stay verified meanwhile.',
			credentialRejected: 'Your new document was not approved'
		},
		notifications: {
			title: 'Notifications',
			deniedTitle: 'Notifications are off for Wardroom',
			deniedMessage:
				'The app still works, and updates still appear behind the bell. Allow notifications in system settings to be alerted.',
			privacyNote: 'A notification never shows message text, a name or a hospital.',
			kinds: {
				message: 'Messages',
				comment: 'Comments on my posts',
				reply: 'Replies to my comments',
				postHidden: 'My post is hidden for review',
				applicationStatus: 'Application updates',
				newApplication: 'New applicants',
				credentialDecision: 'Document review results',
				recruiterDecision: 'Recruiter request results'
			}
		},
		privacy: {
			title: 'Privacy and app lock',
			encryptionTitle: 'End-to-end encrypted',
			encryptionMessage:
				'The key to your messages is on this phone only. Nobody else, including Wardroom, can read them.',
			account: 'Account',
			deleteAccountDetail: 'Erase your account and data'
		},
		appLock: {
			title: 'App lock',
			detail: 'Ask for biometrics or the passcode after a minute away',
			unavailable: 'Set a passcode on this phone to use the app lock.',
			offerTitle: 'Lock Wardroom?',
			offerMessage:
				'Clinical photos stay safe if your phone is lost. You unlock with biometrics or the phone’s passcode.',
			offerAccept: 'Turn on',
			offerDecline: 'Not now',
			locked: 'Wardroom is locked',
			unlock: 'Unlock'
		},
		blocked: {
			title: 'Blocked users',
			members: 'Members',
			anonymous: 'Anonymous authors',
			since: 'Blocked {{date}}',
			unblockMember: 'Unblock {{name}}',
			emptyTitle: 'You have not blocked anyone',
			emptyMessage: 'You can block a member from their profile, a conversation or a post.'
		},
		appearance: {
			title: 'Language and theme',
			language: 'Language',
			theme: 'Theme',
			system: 'Follow the device',
			light: 'Light',
			dark: 'Dark'
		},
		about: { title: 'About Wardroom', contact: 'Contact us', version: 'Version {{version}}' }
	},
	ko: {
		more: {
			points: '{{balance}} 포인트',
			openSurveys_one: '참여할 수 있는 설문 {{count}}개',
			openSurveys_other: '참여할 수 있는 설문 {{count}}개',
			noOpenSurveys: '설문에 참여하면 포인트를 드려요',
			news: '뉴스',
			evaluations: '병원 평가',
			surveys: '설문',
			activity: '내 활동',
			myPosts: '내가 쓴 글',
			myApplications: '지원 현황',
			recruiterDashboard: '채용 관리',
			recruiterRequest: '우리 병원 채용 시작하기',
			settings: '설정'
		},
		signOut: {
			title: '로그아웃할까요?',
			message:
				'임시 저장한 글, 일정 알림, 저장된 콘텐츠가 이 휴대폰에서 삭제돼요. 메시지는 여기서 다시 로그인하면 볼 수 있어요.',
			unsent_one: '아직 보내지 못한 메시지 {{count}}개가 사라져요.',
			unsent_other: '아직 보내지 못한 메시지 {{count}}개가 사라져요.',
			unsentPosts_one: '아직 올리지 못한 글 {{count}}개가 사라져요.',
			unsentPosts_other: '아직 올리지 못한 글 {{count}}개가 사라져요.'
		},
		profile: {
			title: '프로필',
			changePhoto: '사진 변경',
			addPhoto: '사진 추가',
			removePhoto: '사진 삭제',
			biographyPlaceholder: '동료에게 나를 소개해 보세요',
			verifiedDetails: '인증된 정보',
			newCredential: '졸업했거나 전문의가 되셨나요?',
			newCredentialDetail: '새 서류를 제출하세요. 심사 중에도 인증은 유지돼요.',
			credentialPending: '새 서류를 심사하고 있어요. 그동안에도 인증은 유지돼요.',
			credentialRejected: '새 서류가 반려됐어요'
		},
		notifications: {
			title: '알림',
			deniedTitle: '워드룸 알림이 꺼져 있어요',
			deniedMessage:
				'앱은 그대로 쓸 수 있고 새 소식은 알림 목록에 쌓여요. 바로 알림을 받으려면 시스템 설정에서 허용해 주세요.',
			privacyNote: '알림에는 메시지 내용, 이름, 병원명이 표시되지 않아요.',
			kinds: {
				message: '메시지',
				comment: '내 글의 댓글',
				reply: '내 댓글의 답글',
				postHidden: '내 글 숨김 처리',
				applicationStatus: '지원 상태 변경',
				newApplication: '새 지원자',
				credentialDecision: '서류 심사 결과',
				recruiterDecision: '채용 권한 심사 결과'
			}
		},
		privacy: {
			title: '개인정보와 앱 잠금',
			encryptionTitle: '종단간 암호화',
			encryptionMessage:
				'메시지를 여는 키는 이 휴대폰에만 있어요. 워드룸을 포함해 누구도 대화를 엿볼 수 없어요.',
			account: '계정',
			deleteAccountDetail: '계정과 데이터를 삭제해요'
		},
		appLock: {
			title: '앱 잠금',
			detail: '1분 넘게 앱을 벗어나면 생체 인증이나 암호를 확인해요',
			unavailable: '앱 잠금을 쓰려면 휴대폰에 화면 잠금을 먼저 설정해 주세요.',
			offerTitle: '워드룸을 잠글까요?',
			offerMessage:
				'휴대폰을 잃어버려도 임상 사진을 지킬 수 있어요. 생체 인증이나 휴대폰 암호로 열 수 있어요.',
			offerAccept: '잠금 켜기',
			offerDecline: '나중에',
			locked: '워드룸이 잠겨 있어요',
			unlock: '잠금 해제'
		},
		blocked: {
			title: '차단 목록',
			members: '회원',
			anonymous: '익명 작성자',
			since: '{{date}} 차단',
			unblockMember: '{{name}} 차단 해제',
			emptyTitle: '차단한 회원이 없어요',
			emptyMessage: '프로필, 대화방, 게시글에서 회원을 차단할 수 있어요.'
		},
		appearance: {
			title: '언어와 테마',
			language: '언어',
			theme: '테마',
			system: '기기 설정 따르기',
			light: '라이트',
			dark: '다크'
		},
		about: { title: '워드룸 정보', contact: '문의하기', version: '버전 {{version}}' }
	}
})
