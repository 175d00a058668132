import type { LocalizedMail } from '../notifications/send-user-mail'

export const APPROVAL_MAIL: LocalizedMail = {
	en: {
		subject: 'You are verified on Wardroom',
		text: 'We have approved your document. Open Wardroom to continue.'
	},
	ko: {
		subject: '[워드룸] 인증이 완료되었습니다',
		text: '제출하신 서류가 승인되었습니다. 워드룸 앱을 열어 시작해 보세요.'
	}
}

export function composeRejectionMail(reason: string): LocalizedMail {
	return {
		en: {
			subject: 'We could not verify your Wardroom document',
			text: `We could not approve your document.\n\nReason: ${reason}\n\nOpen Wardroom to submit it again.`
		},
		ko: {
			subject: '[워드룸] 서류를 다시 제출해 주세요',
			text: `제출하신 서류를 승인하지 못했습니다.\n\n사유: ${reason}\n\n워드룸 앱에서 다시 제출할 수 있습니다.`
		}
	}
}
