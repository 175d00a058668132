import { getFieldBoardId } from '@core/community/board'

import type { SeedPost } from './community-content'
import { drawBarChart } from './post-drawings'

export const FIELD_POSTS: SeedPost[] = [
	{
		id: 'sepsis-checklist',
		boardId: getFieldBoardId('internalMedicine'),
		author: 'internist',
		minutesAgo: 22,
		likeCount: 13,
		title: 'Our new sepsis handover checklist',
		body: 'Three months in, the night team says it saves them about ten minutes per patient. Sharing what we changed.\n\n1. The time of the first antibiotic dose goes on the top line.\n2. The next lactate has a named owner.\n3. One sentence says what should trigger a call.\n\nThe chart shows handover minutes before and after.',
		imageSvgs: [drawBarChart([46, 44, 47, 45, 39, 36, 35, 34])],
		comments: [
			{ author: 'seed-hyunwoo', body: 'Did nursing use the same sheet, or keep their own?' },
			{
				author: 'internist',
				body: 'The same one. That turned out to matter most.',
				isReply: true
			}
		]
	},
	{
		id: 'second-fellowship-year',
		boardId: getFieldBoardId('internalMedicine'),
		author: 'seed-hyunwoo',
		isAnonymous: true,
		minutesAgo: 130,
		likeCount: 6,
		title: 'Is a second fellowship year worth it?',
		body: 'Torn between staying on and taking a hospitalist post closer to home.',
		comments: [
			{
				author: 'internist',
				isAnonymous: true,
				body: 'Only if they promise procedure numbers in writing.'
			}
		]
	},
	{
		id: 'endoscopy-course',
		boardId: getFieldBoardId('internalMedicine'),
		author: 'seed-hyunwoo',
		minutesAgo: 1700,
		likeCount: 9,
		title: '내시경 연수강좌 후기',
		body: '주말 강좌에 다녀왔어요. 핸즈온은 오전반이 훨씬 여유로우니 다음에 가실 분은 참고하세요.'
	},
	{
		id: 'suturing-practice',
		boardId: getFieldBoardId('surgery'),
		author: 'surgeon',
		minutesAgo: 55,
		likeCount: 10,
		title: 'Laparoscopic suturing practice, Thursdays at seven',
		body: 'We have four box trainers free before rounds. Residents from any hospital are welcome; bring your own needle holder if you have one.',
		comments: [
			{ author: 'resident', body: 'I will be there. Can first-years come too?' },
			{ author: 'surgeon', body: 'First-years most of all.', isReply: true },
			{
				author: 'seed-siwoo',
				isAnonymous: true,
				body: 'Is there room for an attending who is out of practice?'
			}
		]
	},
	{
		id: 'first-complication',
		boardId: getFieldBoardId('surgery'),
		author: 'seed-siwoo',
		isAnonymous: true,
		minutesAgo: 240,
		likeCount: 12,
		title: 'Operating again after a bad complication',
		body: 'The review found nothing I should have done differently, but my hands do not believe it yet. How long did it take you?',
		comments: [
			{
				author: 'recruiter',
				isAnonymous: true,
				body: 'About ten cases. I asked a friend to scrub in for the first three.'
			}
		]
	},
	{
		id: 'fever-leaflet',
		boardId: getFieldBoardId('pediatrics'),
		author: 'pediatrician',
		minutesAgo: 400,
		likeCount: 8,
		title: 'A one-page fever leaflet halved our night calls',
		body: 'Large type, three warning signs and nothing else. Parents photograph it and send it to the grandparents.'
	},
	{
		id: 'holiday-staffing',
		boardId: getFieldBoardId('emergencyMedicine'),
		author: 'seed-taeyang',
		minutesAgo: 760,
		likeCount: 5,
		title: '연휴 응급실 인력 배치 공유합니다',
		body: '저희는 오후 2시부터 자정까지 경증 구역 전담을 한 명 더 두기로 했어요. 다른 병원은 어떠신가요?'
	}
]
