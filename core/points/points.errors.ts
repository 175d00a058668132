import { defineStrings } from '../i18n/define-strings'

export const pointsErrors = defineStrings({
	en: { 'insufficient-points': 'The balance is {{pointBalance}} P and cannot go below 0.' },
	ko: { 'insufficient-points': '잔액 {{pointBalance}} P보다 많이 차감할 수 없어요.' }
})
