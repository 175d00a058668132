import { defineStrings } from '../../i18n/define-strings'

export const composerStrings = defineStrings({
	en: {
		composer: {
			newTitle: 'New post',
			editTitle: 'Edit post',
			title: 'Title',
			titlePlaceholder: 'What is it about?',
			body: 'Text',
			bodyPlaceholder: 'Leave out anything that identifies a patient or a colleague.',
			photos: 'Photos',
			photoCount: '{{total}}/{{limit}}',
			addPhoto: 'Add a photo',
			anonymous: 'Anonymous',
			anonymousHint: 'You appear as “Anon 1”. This cannot be changed later.',
			alwaysAnonymous:
				'You appear as “Anon 1”. Only a moderator handling a report can find out who you are.',
			staysAnonymous: 'This post stays anonymous.',
			staysNamed: 'This post stays under your name.',
			smallClubWarning:
				'This club has fewer than {{limit}} members, so an anonymous author is easy to guess.',
			postAnonymously: 'Post anonymously',
			postAs: 'Post as {{name}}',
			draftSaved: 'Draft saved',
			deleteDraft: 'Delete draft',
			deleteDraftTitle: 'Delete this draft?'
		},
		personalData: {
			residentNumber: 'This looks like a resident registration number',
			phoneNumber: 'This looks like a phone number',
			message:
				'Every member will be able to read it. Never share the personal details of a patient or a colleague.',
			confirm: 'Send anyway'
		},
		queue: {
			statuses: { sending: 'Posting…', waiting: 'Waiting to retry', failed: 'Not posted' },
			waitingMessage:
				'It is saved on this phone and will be posted when the connection returns.'
		}
	},
	ko: {
		composer: {
			newTitle: '새 글',
			editTitle: '글 수정',
			title: '제목',
			titlePlaceholder: '어떤 이야기인가요?',
			body: '내용',
			bodyPlaceholder: '환자나 동료를 알아볼 수 있는 정보는 빼 주세요.',
			photos: '사진',
			photoCount: '{{total}}/{{limit}}',
			addPhoto: '사진 추가',
			anonymous: '익명',
			anonymousHint: '‘익명 1’로 표시돼요. 올린 뒤에는 바꿀 수 없어요.',
			alwaysAnonymous:
				'‘익명 1’로 표시돼요. 작성자는 신고를 처리하는 운영자만 확인할 수 있어요.',
			staysAnonymous: '수정해도 익명으로 유지돼요.',
			staysNamed: '수정해도 실명으로 표시돼요.',
			smallClubWarning:
				'회원이 {{limit}}명 미만인 클럽이라 익명이어도 작성자를 짐작하기 쉬워요.',
			postAnonymously: '익명으로 올리기',
			postAs: '{{name}} 이름으로 올리기',
			draftSaved: '임시 저장됨',
			deleteDraft: '임시 저장 글 삭제',
			deleteDraftTitle: '임시 저장한 글을 삭제할까요?'
		},
		personalData: {
			residentNumber: '주민등록번호가 포함된 것 같아요',
			phoneNumber: '전화번호가 포함된 것 같아요',
			message: '모든 회원이 볼 수 있어요. 환자나 동료의 개인정보는 올리지 마세요.',
			confirm: '그대로 올리기'
		},
		queue: {
			statuses: {
				sending: '올리는 중…',
				waiting: '재시도 대기 중',
				failed: '올리지 못했어요'
			},
			waitingMessage: '이 기기에 저장해 뒀어요. 다시 연결되면 자동으로 올라가요.'
		}
	}
})
