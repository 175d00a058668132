import { defineStrings } from '../i18n/define-strings'

export const accountStrings = defineStrings({
	en: {
		signOut: 'Sign out',
		deleteAccount: 'Delete account',
		moderatorTools: 'Moderation',
		startFailed: 'Wardroom could not start',
		tabs: {
			messages: 'Messages',
			community: 'Community',
			jobs: 'Jobs',
			calendar: 'Calendar',
			more: 'More',
			postings: 'Postings'
		},
		signIn: {
			tagline: 'For verified doctors and medical students',
			encrypted: 'Messages are end-to-end encrypted',
			emailTitle: 'Welcome',
			emailMessage: 'Sign in or join with your e-mail. We will send you a one-time code.',
			email: 'E-mail',
			sendCode: 'Send code',
			codeTitle: 'Enter your code',
			codeSentTo: 'We sent six digits to',
			code: 'Six-digit code',
			expiresIn: 'The code expires in {{time}}.',
			expired: 'The code has expired.',
			incompleteCode: 'Enter all six digits.',
			changeEmail: 'Change e-mail',
			resendIn: 'Resend in {{time}}',
			resend: 'Resend code'
		},
		newDevice: {
			title: 'Use Wardroom on this device?',
			message: 'To keep messages private, an account works on one device at a time.',
			otherDevice: 'Your other device is signed out',
			otherDeviceDetail: 'It loses access at once',
			history: 'Earlier messages stay behind',
			historyDetail: 'Only the device that received them has their key',
			kept: 'Everything else comes with you',
			keptDetail: 'Profile, groups, posts, resume and points',
			confirm: 'Use this device'
		},
		deviceReplaced: {
			title: 'Your account moved to another device',
			message:
				'We signed you out and erased the messages on this one. If that was not you, change your e-mail password and sign in again.',
			signIn: 'Sign in again'
		},
		suspended: {
			title: 'Your account is suspended',
			message:
				'You cannot use Wardroom until a moderator restores it. If you think this is a mistake, write to {{contactEmail}}.',
			contact: 'Contact us'
		},
		legal: {
			effectiveDate: 'Effective {{date}}',
			contact: 'Questions and requests: {{contactEmail}}'
		}
	},
	ko: {
		signOut: '로그아웃',
		deleteAccount: '회원 탈퇴',
		moderatorTools: '운영 도구',
		startFailed: '워드룸을 시작하지 못했어요',
		tabs: {
			messages: '메시지',
			community: '커뮤니티',
			jobs: '채용',
			calendar: '캘린더',
			more: '더보기',
			postings: '공고 관리'
		},
		signIn: {
			tagline: '인증된 의사와 의대생만의 공간',
			encrypted: '모든 메시지는 종단간 암호화로 보호돼요',
			emailTitle: '반가워요',
			emailMessage: '이메일로 로그인하거나 가입하세요. 일회용 인증번호를 보내 드려요.',
			email: '이메일',
			sendCode: '인증번호 받기',
			codeTitle: '인증번호를 입력해 주세요',
			codeSentTo: '이 주소로 6자리 번호를 보냈어요:',
			code: '인증번호 6자리',
			expiresIn: '남은 시간 {{time}}',
			expired: '인증번호가 만료됐어요.',
			incompleteCode: '인증번호 6자리를 모두 입력해 주세요.',
			changeEmail: '이메일 변경',
			resendIn: '{{time}} 후 재전송',
			resend: '인증번호 다시 받기'
		},
		newDevice: {
			title: '이 기기에서 워드룸을 사용할까요?',
			message: '메시지를 안전하게 지키기 위해 한 번에 한 기기에서만 사용할 수 있어요.',
			otherDevice: '이전 기기는 로그아웃돼요',
			otherDeviceDetail: '즉시 접속이 차단돼요',
			history: '이전 메시지는 볼 수 없어요',
			historyDetail: '암호 키는 메시지를 받은 기기에만 있어요',
			kept: '나머지는 그대로예요',
			keptDetail: '프로필, 그룹, 게시글, 이력서, 포인트',
			confirm: '이 기기에서 사용'
		},
		deviceReplaced: {
			title: '계정이 다른 기기로 옮겨졌어요',
			message:
				'이 기기에서는 로그아웃되고 메시지가 삭제됐어요. 본인이 아니라면 이메일 비밀번호를 바꾸고 다시 로그인해 주세요.',
			signIn: '다시 로그인'
		},
		suspended: {
			title: '이용이 정지된 계정이에요',
			message:
				'운영자가 정지를 해제할 때까지 워드룸을 사용할 수 없어요. 착오가 있다면 {{contactEmail}} 주소로 문의해 주세요.',
			contact: '문의하기'
		},
		legal: { effectiveDate: '{{date}} 시행', contact: '문의 및 요청: {{contactEmail}}' }
	}
})
