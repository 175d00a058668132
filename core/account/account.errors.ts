import { defineStrings } from '../i18n/define-strings'

export const accountErrors = defineStrings({
	en: {
		'code-incorrect': 'That code is not right. Tries left: {{remainingAttemptCount}}.',
		'code-expired': 'That code has expired. Ask for a new one.',
		'code-attempts-exhausted': 'Too many wrong tries. Ask for a new code.',
		'mail-unavailable': 'We could not send the e-mail. Please try again.',
		'device-already-registered': 'Another device is using this account.',
		'device-not-registered': 'This device is not set up yet. Please try again.',
		'secure-storage-unavailable':
			'We could not open this phone’s secure storage. Unlock the phone and try again. Nothing was lost.',
		'credential-already-pending': 'Your previous submission is still being reviewed.',
		'credential-already-decided': 'Another moderator has already decided this one.',
		'licence-number-invalid': 'Enter the number on your licence: up to six digits.',
		'terms-not-accepted': 'Please agree to continue.',
		'photo-required': 'Add a photo of your document.'
	},
	ko: {
		'code-incorrect':
			'인증번호가 맞지 않아요. {{remainingAttemptCount}}번 더 입력할 수 있어요.',
		'code-expired': '인증번호가 만료됐어요. 새 번호를 받아 주세요.',
		'code-attempts-exhausted': '입력 횟수를 초과했어요. 새 번호를 받아 주세요.',
		'mail-unavailable': '메일을 보내지 못했어요. 다시 시도해 주세요.',
		'device-already-registered': '다른 기기에서 이 계정을 사용하고 있어요.',
		'device-not-registered': '기기 등록이 끝나지 않았어요. 다시 시도해 주세요.',
		'secure-storage-unavailable':
			'휴대폰의 보안 저장소를 열지 못했어요. 잠금을 해제하고 다시 시도해 주세요. 데이터는 그대로 있어요.',
		'credential-already-pending': '먼저 제출한 서류를 심사하고 있어요.',
		'credential-already-decided': '다른 운영자가 이미 처리했어요.',
		'licence-number-invalid': '면허증에 적힌 번호를 6자리 이내로 입력해 주세요.',
		'terms-not-accepted': '계속하려면 동의가 필요해요.',
		'photo-required': '서류 사진을 첨부해 주세요.'
	}
})
