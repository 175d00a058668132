import type { WhisperTtlSec } from '@core/messaging/conversation'

import type { SEED_ACCOUNTS } from '../seed-accounts'
import { ECG_SVG } from './ecg-drawing'

export type AccountName = keyof typeof SEED_ACCOUNTS

type SeedLine = [
	sender: AccountName,
	minutesAgo: number,
	text: string,
	extras?: { svg?: string; replyToIndex?: number }
]

export interface SeedConversation {
	/** The first is the creator. */
	members: [AccountName, AccountName, ...AccountName[]]
	/** A fixed id keeps the avatar's colour the same in every run. */
	group?: { conversationId: string; title: string }
	whisperTtlSec?: WhisperTtlSec
	lines: SeedLine[]
	/** How many of the last lines each member has not read. The default is 0. */
	unreadCounts?: Partial<Record<AccountName, number>>
	pinnedBy?: AccountName[]
	mutedBy?: AccountName[]
}

const HOUR = 60
const DAY = 24 * HOUR

export const SEED_CONVERSATIONS: SeedConversation[] = [
	{
		members: ['surgeon', 'resident', 'recruiter', 'radiologist', 'internist'],
		group: {
			conversationId: '5d0c6f0a-1c1e-4b53-8a57-0c1d6e1f7a01',
			title: 'Surgery night duty'
		},
		lines: [
			['recruiter', 5 * HOUR, 'Handover is in the small conference room tonight.'],
			['surgeon', 5 * HOUR - 4, 'Thank you. I am second on call until 08:00.'],
			['resident', 26, 'New in the ER: 54 M, right lower quadrant pain since noon, WBC 15k.'],
			['radiologist', 14, 'CT shows an 11 mm appendix with fat stranding. No abscess.'],
			['resident', 9, 'Consent is signed and anaesthesia has seen him.'],
			['resident', 3, 'OR 3 is ready for you']
		],
		unreadCounts: { surgeon: 4, internist: 2 },
		pinnedBy: ['surgeon', 'resident']
	},
	{
		members: ['surgeon', 'internist'],
		lines: [
			['surgeon', 20, 'Do you have a minute? New tracing from bed 12.'],
			['surgeon', 19, '', { svg: ECG_SVG }],
			['internist', 12, 'Irregularly irregular. How is the pressure?', { replyToIndex: 1 }],
			['internist', 11, 'Repeat the lactate in two hours.']
		],
		unreadCounts: { surgeon: 2 }
	},
	{
		members: ['surgeon', 'pediatrician'],
		whisperTtlSec: 10,
		lines: [
			['surgeon', 100, 'Between us: is the fellowship post still open?'],
			['pediatrician', 96, 'Our fellowship closes on Friday. Apply and I will put in a word.']
		],
		unreadCounts: { surgeon: 1 }
	},
	{
		members: ['resident', 'surgeon'],
		lines: [
			['resident', 4 * HOUR, '선생님, 802호 환자 배액량이 오늘 30 mL로 줄었습니다.'],
			['surgeon', 4 * HOUR - 6, '색은 어때요? 맑으면 내일 아침 회진 때 뺍시다.'],
			['resident', 4 * HOUR - 8, '네, 장액성입니다. 준비해 두겠습니다.']
		]
	},
	{
		members: ['internist', 'surgeon', 'radiologist', 'pediatrician', 'student', 'moderator'],
		group: { conversationId: '5d0c6f0a-1c1e-4b53-8a57-0c1d6e1f7a02', title: 'Journal club' },
		lines: [
			[
				'internist',
				DAY + 3 * HOUR,
				'Thursday at 18:30: balanced crystalloids in sepsis. The reading list is at https://example.com/journal-club'
			],
			['student', DAY + 2 * HOUR, 'May students present too?'],
			['internist', DAY + HOUR, 'Of course. Take the methods section.', { replyToIndex: 1 }],
			['radiologist', DAY, 'I will bring the coffee.']
		],
		unreadCounts: { student: 2, moderator: 1 },
		mutedBy: ['surgeon']
	},
	{
		members: ['student', 'surgeon'],
		lines: [
			[
				'student',
				3 * DAY + 30,
				'Thank you for letting me scrub in today. I have sent my poster to the spring meeting.'
			],
			['surgeon', 3 * DAY, 'Well done, see you at the conference']
		],
		unreadCounts: { student: 1 }
	},
	{
		members: ['surgeon', 'radiologist'],
		lines: [
			['surgeon', 9 * DAY + 45, 'Could I borrow your trauma CT talk for the residents?'],
			['radiologist', 9 * DAY, 'The slides are in the club board']
		]
	},
	{
		members: ['recruiter', 'moderator'],
		lines: [
			[
				'recruiter',
				2 * DAY + 20,
				'다음 달 전공의 설명회 일정을 캘린더에 올려 주실 수 있을까요?'
			],
			['moderator', 2 * DAY, '네, 장소와 시간만 알려 주시면 바로 등록하겠습니다.']
		],
		unreadCounts: { recruiter: 1 }
	}
]
