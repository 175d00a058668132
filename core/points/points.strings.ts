import { defineStrings } from '../i18n/define-strings'

export const pointsStrings = defineStrings({
	en: {
		title: 'Points',
		amount: '{{points}} P',
		balance: 'Your balance',
		balanceAfter: 'Balance {{amount}}',
		history: 'History',
		earnPoints: 'Earn points with surveys',
		emptyTitle: 'No points yet',
		emptyMessage: 'Answer a survey and its reward appears here.',
		kinds: { surveyReward: 'Survey reward', adjustment: 'Adjustment' }
	},
	ko: {
		title: '포인트',
		amount: '{{points}} P',
		balance: '보유 포인트',
		balanceAfter: '잔액 {{amount}}',
		history: '포인트 내역',
		earnPoints: '설문으로 포인트 모으기',
		emptyTitle: '아직 포인트 내역이 없어요',
		emptyMessage: '설문에 참여하면 적립 내역이 여기에 표시돼요.',
		kinds: { surveyReward: '설문 적립', adjustment: '운영자 조정' }
	}
})
