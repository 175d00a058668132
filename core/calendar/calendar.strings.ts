import { defineStrings } from '../i18n/define-strings'

export const calendarStrings = defineStrings({
	en: {
		title: 'Calendar',
		goToToday: 'Go to today',
		types: { conference: 'Conference', talk: 'Talk', job: 'Job deadline' },
		statuses: { ongoing: 'On now', ended: 'Ended' },
		closesAt: 'Closes {{time}}',
		emptyTitle: 'No events this day',
		emptyMessage: 'Choose a day that has a dot.',
		showAllTypes: 'Show all types',
		detail: {
			title: 'Event',
			dayCount: '{{dayCount}} days',
			timeZone: 'Korea time',
			website: 'Programme and registration',
			about: 'About',
			removedTitle: 'This event is no longer listed',
			removedMessage: 'It was cancelled or removed. See the calendar for other events.'
		},
		reminder: {
			title: 'Your reminders',
			add: 'Add reminder',
			change: 'Change reminder',
			leadTimes: {
				tenMinutes: '10 minutes before',
				oneHour: '1 hour before',
				oneDay: '1 day before',
				oneWeek: '1 week before'
			},
			notifyAt: 'Notification on {{time}}',
			notificationSet: 'Reminder set',
			removeNotification: 'Remove notification',
			addEntry: 'Add to phone calendar',
			addEntryHint: 'See it beside your other plans',
			entryAdded: 'Added to your calendar',
			hasEntry: 'In your phone calendar',
			removeEntry: 'Remove from phone calendar',
			noCalendar: 'This phone has no calendar to add to. Set one up in your calendar app.'
		},
		permission: {
			notifications: {
				title: 'Notifications are off',
				message:
					'To be reminded before an event starts, allow notifications for Wardroom in Settings.'
			},
			calendar: {
				title: 'Calendar access is off',
				message:
					'To add this event and keep it up to date, allow Wardroom full access to your calendar in Settings.'
			}
		}
	},
	ko: {
		title: '캘린더',
		goToToday: '오늘로 이동',
		types: { conference: '학회', talk: '강연', job: '채용 마감' },
		statuses: { ongoing: '진행 중', ended: '종료' },
		closesAt: '{{time}} 마감',
		emptyTitle: '이날은 일정이 없어요',
		emptyMessage: '점이 표시된 날짜를 선택해 보세요.',
		showAllTypes: '모든 일정 보기',
		detail: {
			title: '일정',
			dayCount: '{{dayCount}}일간',
			timeZone: '한국 시간',
			website: '프로그램 및 등록 안내',
			about: '소개',
			removedTitle: '더 이상 볼 수 없는 일정이에요',
			removedMessage: '취소되거나 삭제됐어요. 캘린더에서 다른 일정을 확인해 보세요.'
		},
		reminder: {
			title: '내 알림',
			add: '알림 추가',
			change: '알림 변경',
			leadTimes: {
				tenMinutes: '10분 전',
				oneHour: '1시간 전',
				oneDay: '하루 전',
				oneWeek: '일주일 전'
			},
			notifyAt: '{{time}}에 알려 드려요',
			notificationSet: '알림을 설정했어요',
			removeNotification: '알림 해제',
			addEntry: '휴대폰 캘린더에 추가',
			addEntryHint: '다른 일정과 함께 볼 수 있어요',
			entryAdded: '캘린더에 추가했어요',
			hasEntry: '휴대폰 캘린더에 추가됨',
			removeEntry: '휴대폰 캘린더에서 삭제',
			noCalendar: '일정을 추가할 캘린더가 없어요. 캘린더 앱에서 먼저 만들어 주세요.'
		},
		permission: {
			notifications: {
				title: '알림이 꺼져 있어요',
				message:
					'일정이 시작되기 전에 알림을 받으려면 설정에서 워드룸 알림을 허용해 주세요.'
			},
			calendar: {
				title: '캘린더 접근이 꺼져 있어요',
				message:
					'일정을 추가하고 변경 사항을 반영하려면 설정에서 캘린더 전체 접근을 허용해 주세요.'
			}
		}
	}
})
