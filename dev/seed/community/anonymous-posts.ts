import { ANONYMOUS_BOARD_ID as boardId } from '@core/community/board'

import type { SeedPost } from './community-content'

export const ANONYMOUS_POSTS: SeedPost[] = [
	{
		id: 'long-shift-recovery',
		boardId,
		author: 'resident',
		minutesAgo: 38,
		likeCount: 16,
		title: 'How do you recover after a 36-hour shift?',
		body: 'Second-year resident. I sleep until the evening, then lie awake all night and start the next day worse. What has really worked for you?',
		comments: [
			{
				author: 'seed-taeyang',
				body: 'Ninety minutes with an alarm, then daylight. Never the full sleep.'
			},
			{ author: 'resident', body: 'Trying that tomorrow. Thank you.', isReply: true },
			{ author: 'surgeon', body: 'And do not drive home. Take the taxi.' },
			{
				author: 'seed-eunji',
				body: 'This. I fell asleep at a red light in my first year.',
				isReply: true
			},
			{
				author: 'seed-sora',
				body: '새벽 3시 이후로는 커피를 끊어 보세요. 다음 날 잠의 질이 달라져요.'
			}
		]
	},
	{
		id: 'night-roster',
		boardId,
		author: 'seed-hyunwoo',
		minutesAgo: 95,
		likeCount: 7,
		title: '야간당직표 다들 어떻게 짜시나요?',
		body: '의국장이 되고 처음 당직표를 짜는데 연휴 배분이 제일 어렵네요. 점수제로 운영하는 곳이 있으면 기준을 알려 주세요.',
		comments: [
			{
				author: 'seed-junho',
				body: '평일 1점, 금요일 1.5점, 주말과 공휴일 2점으로 하고 분기마다 맞춰요.'
			},
			{ author: 'seed-dain', body: '명절만큼은 제비뽑기가 제일 뒷말이 없었어요.' }
		]
	},
	{
		id: 'thank-you-letter',
		boardId,
		author: 'surgeon',
		minutesAgo: 310,
		likeCount: 14,
		title: 'A patient came back just to say thank you',
		body: 'Eight months after we were not sure he would leave the ICU, he walked into clinic with a box of tangerines. I had been thinking about quitting all week.',
		comments: [
			{
				author: 'pediatrician',
				body: 'Keep a drawer for these. Mine has carried me through two bad winters.'
			}
		]
	},
	{
		id: 'net-contract',
		boardId,
		author: 'seed-yerin',
		minutesAgo: 620,
		likeCount: 5,
		title: 'First employed post: net or gross contract?',
		body: 'The clinic offers a net salary and says that severance is included. Is that normal, and what should I ask before I sign?',
		comments: [
			{
				author: 'radiologist',
				body: 'Ask for the gross figure in writing, and who keeps the year-end tax refund.'
			},
			{
				author: 'seed-siwoo',
				body: 'If you have to ask this you should not have a licence.',
				report: { reason: 'harassment', note: 'Insults the author.', reporterCount: 2 }
			}
		]
	},
	{
		id: 'roster-complaint',
		boardId,
		author: 'seed-junho',
		minutesAgo: 900,
		likeCount: 0,
		title: 'The fellow who keeps swapping out of weekends',
		body: 'Everyone on the ninth floor knows who I mean: tall, drives a white estate, lives opposite the east gate. Tell him what you think.',
		report: {
			reason: 'privacy',
			note: 'This identifies a colleague and where he lives.',
			reporterCount: 2
		}
	},
	{
		id: 'first-clerkship',
		boardId,
		author: 'student',
		minutesAgo: 1500,
		likeCount: 9,
		title: 'What do you wish students knew on their first ward day?',
		body: 'My clerkship starts next month and I am mostly afraid of standing in the wrong spot.',
		comments: [
			{
				author: 'internist',
				body: 'Know one patient better than anyone else on the team. Nobody minds where you stand.'
			}
		]
	},
	{
		id: 'investment-room',
		boardId,
		author: 'resident',
		minutesAgo: 2000,
		likeCount: 0,
		title: 'Doctors-only investment room, 30% a month',
		body: 'A senior runs it and only a few seats are left. Comment and I will send you the invitation.',
		report: { reason: 'spam', note: 'Looks like a scam.', reporterCount: 5 }
	},
	{
		id: 'ward-shoes',
		boardId,
		author: 'seed-dain',
		minutesAgo: 2900,
		likeCount: 4,
		title: '하루 2만 보 걷는 인턴 신발 추천해 주세요',
		body: '석 달 만에 족저근막염이 왔어요. 수술방에서도 신을 수 있으면 더 좋겠습니다.'
	},
	{
		id: 'saying-i-do-not-know',
		boardId,
		author: 'pediatrician',
		minutesAgo: 4300,
		likeCount: 12,
		title: 'When did you get comfortable saying “I do not know”?',
		body: 'It took me until my third year as a specialist. Parents trust me more now, not less.'
	},
	{
		id: 'own-checkup',
		boardId,
		author: 'seed-sora',
		minutesAgo: 5800,
		likeCount: 8,
		title: '정작 본인 건강검진은 받고 계신가요',
		body: '환자들에게는 매일 권하면서 저는 4년째 미루고 있었네요. 오늘 드디어 예약했습니다.'
	},
	{
		id: 'leaving-seoul',
		boardId,
		author: 'radiologist',
		minutesAgo: 7300,
		likeCount: 11,
		title: 'One year after leaving Seoul: an honest review',
		body: 'The commute is nine minutes and I know every referring doctor by name. I miss having a subspecialist down the corridor. I would do it again.'
	},
	{
		id: 'family-questions',
		boardId,
		author: 'seed-eunji',
		minutesAgo: 8800,
		likeCount: 6,
		title: 'Relatives who send lab results at midnight',
		body: 'I am an anaesthetist. My aunt believes that this covers dermatology. How do you draw the line kindly?'
	}
]
