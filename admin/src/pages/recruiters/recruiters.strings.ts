import { defineStrings } from '@core/i18n/define-strings'

export const consoleRecruitersStrings = defineStrings({
	en: {
		description: 'Doctors who ask to recruit, and hospital staff whom you invite.',
		doctor: 'Doctor',
		note: 'Note',
		requestedAt: 'Requested',
		staff: {
			title: 'Hospital staff',
			name: 'Name',
			hospital: 'Hospital',
			invitedAt: 'Invited',
			status: { active: 'Active', invited: 'Not signed in yet', inactive: 'No access' },
			emptyTitle: 'No staff yet',
			emptyMessage: 'Invite someone from a hospital’s personnel team to publish its postings.'
		},
		invitation: {
			title: 'Invite staff',
			description:
				'Staff need no licence. They manage their hospital’s postings, and cannot see the community, the directory or messages.',
			language: 'Language of the invitation',
			submit: 'Send invitation',
			sent: 'Invitation sent to {{email}}'
		}
	},
	ko: {
		description: '채용 권한을 신청한 의사와 운영자가 초대한 병원 직원이에요.',
		doctor: '신청자',
		note: '신청 내용',
		requestedAt: '신청일',
		staff: {
			title: '병원 직원',
			name: '이름',
			hospital: '병원',
			invitedAt: '초대일',
			status: { active: '이용 중', invited: '로그인 전', inactive: '권한 없음' },
			emptyTitle: '초대한 직원이 없어요',
			emptyMessage: '병원 인사 담당자를 초대하면 직접 공고를 올릴 수 있어요.'
		},
		invitation: {
			title: '직원 초대',
			description:
				'병원 직원은 면허 인증 없이 소속 병원의 공고를 관리해요. 커뮤니티, 회원 목록, 메시지는 볼 수 없어요.',
			language: '초대 메일 언어',
			submit: '초대 보내기',
			sent: '{{email}} 주소로 초대를 보냈어요'
		}
	}
})
