import { getSeoulDate } from '@core/time/seoul-date'

import type { LocalizedMail } from '../notifications/send-user-mail'

export function composeDeletionRequestedMail(dueAt: number): LocalizedMail {
	const dueDate = getSeoulDate(dueAt)
	return {
		en: {
			subject: 'We received your Wardroom deletion request',
			text: `Your profile is hidden, and your account will be deleted on ${dueDate} (Korean time).\n\nTo keep it, sign in to the app before then and cancel the deletion.`
		},
		ko: {
			subject: '[워드룸] 탈퇴 요청을 접수했습니다',
			text: `프로필을 숨겼으며 계정은 ${dueDate}에 삭제됩니다.\n\n계정을 유지하려면 그 전에 앱에 로그인해 탈퇴를 취소해 주세요.`
		}
	}
}

export const ACCOUNT_DELETED_MAIL: LocalizedMail = {
	en: {
		subject: 'Your Wardroom account has been deleted',
		text: 'We have deleted your Wardroom account and its data, including this e-mail address. This is our last message to you.'
	},
	ko: {
		subject: '[워드룸] 계정이 삭제되었습니다',
		text: '이 이메일 주소를 포함해 워드룸 계정과 데이터를 삭제했습니다. 그동안 이용해 주셔서 감사합니다.'
	}
}
