import type { StaffInvitation } from '@core/jobs/staff'

import type { LocalizedMail } from '../notifications/send-user-mail'

// An employer may read a work mailbox, so mail about an application names no hospital, person or status.

export const APPLICATION_STATUS_MAIL: LocalizedMail = {
	en: {
		subject: 'You have an update on Wardroom',
		text: 'There is an update for you. Open your notifications in Wardroom to read it.'
	},
	ko: {
		subject: '[워드룸] 새 소식이 있습니다',
		text: '확인하실 소식이 있습니다. 워드룸 앱의 알림에서 확인해 주세요.'
	}
}

export const NEW_APPLICATION_MAIL: LocalizedMail = {
	en: {
		subject: 'Your Wardroom posting has a new applicant',
		text: 'Someone has applied to one of your postings. Open Wardroom to read their resume.'
	},
	ko: {
		subject: '[워드룸] 새 지원자가 있습니다',
		text: '게시하신 공고에 새 지원자가 있습니다. 워드룸 앱에서 이력서를 확인해 주세요.'
	}
}

export const RECRUITER_APPROVAL_MAIL: LocalizedMail = {
	en: {
		subject: 'You can now recruit on Wardroom',
		text: 'We have approved your request. Open the recruiter dashboard in Wardroom to publish a posting.'
	},
	ko: {
		subject: '[워드룸] 채용 권한이 승인되었습니다',
		text: '신청하신 채용 권한이 승인되었습니다. 워드룸 앱의 채용 관리에서 공고를 올릴 수 있습니다.'
	}
}

export function composeRecruiterDeclineMail(reason: string): LocalizedMail {
	return {
		en: {
			subject: 'We could not approve your recruiter request',
			text: `We could not approve your request for recruiter rights.\n\nReason: ${reason}\n\nYou can send a new request in Wardroom.`
		},
		ko: {
			subject: '[워드룸] 채용 권한 신청이 반려되었습니다',
			text: `신청하신 채용 권한을 승인하지 못했습니다.\n\n사유: ${reason}\n\n워드룸 앱에서 다시 신청할 수 있습니다.`
		}
	}
}

export function composeInvitationMail({ email, hospitalName }: StaffInvitation): LocalizedMail {
	return {
		en: {
			subject: 'You are invited to recruit on Wardroom',
			text: `You can now publish job postings and review applicants for ${hospitalName}.\n\nInstall the Wardroom app and sign in with ${email}.`
		},
		ko: {
			subject: '[워드룸] 채용 담당자로 초대되었습니다',
			text: `이제 ${hospitalName}의 채용 공고를 올리고 지원자를 검토할 수 있습니다.\n\n워드룸 앱을 설치하고 ${email} 주소로 로그인해 주세요.`
		}
	}
}
