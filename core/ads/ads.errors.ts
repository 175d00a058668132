import { defineStrings } from '../i18n/define-strings'

export const adsErrors = defineStrings({
	en: { 'ad-ends-before-start': 'The last day cannot be before the first day.' },
	ko: { 'ad-ends-before-start': '종료일은 시작일보다 빠를 수 없어요.' }
})
