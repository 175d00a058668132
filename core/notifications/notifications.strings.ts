import { defineStrings } from '../i18n/define-strings'

export const notificationsStrings = defineStrings({
	en: {
		title: 'Notifications',
		titleWithUnread: 'Notifications, some unread',
		unread: 'New',
		empty: {
			title: 'No notifications yet',
			message: 'New messages and updates will appear here.'
		},
		kinds: {
			message: 'You have a new message',
			credentialDecision: 'Your document has been reviewed'
		}
	},
	ko: {
		title: '알림',
		titleWithUnread: '알림, 읽지 않은 알림 있음',
		unread: '새 알림',
		empty: {
			title: '아직 알림이 없어요',
			message: '새 메시지와 소식이 오면 여기에 모아 드릴게요.'
		},
		kinds: {
			message: '새 메시지가 도착했어요',
			credentialDecision: '서류 심사 결과가 나왔어요'
		}
	}
})
