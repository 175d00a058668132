import type { LocalizedMail } from '../notifications/send-user-mail'

export function appendReason({ en, ko }: LocalizedMail, reason: string): LocalizedMail {
	return {
		en: { ...en, text: `${en.text}\n\nReason: ${reason}` },
		ko: { ...ko, text: `${ko.text}\n\n사유: ${reason}` }
	}
}

export const SUSPENSION_MAIL: LocalizedMail = {
	en: {
		subject: 'Your Wardroom account is suspended',
		text: 'You cannot use Wardroom until a moderator restores your account. If you think this is a mistake, open the app to contact us.'
	},
	ko: {
		subject: '[워드룸] 계정 이용이 정지되었습니다',
		text: '운영자가 정지를 해제할 때까지 워드룸을 이용할 수 없습니다. 이의가 있다면 앱에서 문의해 주세요.'
	}
}

export const RESTORATION_MAIL: LocalizedMail = {
	en: {
		subject: 'Your Wardroom account is restored',
		text: 'A moderator has ended your suspension. You can use Wardroom again.'
	},
	ko: {
		subject: '[워드룸] 이용 정지가 해제되었습니다',
		text: '이제 워드룸을 다시 이용할 수 있습니다.'
	}
}

export const VERIFICATION_REVOKED_MAIL: LocalizedMail = {
	en: {
		subject: 'Your Wardroom verification was withdrawn',
		text: 'A moderator has withdrawn your verification. Open Wardroom to submit your document again.'
	},
	ko: {
		subject: '[워드룸] 자격 인증이 취소되었습니다',
		text: '운영자가 자격 인증을 취소했습니다. 워드룸 앱에서 서류를 다시 제출할 수 있습니다.'
	}
}

export const RECRUITER_REVOKED_MAIL: LocalizedMail = {
	en: {
		subject: 'Your Wardroom recruiter rights have ended',
		text: 'A moderator has removed your recruiter rights and closed your open postings.'
	},
	ko: {
		subject: '[워드룸] 채용 담당자 권한이 해제되었습니다',
		text: '운영자가 채용 담당자 권한을 해제했으며, 진행 중이던 공고는 마감되었습니다.'
	}
}

export const MODERATOR_GRANTED_MAIL: LocalizedMail = {
	en: {
		subject: 'You are now a Wardroom moderator',
		text: 'You can sign in to the moderators’ console with this address.'
	},
	ko: {
		subject: '[워드룸] 운영자로 지정되었습니다',
		text: '이 이메일 주소로 운영 콘솔에 로그인할 수 있습니다.'
	}
}

export const MODERATOR_REVOKED_MAIL: LocalizedMail = {
	en: {
		subject: 'You are no longer a Wardroom moderator',
		text: 'Your moderator rights have ended. The rest of your account is unchanged.'
	},
	ko: {
		subject: '[워드룸] 운영자 권한이 해제되었습니다',
		text: '운영자 권한만 해제되었으며, 계정은 그대로 이용할 수 있습니다.'
	}
}

/** It names neither address, since someone else may now control the previous one. */
export const EMAIL_CHANGED_MAIL: LocalizedMail = {
	en: {
		subject: 'Your Wardroom e-mail address has changed',
		text: 'A moderator has changed the address of your account. Sign in again with the new one.\n\nIf you did not ask for this, contact us at once.'
	},
	ko: {
		subject: '[워드룸] 이메일 주소가 변경되었습니다',
		text: '운영자가 계정의 이메일 주소를 변경했습니다. 새 주소로 다시 로그인해 주세요.\n\n요청한 적이 없다면 바로 문의해 주세요.'
	}
}
