import type { LegalDocument } from './legal-document'

export const TERMS_OF_SERVICE: LegalDocument = {
	en: {
		title: 'Terms of service',
		sections: [
			{
				heading: 'Who can join',
				body: 'Wardroom is for licensed doctors and enrolled medical students, and for hospital staff whom we invite to recruit. Register under your real name with your own document, and do not share your account.'
			},
			{
				heading: 'Patients come first',
				body: 'Your duty of confidentiality applies here too. Cover names, faces and record numbers before you share an image. Advice from colleagues does not replace your own clinical judgement, and Wardroom is neither a medical record nor an emergency pager.'
			},
			{
				heading: 'What is not allowed',
				body: 'Do not publish anyone’s personal details, compile lists of colleagues, try to identify an anonymous author, harass, defame, impersonate, advertise without permission or post anything unlawful.'
			},
			{
				heading: 'Your content',
				body: 'What you write remains yours. You allow us to store it and show it to the members it is meant for. A post that five members report is hidden until a moderator reviews it.'
			},
			{
				heading: 'Moderation',
				body: 'We may remove content, stop an account from posting or suspend it when these terms are broken. A moderator can identify an anonymous author only to handle a report, and each such look-up is recorded. You can appeal by e-mail.'
			},
			{
				heading: 'Jobs, evaluations and points',
				body: 'Recruiters are responsible for their postings and may use a resume only for the post it was sent for. Hospital evaluations reflect residents’ answers. Points are a survey reward: they cannot be transferred, and they lapse when the account is deleted.'
			},
			{
				heading: 'Your messages',
				body: 'Messages are encrypted with a key that stays on your device. We cannot restore them if you lose or replace it.'
			},
			{
				heading: 'Leaving, and changes',
				body: 'You can delete your account at any time. We announce a change to these terms at least 7 days ahead, or 30 days if it is to your disadvantage. The law of the Republic of Korea applies.'
			}
		]
	},
	ko: {
		title: '이용약관',
		sections: [
			{
				heading: '가입 자격',
				body: '워드룸은 면허를 가진 의사, 재학 중인 의대생, 채용을 위해 초대받은 병원 담당자가 이용할 수 있습니다. 실명과 본인의 서류로 가입해야 하며 계정을 다른 사람과 함께 쓸 수 없습니다.'
			},
			{
				heading: '환자 보호',
				body: '비밀 유지 의무는 워드룸에서도 똑같이 적용됩니다. 사진을 공유하기 전에 이름, 얼굴, 등록번호를 가려 주십시오. 동료의 의견은 본인의 임상 판단을 대신하지 않으며, 워드룸은 의무기록이나 응급 호출 수단이 아닙니다.'
			},
			{
				heading: '금지 행위',
				body: '타인의 개인정보 게시, 동료 명단의 작성과 유포, 익명 작성자를 알아내려는 시도, 괴롭힘, 명예훼손, 사칭, 허가받지 않은 광고, 그 밖의 위법한 게시를 금지합니다.'
			},
			{
				heading: '게시물',
				body: '게시물의 권리는 작성자에게 있습니다. 회원은 워드룸이 게시물을 저장하고 공개 대상 회원에게 보여 주는 것을 허락합니다. 회원 5명이 신고한 글은 운영자가 검토할 때까지 숨겨집니다.'
			},
			{
				heading: '운영 조치',
				body: '약관을 위반하면 게시물 삭제, 글쓰기 제한, 이용 정지 조치를 할 수 있습니다. 운영자는 신고를 처리할 때에만 익명 작성자를 확인할 수 있고 모든 확인은 기록됩니다. 조치에 대한 이의는 이메일로 제기할 수 있습니다.'
			},
			{
				heading: '채용, 병원 평가, 포인트',
				body: '채용 공고의 책임은 게시한 담당자에게 있으며 이력서는 지원한 공고의 채용에만 쓸 수 있습니다. 병원 평가는 전공의의 응답을 정리한 것입니다. 포인트는 설문 참여 보상으로, 양도할 수 없고 탈퇴하면 소멸합니다.'
			},
			{
				heading: '메시지',
				body: '메시지는 회원의 기기에만 보관되는 키로 암호화됩니다. 기기를 잃어버리거나 바꾸면 워드룸도 메시지를 복구할 수 없습니다.'
			},
			{
				heading: '탈퇴와 약관 변경',
				body: '회원은 언제든지 탈퇴할 수 있습니다. 약관을 바꿀 때에는 7일 전에, 회원에게 불리한 변경은 30일 전에 알립니다. 이 약관에는 대한민국 법이 적용됩니다.'
			}
		]
	}
}
