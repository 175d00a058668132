import { defineStrings } from '../../i18n/define-strings'

export const conversationListStrings = defineStrings({
	en: {
		you: 'You',
		unknownMember: 'Member',
		moreNames: '{{names}} and {{total}} more',
		photo: 'Photo',
		list: {
			title: 'Messages',
			search: 'Search conversations',
			closeSearch: 'Close search',
			scanOlder: 'Look in older conversations',
			pinned: 'Pinned',
			muted: 'Muted',
			filters: { all: 'All', unread: 'Unread', group: 'Groups', whisper: 'Whispers' }
		},
		empty: {
			findColleague: 'Find a colleague',
			sendWhisper: 'Send a whisper',
			all: {
				title: 'No conversations yet — start one',
				message: 'Everyone here is a verified doctor or medical student.'
			},
			unread: { title: 'Nothing unread', message: 'You have read every message.' },
			group: { title: 'No groups yet', message: 'Bring your team or study circle together.' },
			whisper: {
				title: 'No whispers yet',
				message: 'A whisper disappears after it has been read.'
			},
			search: {
				title: 'No conversations match',
				message: 'Try a name, its initial consonants or a group title.'
			}
		},
		preview: {
			draft: 'Draft',
			noMessages: 'No messages',
			deleted: 'Message deleted',
			newWhisper: 'New whisper',
			sentWhisper: 'Whisper sent',
			openedWhisper: 'Whisper opened',
			noWhispers: 'All whispers have disappeared'
		},
		options: {
			pin: 'Pin to top',
			unpin: 'Unpin',
			mute: 'Mute',
			unmute: 'Unmute',
			viewProfile: 'View profile',
			reportMember: 'Report member'
		},
		shooterStatus: {
			sending: 'Sending your shooter to {{names}}',
			failed: 'Your shooter to {{names}} was not sent',
			sentToOne: 'Shooter sent to 1 person',
			sentToMany: 'Shooter sent to {{total}} people',
			sentToNobody: 'Shooter not delivered',
			unreached: 'It could not reach {{names}}.',
			dismiss: 'Dismiss',
			review: 'Retry or delete'
		}
	},
	ko: {
		you: '나',
		unknownMember: '회원',
		moreNames: '{{names}} 외 {{total}}명',
		photo: '사진',
		list: {
			title: '메시지',
			search: '대화 검색',
			closeSearch: '검색 닫기',
			scanOlder: '이전 대화에서 더 찾기',
			pinned: '고정됨',
			muted: '알림 꺼짐',
			filters: { all: '전체', unread: '안 읽음', group: '그룹', whisper: '위스퍼' }
		},
		empty: {
			findColleague: '동료 찾기',
			sendWhisper: '위스퍼 보내기',
			all: {
				title: '아직 대화가 없어요. 먼저 말을 걸어 보세요',
				message: '워드룸 회원은 모두 인증을 마친 의사와 의대생이에요.'
			},
			unread: { title: '안 읽은 대화가 없어요', message: '메시지를 모두 확인했어요.' },
			group: {
				title: '아직 그룹이 없어요',
				message: '의국이나 스터디 동료들을 초대해 보세요.'
			},
			whisper: {
				title: '아직 위스퍼가 없어요',
				message: '위스퍼는 읽고 나면 사라지는 메시지예요.'
			},
			search: {
				title: '일치하는 대화가 없어요',
				message: '이름이나 초성, 그룹 이름으로 찾아보세요.'
			}
		},
		preview: {
			draft: '작성 중',
			noMessages: '메시지가 없어요',
			deleted: '삭제한 메시지예요',
			newWhisper: '새 위스퍼',
			sentWhisper: '위스퍼를 보냈어요',
			openedWhisper: '열어 본 위스퍼',
			noWhispers: '위스퍼가 모두 사라졌어요'
		},
		options: {
			pin: '상단에 고정',
			unpin: '고정 해제',
			mute: '알림 끄기',
			unmute: '알림 켜기',
			viewProfile: '프로필 보기',
			reportMember: '회원 신고'
		},
		shooterStatus: {
			sending: '슈터를 보내는 중이에요: {{names}}',
			failed: '슈터를 보내지 못했어요: {{names}}',
			sentToOne: '1명에게 슈터를 보냈어요',
			sentToMany: '{{total}}명에게 슈터를 보냈어요',
			sentToNobody: '슈터를 전달하지 못했어요',
			unreached: '전달하지 못한 회원: {{names}}',
			dismiss: '확인',
			review: '다시 보내기 또는 삭제'
		}
	}
})
