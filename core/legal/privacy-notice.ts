import type { LegalDocument } from './legal-document'

export const PRIVACY_NOTICE: LegalDocument = {
	en: {
		title: 'Privacy notice',
		sections: [
			{
				heading: 'What we collect, and why',
				body: 'To sign you in and verify you: your e-mail address, name, role, school or specialty, licence or student number, and a photo of your document. To provide the features you choose: your profile, posts, resume, applications, survey answers and points. To limit abuse: a keyed hash of your IP address, for about two hours.'
			},
			{
				heading: 'What we cannot read',
				body: 'Messages and their images are end-to-end encrypted. We can see who is in a conversation, when messages were sent, and group names. If you report a message, that one message is shown to moderators.'
			},
			{
				heading: 'Who sees it',
				body: 'Members see your name, role, specialty or school, and what you add to your profile. Only moderators see your e-mail address, number and document. A hospital receives your resume only when you agree to send it. Survey results are shared without identities. Advertisers receive no personal data.'
			},
			{
				heading: 'Anonymous posts',
				body: 'We store who wrote an anonymous post, and never send that to other members. A moderator can look it up only for an open report, with a written reason that is recorded.'
			},
			{
				heading: 'How long we keep it',
				body: 'The photo of your document is deleted when it has been reviewed. A whisper is deleted when its timer ends. Notifications are deleted after 30 days. Everything else is kept until you delete it or your account.'
			},
			{
				heading: 'Deleting your account',
				body: 'A request signs you out and hides your profile at once. After 7 days we delete your account, documents, resume, applications, sent messages and points. Posts that you choose to leave, and survey answers, are no longer linked to you. Sign in within those 7 days to cancel.'
			},
			{
				heading: 'Who processes it for us',
				body: 'Google Firebase stores the data in Seoul. Its sign-in service runs in the United States and receives a random account id and your IP address. Our e-mail provider delivers codes and notices. Data is encrypted in transit.'
			},
			{
				heading: 'Your rights',
				body: 'You can ask to see, correct or delete your data, or to stop its processing. You may decline to give the required items, but we cannot verify you without them.'
			}
		]
	},
	ko: {
		title: '개인정보 처리방침',
		sections: [
			{
				heading: '수집 항목과 목적',
				body: '로그인과 회원 인증을 위해 이메일 주소, 이름, 회원 구분, 학교 또는 전문과목, 면허번호 또는 학번, 서류 사진을 수집합니다. 회원이 선택한 기능을 제공하기 위해 프로필, 게시물, 이력서, 지원 내역, 설문 응답, 포인트를 처리합니다. 부정 이용을 막기 위해 IP 주소의 해시값을 약 2시간 보관합니다.'
			},
			{
				heading: '워드룸이 읽을 수 없는 정보',
				body: '메시지와 사진은 종단간 암호화됩니다. 대화 참여자, 전송 시각, 그룹 이름은 서버에서 알 수 있습니다. 메시지를 신고하면 그 메시지 한 건만 운영자에게 공개됩니다.'
			},
			{
				heading: '공개 범위',
				body: '다른 회원에게는 이름, 회원 구분, 전문과목 또는 학교, 직접 입력한 프로필이 보입니다. 이메일 주소, 번호, 서류는 운영자만 볼 수 있습니다. 이력서는 회원이 동의한 병원에만 전달됩니다. 설문 결과는 응답자 정보 없이 제공하며 광고주에게는 개인정보를 제공하지 않습니다.'
			},
			{
				heading: '익명 게시물',
				body: '익명 게시물의 작성자 정보는 서버에만 저장하고 다른 회원에게 전송하지 않습니다. 운영자는 처리 중인 신고가 있을 때에만 사유를 기록하고 작성자를 확인할 수 있습니다.'
			},
			{
				heading: '보유 기간',
				body: '서류 사진은 심사가 끝나면, 위스퍼는 타이머가 끝나면, 알림은 30일이 지나면 삭제합니다. 그 밖의 정보는 회원이 삭제하거나 탈퇴할 때까지 보관합니다.'
			},
			{
				heading: '회원 탈퇴',
				body: '탈퇴를 요청하면 즉시 로그아웃되고 프로필이 숨겨집니다. 7일 뒤에 계정, 서류, 이력서, 지원 내역, 보낸 메시지, 포인트를 삭제합니다. 남기기로 한 게시물과 설문 응답은 회원과의 연결을 끊습니다. 7일 안에 로그인하면 탈퇴를 취소할 수 있습니다.'
			},
			{
				heading: '처리 위탁과 국외 이전',
				body: '데이터는 Google Firebase의 서울 리전에 저장합니다. 미국에서 운영되는 Firebase 로그인 서비스에는 임의의 계정 식별자와 IP 주소가 전달됩니다. 인증번호와 안내 메일은 메일 발송 업체를 통해 보냅니다. 모든 통신은 암호화됩니다.'
			},
			{
				heading: '회원의 권리',
				body: '회원은 개인정보의 열람, 정정, 삭제, 처리 정지를 요구할 수 있습니다. 필수 항목의 수집을 거부할 수 있으나 이 경우 회원 인증을 받을 수 없습니다.'
			}
		]
	}
}
