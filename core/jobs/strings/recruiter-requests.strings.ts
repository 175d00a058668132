import { defineStrings } from '../../i18n/define-strings'

export const recruiterRequestsStrings = defineStrings({
	en: {
		requestStatus: { pending: 'Pending', approved: 'Approved', declined: 'Declined' },
		request: {
			title: 'Recruiter rights',
			introTitle: 'Hire for your hospital',
			introMessage:
				'Publish postings and review applicants from your phone. A moderator first confirms that you recruit for the hospital.',
			hospitalName: 'Hospital',
			hospitalHint: 'Your postings appear under this name.',
			note: 'Your position',
			notePlaceholder: 'Head of surgery. Personnel can confirm on 02-123-4567.',
			noteHint: 'Say how a moderator can confirm it.',
			requestedAt: 'Requested',
			submit: 'Send request',
			submitted: 'Request sent',
			pendingTitle: 'We are reviewing your request',
			pendingMessage: 'You will get a notification and an e-mail with the decision.',
			declinedTitle: 'Your last request was declined',
			grantedTitle: 'You have recruiter rights',
			grantedMessage: 'You can publish postings and review applicants for {{hospitalName}}.',
			openDashboard: 'Open the dashboard',
			doctorsOnlyTitle: 'Recruiting is for doctors',
			doctorsOnlyMessage:
				'You can ask for recruiter rights once your medical licence is verified.'
		},
		requestQueue: {
			title: 'Recruiter requests',
			recruitsFor: 'Recruits for',
			affiliationDiffers: 'Not the affiliation on their profile',
			approve: 'Approve',
			approveTitle: 'Let {{name}} recruit?',
			approveMessage: 'They can publish postings and receive resumes as {{hospitalName}}.',
			approved: '{{name}} can now recruit',
			decline: 'Decline',
			declineTitle: 'Decline this request',
			declineHint: 'The doctor reads this in the app and in an e-mail.',
			declined: 'Request declined',
			presetReasons: {
				unconfirmed: 'We could not confirm that you recruit for this hospital.',
				hospitalName: 'Please give the hospital’s full registered name.'
			},
			emptyTitle: 'No requests are waiting',
			emptyMessage: 'Doctors who ask to recruit appear here.',
			emptyHistoryTitle: 'No decisions yet'
		}
	},
	ko: {
		requestStatus: { pending: '대기', approved: '승인', declined: '반려' },
		request: {
			title: '채용 권한',
			introTitle: '우리 병원 채용을 시작해 보세요',
			introMessage:
				'휴대폰에서 공고를 올리고 지원자를 검토할 수 있어요. 먼저 운영자가 채용 담당자인지 확인해요.',
			hospitalName: '병원',
			hospitalHint: '공고가 이 이름으로 게시돼요.',
			note: '직책',
			notePlaceholder: '외과 과장입니다. 인사팀(02-123-4567)에서 확인할 수 있습니다.',
			noteHint: '운영자가 확인할 방법도 함께 적어 주세요.',
			requestedAt: '신청일',
			submit: '권한 신청',
			submitted: '신청을 보냈어요',
			pendingTitle: '신청을 심사하고 있어요',
			pendingMessage: '결과가 나오면 알림과 이메일로 알려 드려요.',
			declinedTitle: '지난 신청이 반려됐어요',
			grantedTitle: '채용 권한이 있어요',
			grantedMessage: '{{hospitalName}}의 공고를 올리고 지원자를 검토할 수 있어요.',
			openDashboard: '채용 관리 열기',
			doctorsOnlyTitle: '의사 회원만 신청할 수 있어요',
			doctorsOnlyMessage: '의사 면허를 인증하면 채용 권한을 신청할 수 있어요.'
		},
		requestQueue: {
			title: '채용 권한 신청',
			recruitsFor: '채용 병원',
			affiliationDiffers: '프로필의 소속과 달라요',
			approve: '승인',
			approveTitle: '{{name}} 님에게 채용 권한을 줄까요?',
			approveMessage: '{{hospitalName}} 이름으로 공고를 올리고 이력서를 받을 수 있어요.',
			approved: '{{name}} 님에게 채용 권한을 줬어요',
			decline: '반려',
			declineTitle: '신청 반려',
			declineHint: '신청자에게 앱과 이메일로 전달돼요.',
			declined: '신청을 반려했어요',
			presetReasons: {
				unconfirmed: '해당 병원의 채용 담당자인지 확인하지 못했어요.',
				hospitalName: '병원의 정식 명칭을 적어 주세요.'
			},
			emptyTitle: '대기 중인 신청이 없어요',
			emptyMessage: '채용 권한을 신청한 의사가 여기에 보여요.',
			emptyHistoryTitle: '아직 처리한 신청이 없어요'
		}
	}
})
