import { defineStrings } from '../i18n/define-strings'

export const commonErrors = defineStrings({
	en: {
		offline: 'You are offline. Connect and try again.',
		unavailable: 'We could not reach Wardroom. Check your connection and try again.',
		internal: 'Something went wrong. Please try again.',
		unauthenticated: 'Please sign in again.',
		'session-revoked': 'This sign-in has ended. Please sign in again.',
		'device-replaced': 'Your account is now used on another device.',
		'permission-denied': 'Your account does not have access to this.',
		'invalid-input': 'Some of what you entered is not valid. Check it and try again.',
		'not-found': 'This is no longer available.',
		conflict: 'This was changed a moment ago. Refresh and try again.',
		'already-saved':
			'Your first attempt was saved after all, without these changes. Go back to see it.',
		'rate-limited':
			'You have reached the limit of {{maxCount}}. Try again in {{retryAfterMinutes}} min.'
	},
	ko: {
		offline: '오프라인 상태예요. 인터넷에 연결한 뒤 다시 시도해 주세요.',
		unavailable: '워드룸에 연결하지 못했어요. 네트워크를 확인하고 다시 시도해 주세요.',
		internal: '문제가 생겼어요. 다시 시도해 주세요.',
		unauthenticated: '다시 로그인해 주세요.',
		'session-revoked': '로그인이 만료됐어요. 다시 로그인해 주세요.',
		'device-replaced': '다른 기기에서 이 계정을 사용하고 있어요.',
		'permission-denied': '이 계정에는 접근 권한이 없어요.',
		'invalid-input': '입력한 내용을 확인하고 다시 시도해 주세요.',
		'not-found': '더 이상 볼 수 없는 항목이에요.',
		conflict: '방금 내용이 바뀌었어요. 새로고침한 뒤 다시 시도해 주세요.',
		'already-saved':
			'처음 보낸 내용이 이미 저장돼서, 바꾼 내용은 반영되지 않았어요. 이전 화면에서 확인해 주세요.',
		'rate-limited':
			'최대 {{maxCount}}회까지 가능해요. {{retryAfterMinutes}}분 뒤에 다시 시도해 주세요.'
	}
})
