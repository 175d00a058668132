import { defineStrings } from '../i18n/define-strings'

export const directoryStrings = defineStrings({
	en: {
		roles: { doctor: 'Doctor', student: 'Medical student', staff: 'Hospital staff' },
		deletedMember: 'deleted member',
		unavailableMember: 'unavailable member',
		verified: 'Verified',
		selfReported: 'Self-reported',
		fields: {
			role: 'Role',
			specialty: 'Specialty',
			school: 'School',
			affiliation: 'Affiliation',
			biography: 'About'
		},
		search: {
			placeholder: 'Name, specialty or hospital',
			recent: 'Recent',
			allMembers: 'All members',
			emptyTitle: 'No members found',
			emptyMessage:
				'Try the start of a name, its initial consonants (ㄱㅅㅇ), a specialty or a hospital.'
		},
		profile: {
			title: 'Profile',
			message: 'Message',
			goneTitle: 'This member is not available',
			goneMessage: 'They are no longer in the Wardroom directory.'
		},
		block: {
			block: 'Block',
			unblock: 'Unblock',
			title: 'Block {{name}}?',
			message:
				'They cannot message you or add you to a group, and you will not see what they post under their name. We do not tell them.',
			blocked: 'Blocked',
			unblocked: 'Unblocked',
			notice: 'You have blocked this member.'
		}
	},
	ko: {
		roles: { doctor: '의사', student: '의대생', staff: '병원 채용 담당자' },
		deletedMember: '탈퇴한 회원',
		unavailableMember: '볼 수 없는 회원',
		verified: '인증됨',
		selfReported: '본인 입력',
		fields: {
			role: '구분',
			specialty: '전문과목',
			school: '학교',
			affiliation: '소속',
			biography: '소개'
		},
		search: {
			placeholder: '이름, 전문과목, 병원',
			recent: '최근 대화',
			allMembers: '전체 회원',
			emptyTitle: '찾는 회원이 없어요',
			emptyMessage: '이름이나 초성(ㄱㅅㅇ), 전문과목, 병원 이름으로 검색해 보세요.'
		},
		profile: {
			title: '프로필',
			message: '메시지 보내기',
			goneTitle: '볼 수 없는 회원이에요',
			goneMessage: '지금은 워드룸 회원 목록에 없어요.'
		},
		block: {
			block: '차단',
			unblock: '차단 해제',
			title: '{{name}} 님을 차단할까요?',
			message:
				'상대방은 메시지를 보내거나 그룹에 초대할 수 없고, 실명으로 쓴 글도 보이지 않아요. 차단 사실은 알리지 않아요.',
			blocked: '차단했어요',
			unblocked: '차단을 해제했어요',
			notice: '차단한 회원이에요.'
		}
	}
})
