import { defineStrings } from '../i18n/define-strings'

export const evaluationsErrors = defineStrings({
	en: {
		'evaluation-exists': 'This hospital already has an evaluation for that year and specialty.',
		'evaluation-hospital-unnamed': 'Enter the name of the hospital.'
	},
	ko: {
		'evaluation-exists': '이 병원에는 같은 연도와 전문과목의 평가가 이미 있어요.',
		'evaluation-hospital-unnamed': '병원 이름을 입력해 주세요.'
	}
})
