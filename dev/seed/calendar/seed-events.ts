import type { EditableEventType } from '@core/calendar/event'

export interface SeedEvent {
	type: EditableEventType
	title: string
	place: string
	description: string
	/** Days from today in Seoul. */
	dayOffset: number
	/** The start and the end, in hours from that day's midnight. */
	hours: [number, number]
}

export const SURGICAL_CONGRESS: SeedEvent = {
	type: 'conference',
	title: 'Winter surgical congress',
	place: 'Hanbit Convention Centre, Seoul',
	description:
		'Two days of video sessions and hands-on courses in minimally invasive, trauma and acute care surgery.\n\nThe second morning is set aside for papers by residents. Students attend free with proof of enrolment.',
	dayOffset: 9,
	hours: [9, 24 + 17]
}

export const SEED_EVENTS: SeedEvent[] = [
	SURGICAL_CONGRESS,
	{
		type: 'talk',
		title: 'Reading the ECG under pressure',
		place: 'Online',
		description: 'Twelve tracings from night duty, each with the decision that followed.',
		dayOffset: -4,
		hours: [20, 21]
	},
	{
		type: 'conference',
		title: 'Hospital medicine symposium',
		place: 'Nuri General Hospital',
		description: 'Handover, co-management with surgeons, and building a hospitalist rota.',
		dayOffset: 0,
		hours: [9, 18]
	},
	{
		type: 'talk',
		title: 'Opening your own clinic',
		place: 'Online',
		description: 'Three clinic directors on leases, hiring and their first year of claims.',
		dayOffset: 0,
		hours: [19.5, 21]
	},
	{
		type: 'talk',
		title: '선배에게 듣는 전공 선택',
		place: '하늘대학교 의과대학 대강당',
		description: '다섯 개 진료과의 전공의가 수련 생활을 소개하고 질문에 답합니다.',
		dayOffset: 3,
		hours: [18.5, 20.5]
	},
	{
		type: 'conference',
		title: 'Point-of-care ultrasound course',
		place: 'Daon Hospital, Daejeon',
		description: 'Lung, cardiac and vascular access stations, with four learners to a machine.',
		dayOffset: 6,
		hours: [10, 16]
	},
	{
		type: 'talk',
		title: 'A fellowship abroad, step by step',
		place: 'Online',
		description:
			'Applications, funding and moving a family, from two doctors who just returned.',
		dayOffset: 9,
		hours: [20, 21.5]
	},
	{
		type: 'talk',
		title: 'Breaking bad news',
		place: 'Hanbit University Hospital',
		description: 'A workshop with simulated patients, led by the palliative care team.',
		dayOffset: 13,
		hours: [17, 19]
	},
	{
		type: 'conference',
		title: '소아청소년과 연수강좌',
		place: '부산 바다컨벤션홀',
		description: '외래에서 자주 만나는 호흡기 질환과 성장·발달 상담을 사흘간 다룹니다.',
		dayOffset: 20,
		hours: [13, 48 + 12]
	},
	{
		type: 'conference',
		title: 'Emergency imaging forum',
		place: 'Saebom Hall, Daegu',
		description: 'Case-based sessions for radiologists and emergency physicians.',
		dayOffset: 33,
		hours: [9, 17]
	}
]
