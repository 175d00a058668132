import { defineStrings } from '../i18n/define-strings'

export const messagingErrors = defineStrings({
	en: {
		'recipient-unavailable': 'This member cannot receive your messages.',
		'member-unavailable': 'Someone you chose cannot be added to the group.',
		'group-full': 'A group can have at most {{maxCount}} members.',
		'stale-key': 'An encryption key has just changed. Please try again.',
		'key-unavailable': 'This conversation cannot be encrypted on this device.',
		'verified-key-changed': 'A safety number that you verified has changed.',
		'delete-window-passed':
			'A message can be deleted for everyone only within an hour of sending.',
		'envelope-mismatch': 'This message could not be confirmed as the one that was sent.'
	},
	ko: {
		'recipient-unavailable': '이 회원에게는 메시지를 보낼 수 없어요.',
		'member-unavailable': '그룹에 초대할 수 없는 회원이 있어요.',
		'group-full': '그룹에는 최대 {{maxCount}}명까지 참여할 수 있어요.',
		'stale-key': '방금 암호화 키가 바뀌었어요. 다시 시도해 주세요.',
		'key-unavailable': '이 기기에서는 이 대화를 암호화할 수 없어요.',
		'verified-key-changed': '확인해 둔 안전 번호가 바뀌었어요.',
		'delete-window-passed': '보낸 지 1시간이 지난 메시지는 모두에게서 삭제할 수 없어요.',
		'envelope-mismatch': '실제로 전송된 메시지인지 확인하지 못했어요.'
	}
})
