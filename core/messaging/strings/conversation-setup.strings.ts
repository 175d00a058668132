import { defineStrings } from '../../i18n/define-strings'

export const conversationSetupStrings = defineStrings({
	en: {
		newChat: 'New chat',
		newGroup: 'New group',
		newShooter: 'New shooter',
		newWhisper: 'New whisper',
		shooter: {
			recipientCount: '{{total}} of {{maxCount}} recipients',
			explanation: 'Each person gets a separate private copy. They cannot see one another.',
			limitReached: 'A shooter can go to at most {{maxCount}} people.',
			toNobody: 'Choose recipients first',
			toOne: 'Message to 1 person',
			toMany: 'Message to {{total}} people'
		},
		group: {
			hint: 'Up to {{maxCount}} members, end-to-end encrypted',
			selectionCount: '{{total}} of {{maxCount}} members',
			memberCount: '{{total}} members',
			onlyMember: 'Only you',
			name: 'Group name',
			nameHint: 'Group names are not encrypted. Leave patient details out.',
			create: 'Create group',
			details: 'Group details',
			members: 'Members',
			manager: 'Manager',
			rename: 'Rename group',
			add: 'Add members',
			addHint: 'New members cannot read earlier messages.',
			addSelected: 'Add to group',
			cannotAdd: '{{name}} cannot be added to this group.',
			remove: 'Remove from group',
			removeConfirm: 'Remove',
			removeTitle: 'Remove {{name}}?',
			removeMessage: 'They will no longer be able to read this group.',
			leave: 'Leave group',
			leaveConfirm: 'Leave',
			leaveTitle: 'Leave this group?',
			leaveMessage: 'You will lose its messages, even if someone adds you again.'
		},
		safety: {
			title: 'Safety number',
			explanation:
				'Compare this number with the one on {{name}}’s phone, in person or on a call. If they match, only the two of you can read your messages.',
			verified: 'Verified by you',
			unverified: 'Not compared yet',
			changed:
				'This number has changed since you verified it. That usually means a new phone.',
			markVerified: 'Mark as verified',
			clearVerified: 'Clear verification',
			confirmTitle: 'Safety number changed',
			confirmMessage:
				'Your safety number with {{names}} has changed since you verified it. That usually means a new phone. Compare it again before you send anything sensitive.',
			sendAnyway: 'Send anyway'
		}
	},
	ko: {
		newChat: '새 대화',
		newGroup: '새 그룹',
		newShooter: '새 슈터',
		newWhisper: '새 위스퍼',
		shooter: {
			recipientCount: '받는 사람 {{total}}/{{maxCount}}명',
			explanation: '한 사람씩 1:1 대화로 따로 전달돼요. 받는 사람끼리는 서로를 알 수 없어요.',
			limitReached: '슈터는 한 번에 최대 {{maxCount}}명에게 보낼 수 있어요.',
			toNobody: '받는 사람을 선택해 주세요',
			toOne: '1명에게 보낼 메시지',
			toMany: '{{total}}명에게 보낼 메시지'
		},
		group: {
			hint: '최대 {{maxCount}}명, 종단간 암호화',
			selectionCount: '멤버 {{total}}/{{maxCount}}명',
			memberCount: '멤버 {{total}}명',
			onlyMember: '멤버 1명',
			name: '그룹 이름',
			nameHint: '그룹 이름은 암호화되지 않아요. 환자 정보는 넣지 마세요.',
			create: '그룹 만들기',
			details: '그룹 정보',
			members: '멤버',
			manager: '방장',
			rename: '그룹 이름 변경',
			add: '멤버 초대',
			addHint: '새 멤버는 이전 메시지를 볼 수 없어요.',
			addSelected: '초대하기',
			cannotAdd: '{{name}} 님은 이 그룹에 초대할 수 없어요.',
			remove: '그룹에서 내보내기',
			removeConfirm: '내보내기',
			removeTitle: '{{name}} 님을 내보낼까요?',
			removeMessage: '내보낸 멤버는 이 그룹의 메시지를 더 이상 볼 수 없어요.',
			leave: '그룹 나가기',
			leaveConfirm: '나가기',
			leaveTitle: '그룹에서 나갈까요?',
			leaveMessage: '다시 초대받아도 지금까지의 메시지는 볼 수 없어요.'
		},
		safety: {
			title: '안전 번호',
			explanation:
				'직접 만나거나 통화하면서 {{name}} 님 휴대폰의 번호와 비교해 보세요. 번호가 같다면 두 분만 메시지를 읽을 수 있어요.',
			verified: '확인 완료',
			unverified: '아직 비교하지 않음',
			changed: '확인한 뒤에 번호가 바뀌었어요. 보통은 휴대폰을 바꾼 경우예요.',
			markVerified: '확인 완료로 표시',
			clearVerified: '확인 표시 지우기',
			confirmTitle: '안전 번호가 바뀌었어요',
			confirmMessage:
				'{{names}} 님과의 안전 번호가 확인한 뒤에 바뀌었어요. 보통은 휴대폰을 바꾼 경우예요. 민감한 내용을 보내기 전에 다시 비교해 보세요.',
			sendAnyway: '그래도 보내기'
		}
	}
})
