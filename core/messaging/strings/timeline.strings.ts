import { defineStrings } from '../../i18n/define-strings'

export const timelineStrings = defineStrings({
	en: {
		timeline: {
			title: 'Conversation',
			encrypted: 'End-to-end encrypted',
			earlierUnavailable: 'Earlier messages are unavailable on this device',
			empty: 'No messages yet. Say hello.',
			notCached: 'Messages will appear when you are back online.',
			offline: 'Messages will send when you reconnect',
			jumpToLatest: 'Jump to the latest message',
			keyChanged: 'Your safety number with {{name}} has changed',
			goneTitle: 'This conversation is not available',
			goneMessage: 'You are no longer one of its members.'
		},
		notices: {
			created: '{{actor}} created the group',
			renamed: '{{actor}} renamed the group to “{{title}}”',
			added: '{{actor}} added {{names}}',
			removed: '{{actor}} removed {{names}}',
			left: '{{actor}} left the group'
		},
		status: { sending: 'Sending', failed: 'Not sent', sent: 'Sent', read: 'Read' },
		message: {
			title: 'Message',
			options: 'Message options',
			decrypting: 'Decrypting…',
			undecryptable: 'This message could not be decrypted',
			originalUnavailable: 'The original message is unavailable',
			viewPhoto: 'View photo',
			uploading: 'Uploading photo',
			queued: 'It will be sent as soon as there is a connection.',
			reply: 'Reply',
			resend: 'Send again',
			deleteForMe: 'Delete for me',
			deleteForMeTitle: 'Delete this message for you?',
			deleteForMeMessage: 'Others in the conversation will still see it.',
			deleteForEveryone: 'Delete for everyone',
			deleteForEveryoneTitle: 'Delete this message for everyone?',
			deleteForEveryoneMessage: 'Someone may already have read it.',
			discardTitle: 'Delete this unsent message?',
			report: 'Report'
		},
		composer: {
			placeholder: 'Message',
			addPhoto: 'Add a photo',
			removePhoto: 'Remove photo',
			photoHint: 'It is encrypted before it leaves this phone',
			cancelReply: 'Cancel reply',
			blockedTitle: 'You blocked this member',
			blockedMessage: 'Unblock them to continue.',
			goneTitle: 'This member is no longer available',
			goneMessage: 'You can still read this conversation.'
		},
		whisper: {
			title: 'Whisper',
			timerLabel: 'Disappears after',
			timers: { '10s': '10 s', '60s': '1 min', '3600s': '1 h' },
			durations: { '10s': '10 seconds', '60s': '1 minute', '3600s': '1 hour' },
			notice: 'Whispers disappear {{duration}} after they are opened. Please do not take screenshots.',
			screenshotTitle: 'Whispers are meant to disappear',
			screenshotDetail: 'Please delete that screenshot.',
			empty: 'No whispers right now.',
			tapToOpen: 'Tap to open',
			openHint: 'The timer starts when you do',
			offlineHint: 'Connect to open it',
			notOpened: 'Not opened yet',
			timeLeft: 'Disappears in {{time}}',
			seconds: '{{total}} s'
		}
	},
	ko: {
		timeline: {
			title: '대화',
			encrypted: '종단간 암호화',
			earlierUnavailable: '이전 메시지는 이 기기에서 볼 수 없어요',
			empty: '아직 메시지가 없어요. 먼저 인사해 보세요.',
			notCached: '인터넷에 연결되면 메시지를 불러올게요.',
			offline: '연결되면 메시지를 보낼게요',
			jumpToLatest: '최근 메시지로 이동',
			keyChanged: '{{name}} 님과의 안전 번호가 바뀌었어요',
			goneTitle: '볼 수 없는 대화예요',
			goneMessage: '더 이상 이 대화에 참여하고 있지 않아요.'
		},
		notices: {
			created: '{{actor}} 님이 그룹을 만들었어요',
			renamed: '{{actor}} 님이 그룹 이름을 바꿨어요: {{title}}',
			added: '{{actor}} 님이 새 멤버를 초대했어요: {{names}}',
			removed: '{{actor}} 님이 {{names}} 님을 내보냈어요',
			left: '{{actor}} 님이 나갔어요'
		},
		status: { sending: '보내는 중', failed: '전송 실패', sent: '보냄', read: '읽음' },
		message: {
			title: '메시지',
			options: '메시지 옵션',
			decrypting: '메시지를 여는 중…',
			undecryptable: '암호를 풀 수 없는 메시지예요',
			originalUnavailable: '원본 메시지를 볼 수 없어요',
			viewPhoto: '사진 보기',
			uploading: '사진 올리는 중',
			queued: '연결되는 대로 보낼게요.',
			reply: '답장',
			resend: '다시 보내기',
			deleteForMe: '나에게서만 삭제',
			deleteForMeTitle: '나에게서만 삭제할까요?',
			deleteForMeMessage: '상대방의 대화창에는 그대로 남아요.',
			deleteForEveryone: '모두에게서 삭제',
			deleteForEveryoneTitle: '모두에게서 삭제할까요?',
			deleteForEveryoneMessage: '상대방이 이미 읽었을 수도 있어요.',
			discardTitle: '보내지 못한 메시지를 삭제할까요?',
			report: '신고'
		},
		composer: {
			placeholder: '메시지',
			addPhoto: '사진 추가',
			removePhoto: '사진 빼기',
			photoHint: '이 휴대폰에서 암호화한 뒤에 보내요',
			cancelReply: '답장 취소',
			blockedTitle: '차단한 회원이에요',
			blockedMessage: '대화하려면 차단을 해제해 주세요.',
			goneTitle: '더 이상 대화할 수 없는 회원이에요',
			goneMessage: '지난 대화는 계속 볼 수 있어요.'
		},
		whisper: {
			title: '위스퍼',
			timerLabel: '사라지는 시간',
			timers: { '10s': '10초', '60s': '1분', '3600s': '1시간' },
			durations: { '10s': '10초', '60s': '1분', '3600s': '1시간' },
			notice: '위스퍼는 열고 나서 {{duration}} 뒤에 사라져요. 화면 캡처는 삼가 주세요.',
			screenshotTitle: '위스퍼는 남기지 않기로 한 메시지예요',
			screenshotDetail: '방금 캡처한 화면을 삭제해 주세요.',
			empty: '지금은 남아 있는 위스퍼가 없어요.',
			tapToOpen: '눌러서 열기',
			openHint: '여는 순간 타이머가 시작돼요',
			offlineHint: '인터넷에 연결해야 열 수 있어요',
			notOpened: '아직 열지 않음',
			timeLeft: '{{time}} 뒤에 사라져요',
			seconds: '{{total}}초'
		}
	}
})
