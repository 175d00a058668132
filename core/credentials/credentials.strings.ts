import { defineStrings } from '../i18n/define-strings'

export const credentialsStrings = defineStrings({
	en: {
		reason: 'Reason',
		noSpecialty: 'None',
		numberLabel: { licence: 'Licence number', enrolment: 'Student number' },
		status: { pending: 'Pending', approved: 'Approved', rejected: 'Rejected' },
		form: {
			title: 'Get verified',
			updateTitle: 'Submit a new document',
			introduction:
				'Everyone on Wardroom is a verified doctor or medical student. A moderator checks your document, and we delete the photo as soon as they decide.',
			updateIntroduction:
				'You stay verified with your current role and specialty while we review it.',
			name: 'Real name',
			nameHint: 'As it is written on your document',
			specialtyHint: 'Residents choose their training field',
			noSpecialtyDescription: 'Interns and general practitioners',
			affiliationHint: 'Shown on your profile as self-reported',
			photo: {
				licence: 'Photo of your licence',
				enrolment: 'Photo of your student card or enrolment certificate'
			},
			photoHint: 'Cover your resident registration number before you upload it',
			certificate: 'Specialty or training certificate',
			certificateHint: 'A licence does not state a specialty, so this helps us confirm yours',
			addPhoto: 'Add photo',
			addCertificate: 'Add certificate',
			replacePhoto: 'Replace',
			acceptTerms: 'I agree to the terms of service and the privacy notice',
			submit: 'Submit for review',
			incomplete: 'Some items above need your attention.',
			uploading: 'Uploading your document',
			retrying:
				'The upload was interrupted. We will keep trying, and what you entered is safe.',
			submitted: 'Submitted for review'
		},
		pending: {
			title: {
				licence: 'We are checking your licence',
				enrolment: 'We are checking your enrolment'
			},
			message: 'We will e-mail you as soon as it is reviewed.',
			approvedTitle: 'You are verified',
			approvedMessage: 'Tap Refresh to come in.',
			submitted: 'Submitted',
			underReview: 'Under review',
			reviewed: 'Reviewed',
			welcome: 'Welcome in',
			welcomeDetail: 'Messages, community and jobs',
			lastChecked: 'Last checked at {{time}}'
		},
		rejected: {
			title: 'We could not verify you',
			message: 'Fix what the moderator noted and send it again.',
			resubmit: 'Resubmit'
		},
		review: {
			queueTitle: 'Credentials',
			emptyQueueTitle: 'Nobody is waiting',
			emptyQueueMessage: 'New submissions appear here, oldest first.',
			emptyHistoryTitle: 'No decisions yet',
			title: 'Review',
			submittedAt: 'Submitted',
			firstSubmission: 'first submission',
			laterSubmission: 'submission {{number}}',
			duplicate: {
				approved: 'A verified member already holds this number.',
				pending: 'Another applicant is waiting with the same number.'
			},
			zoomPhoto: 'Zoom photo {{number}}',
			photoDeleted: 'The photo was deleted when this was decided.',
			approve: 'Approve',
			approveTitle: 'Approve {{name}}?',
			approveMessage: 'They get access at once, and the photo is deleted.',
			approved: '{{name}} is approved',
			reject: 'Reject',
			rejectTitle: 'Reject with reason',
			rejectHint: 'The applicant sees this in the app and by e-mail',
			rejected: '{{name}} is rejected'
		},
		presetReasons: {
			unreadable:
				'The photo is blurred or cut off. Please take it again with the whole document in view.',
			mismatch: 'The name or number does not match the document.',
			wrongDocument: 'This is not a licence or a current proof of enrolment.',
			specialty: 'Please add a certificate that shows your specialty or training field.',
			duplicate: 'This number belongs to another account. Please contact us.'
		}
	},
	ko: {
		reason: '사유',
		noSpecialty: '없음',
		numberLabel: { licence: '면허번호', enrolment: '학번' },
		status: { pending: '대기', approved: '승인', rejected: '반려' },
		form: {
			title: '회원 인증',
			updateTitle: '새 서류 제출',
			introduction:
				'워드룸은 인증된 의사와 의대생만 이용할 수 있어요. 서류는 운영자만 확인하고, 심사가 끝나면 사진을 바로 삭제해요.',
			updateIntroduction: '심사하는 동안에도 지금의 인증과 전문과목은 그대로 유지돼요.',
			name: '실명',
			nameHint: '서류에 적힌 이름 그대로 입력해 주세요',
			specialtyHint: '전공의는 수련 중인 과목을 선택해 주세요',
			noSpecialtyDescription: '인턴, 일반의',
			affiliationHint: '프로필에 본인 입력 정보로 표시돼요',
			photo: { licence: '의사 면허증 사진', enrolment: '학생증 또는 재학증명서 사진' },
			photoHint: '주민등록번호는 가린 뒤 올려 주세요',
			certificate: '전문의 자격증 또는 수련 증명서',
			certificateHint: '면허증에는 전문과목이 없어서 함께 올리면 확인이 빨라요',
			addPhoto: '사진 추가',
			addCertificate: '증명서 추가',
			replacePhoto: '바꾸기',
			acceptTerms: '이용약관과 개인정보 처리방침에 동의합니다',
			submit: '심사 요청',
			incomplete: '표시된 항목을 확인해 주세요.',
			uploading: '서류를 올리고 있어요',
			retrying: '업로드가 중단돼 다시 시도하고 있어요. 입력한 내용은 그대로 있어요.',
			submitted: '심사를 요청했어요'
		},
		pending: {
			title: { licence: '면허를 확인하고 있어요', enrolment: '재학 여부를 확인하고 있어요' },
			message: '심사가 끝나면 바로 이메일로 알려 드릴게요.',
			approvedTitle: '인증이 완료됐어요',
			approvedMessage: '새로고침을 눌러 시작하세요.',
			submitted: '제출 완료',
			underReview: '심사 중',
			reviewed: '심사 완료',
			welcome: '이용 시작',
			welcomeDetail: '메시지, 커뮤니티, 채용',
			lastChecked: '마지막 확인 {{time}}'
		},
		rejected: {
			title: '인증하지 못했어요',
			message: '아래 사유를 확인하고 다시 제출해 주세요.',
			resubmit: '다시 제출'
		},
		review: {
			queueTitle: '인증 심사',
			emptyQueueTitle: '기다리는 신청이 없어요',
			emptyQueueMessage: '새 신청은 오래된 순서로 여기에 표시돼요.',
			emptyHistoryTitle: '처리한 신청이 없어요',
			title: '서류 심사',
			submittedAt: '제출 일시',
			firstSubmission: '첫 제출',
			laterSubmission: '{{number}}번째 제출',
			duplicate: {
				approved: '이미 같은 번호로 인증한 회원이 있어요.',
				pending: '같은 번호로 심사를 기다리는 신청자가 있어요.'
			},
			zoomPhoto: '사진 {{number}} 확대',
			photoDeleted: '심사가 끝나 사진을 삭제했어요.',
			approve: '승인하기',
			approveTitle: '{{name}} 님을 승인할까요?',
			approveMessage: '바로 이용할 수 있게 되고 사진은 삭제돼요.',
			approved: '{{name}} 님을 승인했어요',
			reject: '반려하기',
			rejectTitle: '사유를 적어 반려',
			rejectHint: '신청자에게 앱과 이메일로 전달돼요',
			rejected: '{{name}} 님의 신청을 반려했어요'
		},
		presetReasons: {
			unreadable: '사진이 흐리거나 잘렸습니다. 서류 전체가 보이도록 다시 찍어 주세요.',
			mismatch: '입력한 이름 또는 번호가 서류와 다릅니다.',
			wrongDocument: '면허증 또는 유효한 재학 증빙 서류가 아닙니다.',
			specialty: '전문과목이나 수련 과목을 확인할 수 있는 증명서를 함께 올려 주세요.',
			duplicate: '다른 계정에서 사용 중인 번호입니다. 운영팀에 문의해 주세요.'
		}
	}
})
