import { defineStrings } from '../i18n/define-strings'

export const communityErrors = defineStrings({
	en: {
		'doctors-only': 'Students can take part in the anonymous board and student clubs.',
		'specialty-required': 'Only doctors in this field can post here.',
		'club-membership-required': 'Join the club to post and comment.'
	},
	ko: {
		'doctors-only': '학생은 익명 게시판과 학생 클럽에 참여할 수 있어요.',
		'specialty-required': '해당 진료과 의사만 글을 쓸 수 있어요.',
		'club-membership-required': '클럽에 가입하면 글과 댓글을 쓸 수 있어요.'
	}
})
