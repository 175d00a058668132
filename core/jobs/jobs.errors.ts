import { defineStrings } from '../i18n/define-strings'

export const jobsErrors = defineStrings({
	en: {
		'already-applied': 'Already applied',
		'posting-closed': 'This posting is closed.',
		'deadline-passed': 'The deadline has passed.',
		'own-posting': 'This is your own posting.',
		'recruiter-unavailable': 'This posting is not taking applications at the moment.',
		'posting-already-published': 'This posting has already been published.',
		'deadline-out-of-range': 'Choose a deadline between today and a year from now.',
		'resume-incomplete': 'Complete and save your resume before you apply.',
		'resume-period-reversed': 'The end cannot be before the start.',
		'phone-number-invalid': 'Enter the number with its area code, such as 010-1234-5678.',
		'application-status-changed': 'The status of this application has changed. Check it again.',
		'recruiter-doctor-required':
			'Recruiter rights are for verified doctors with an active account.',
		'recruiter-already-granted': 'This account already has recruiter rights.',
		'recruiter-request-pending': 'Your previous request is still being reviewed.',
		'recruiter-request-decided': 'Another moderator has already decided this request.',
		'staff-email-in-use':
			'This address belongs to a member, to an inactive account or to the staff of another hospital.'
	},
	ko: {
		'already-applied': '이미 지원했어요',
		'posting-closed': '마감된 공고예요.',
		'deadline-passed': '지원 기간이 끝났어요.',
		'own-posting': '내가 올린 공고예요.',
		'recruiter-unavailable': '지금은 지원을 받지 않는 공고예요.',
		'posting-already-published': '이미 게시한 공고예요.',
		'deadline-out-of-range': '마감일은 오늘부터 1년 이내로 정해 주세요.',
		'resume-incomplete': '이력서를 작성하고 저장한 뒤에 지원해 주세요.',
		'resume-period-reversed': '종료 시기는 시작 시기보다 빠를 수 없어요.',
		'phone-number-invalid': '010-1234-5678처럼 앞자리까지 입력해 주세요.',
		'application-status-changed': '지원 상태가 바뀌었어요. 다시 확인해 주세요.',
		'recruiter-doctor-required': '채용 권한은 이용 중인 의사 회원만 받을 수 있어요.',
		'recruiter-already-granted': '이미 채용 권한이 있는 계정이에요.',
		'recruiter-request-pending': '먼저 보낸 신청을 심사하고 있어요.',
		'recruiter-request-decided': '다른 운영자가 이미 처리한 신청이에요.',
		'staff-email-in-use': '회원이나 다른 병원의 담당자가 쓰고 있거나, 이용이 중지된 주소예요.'
	}
})
