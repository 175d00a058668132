import { defineStrings } from '../i18n/define-strings'

export const deletionErrors = defineStrings({
	en: { 'deletion-started': 'The deletion has already begun and cannot be cancelled.' },
	ko: { 'deletion-started': '이미 삭제가 시작돼 취소할 수 없어요.' }
})
