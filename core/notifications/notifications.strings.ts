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
			comment: 'New comment on your post',
			reply: 'New reply to your comment',
			postHidden: 'Your post is hidden until a moderator reviews it',
			applicationStatus: 'One of your applications has an update',
			newApplication: 'Your posting has a new applicant',
			credentialDecision: 'Your document has been reviewed',
			recruiterDecision: 'Your recruiter request has been reviewed',
			eventReminder: 'An event is coming up'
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
			comment: '내 글에 댓글이 달렸어요',
			reply: '내 댓글에 답글이 달렸어요',
			postHidden: '내 글이 운영자 검토 전까지 숨겨졌어요',
			applicationStatus: '지원 현황에 새 소식이 있어요',
			newApplication: '내 공고에 새 지원자가 있어요',
			credentialDecision: '서류 심사 결과가 나왔어요',
			recruiterDecision: '채용 권한 심사 결과가 나왔어요',
			eventReminder: '곧 시작하는 일정이 있어요'
		}
	}
})
