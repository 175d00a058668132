import { defineStrings } from '@core/i18n/define-strings'

export const consoleEventsStrings = defineStrings({
	en: {
		description:
			'Conferences and talks in the app’s calendar. Job deadlines appear there by themselves.',
		periods: { upcoming: 'Upcoming', past: 'Past' },
		add: 'New event',
		edit: 'Edit event',
		publish: 'Publish',
		saved: 'Event saved',
		deleted: 'Event deleted',
		deleteTitle: 'Delete this event?',
		deleteMessage: '“{{title}}” will leave every member’s calendar.',
		emptyTitles: { upcoming: 'No upcoming events', past: 'No past events' },
		emptyMessage: 'Choose “New event” to publish a conference or a talk.',
		when: 'When (Seoul time)',
		placeHint: 'A venue, or “Online”',
		fields: {
			type: 'Type',
			title: 'Title',
			startsAt: 'Starts',
			endsAt: 'Ends',
			place: 'Place',
			url: 'Registration link',
			description: 'Description'
		}
	},
	ko: {
		description: '앱 캘린더에 표시되는 학회와 강연이에요. 채용 마감일은 자동으로 추가돼요.',
		periods: { upcoming: '예정', past: '지난 일정' },
		add: '새 일정',
		edit: '일정 수정',
		publish: '게시',
		saved: '일정을 저장했어요',
		deleted: '일정을 삭제했어요',
		deleteTitle: '일정을 삭제할까요?',
		deleteMessage: '모든 회원의 캘린더에서 “{{title}}” 일정이 사라져요.',
		emptyTitles: { upcoming: '예정된 일정이 없어요', past: '지난 일정이 없어요' },
		emptyMessage: '“새 일정”을 눌러 학회나 강연을 게시해 보세요.',
		when: '일시 (서울 시간)',
		placeHint: '장소 이름 또는 “온라인”',
		fields: {
			type: '유형',
			title: '제목',
			startsAt: '시작',
			endsAt: '종료',
			place: '장소',
			url: '등록 링크',
			description: '소개'
		}
	}
})
