import { defineStrings } from '../i18n/define-strings'

export const membersErrors = defineStrings({
	en: {
		'last-moderator':
			'Wardroom needs at least one moderator. Make someone else a moderator first.',
		'email-in-use': 'Another account uses this address. That account must be deleted first.',
		'adjustment-zero': 'Enter a number other than 0.'
	},
	ko: {
		'last-moderator':
			'운영자가 한 명 이상 있어야 해요. 먼저 다른 회원을 운영자로 지정해 주세요.',
		'email-in-use': '다른 계정에서 쓰고 있는 주소예요. 그 계정을 먼저 삭제해야 해요.',
		'adjustment-zero': '0이 아닌 숫자를 입력해 주세요.'
	}
})
