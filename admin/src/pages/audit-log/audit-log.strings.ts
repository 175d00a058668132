import { defineStrings } from '@core/i18n/define-strings'

export const consoleAuditLogStrings = defineStrings({
	en: {
		description: 'Every moderator action, newest first. Entries cannot be changed or removed.',
		time: 'Time',
		moderator: 'Moderator',
		action: 'Action',
		target: 'Subject',
		startDate: 'From',
		endDate: 'To',
		clearFilters: 'Clear filters',
		operator: 'Operator script',
		deletedAccount: 'Deleted account',
		viewReport: 'View report',
		emptyTitle: 'No entries',
		emptyMessage: 'Nothing has been recorded that matches these filters.'
	},
	ko: {
		description: '운영자의 모든 작업을 최신순으로 보여 줘요. 기록은 수정하거나 지울 수 없어요.',
		time: '일시',
		moderator: '운영자',
		action: '작업',
		target: '대상',
		startDate: '시작일',
		endDate: '종료일',
		clearFilters: '필터 초기화',
		operator: '운영 스크립트',
		deletedAccount: '삭제된 계정',
		viewReport: '신고 보기',
		emptyTitle: '기록이 없어요',
		emptyMessage: '조건에 맞는 기록이 아직 없어요.'
	}
})
