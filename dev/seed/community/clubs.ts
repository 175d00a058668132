import { getClubBoardId } from '@core/community/board'

import type { SeedClub, SeedPost } from './community-content'
import { drawRidges } from './post-drawings'

export const SEED_CLUBS: SeedClub[] = [
	{
		clubId: 'weekend-hikers',
		name: 'Weekend hikers',
		topic: 'outdoors',
		isStudentClub: false,
		owner: 'surgeon',
		description:
			'One mountain a month, at a pace that suits people who were on call the night before.',
		members: [
			'internist',
			'radiologist',
			'resident',
			'seed-junho',
			'seed-eunji',
			'seed-taeyang'
		]
	},
	{
		clubId: 'doctor-parents',
		name: 'Doctor parents',
		topic: 'family',
		isStudentClub: false,
		owner: 'pediatrician',
		description: 'Childcare, parental leave and getting to the school play between two shifts.',
		members: ['surgeon', 'recruiter', 'seed-yerin', 'seed-sora']
	},
	{
		clubId: 'licensing-exam-prep',
		name: 'Licensing exam prep',
		topic: 'study',
		isStudentClub: true,
		owner: 'student',
		description:
			'Study plans and practice partners for the written and clinical skills exams. Recent graduates answer questions.',
		members: ['resident', 'seed-chaewon', 'seed-gunwoo', 'seed-dain', 'seed-hyunwoo']
	},
	{
		clubId: 'opening-a-clinic',
		name: '개원 준비 모임',
		topic: 'career',
		isStudentClub: false,
		owner: 'seed-yerin',
		description: '입지, 대출, 인테리어, 직원 채용까지 먼저 겪은 선배들과 함께 준비해요.',
		members: ['internist', 'seed-junho']
	},
	{
		clubId: 'chamber-music',
		name: 'Chamber music',
		topic: 'arts',
		isStudentClub: true,
		owner: 'radiologist',
		description: 'Rusty string players welcome. We are still looking for a viola.',
		members: ['seed-chaewon']
	}
]

export const CLUB_POSTS: SeedPost[] = [
	{
		id: 'sunrise-hike',
		boardId: getClubBoardId('weekend-hikers'),
		author: 'radiologist',
		minutesAgo: 180,
		likeCount: 7,
		title: 'Sunrise from Bukhansan last Sunday',
		body: 'Six of us set off at five and everyone was down by ten. The last stretch is icy, so bring crampons.',
		imageSvgs: [
			drawRidges('#4b3f8f', '#ffb27a', 132),
			drawRidges('#1c2454', '#c9709a', 160),
			drawRidges('#5aa2e6', '#e3f1ff', 60)
		],
		comments: [
			{ author: 'surgeon', body: 'Worth the alarm. Shall we try Dobongsan next month?' }
		]
	},
	{
		id: 'winter-boots',
		boardId: getClubBoardId('weekend-hikers'),
		author: 'seed-junho',
		minutesAgo: 3100,
		likeCount: 3,
		title: '하산할 때 스틱 꼭 쓰세요',
		body: '정형외과 의사의 잔소리입니다. 월요일 외래에서 뵙고 싶지 않아요.'
	},
	{
		id: 'early-daycare',
		boardId: getClubBoardId('doctor-parents'),
		author: 'seed-yerin',
		minutesAgo: 520,
		likeCount: 4,
		title: 'Who covers the hour before daycare opens?',
		body: 'We both have rounds at seven and the grandparents live in Busan. What has worked for your family?'
	},
	{
		id: 'practice-partners',
		boardId: getClubBoardId('licensing-exam-prep'),
		author: 'seed-chaewon',
		minutesAgo: 270,
		likeCount: 3,
		title: 'CPX 연습 같이 하실 분',
		body: '화요일과 목요일 저녁에 화상으로 두 증례씩 해 보려고 해요.',
		comments: [{ author: 'student', body: '저 참여할게요. 채점표는 제가 준비할 수 있어요.' }]
	}
]
