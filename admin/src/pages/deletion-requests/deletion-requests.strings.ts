import { defineStrings } from '@core/i18n/define-strings'

export const consoleDeletionRequestsStrings = defineStrings({
	en: {
		description:
			'Each account is deleted automatically on its due date. Until then its owner can cancel.',
		status: { pending: 'Pending', done: 'Done' },
		account: 'Account',
		deletedAccount: 'Deleted account',
		requestedAt: 'Requested',
		dueAt: 'Due',
		completedAt: 'Deleted',
		inProgress: 'In progress',
		deleteNow: 'Delete now',
		confirmTitle: 'Delete {{name}} now?',
		confirmMessage:
			'The account and its personal data are erased, and its owner can no longer cancel. This cannot be undone.',
		deleted: 'Account deleted',
		emptyTitle: 'No requests here',
		emptyMessage: 'People ask in the app’s settings or on the public deletion page.'
	},
	ko: {
		description:
			'삭제 예정일이 되면 계정이 자동으로 삭제돼요. 그 전에는 회원이 취소할 수 있어요.',
		status: { pending: '대기', done: '완료' },
		account: '계정',
		deletedAccount: '삭제된 계정',
		requestedAt: '요청일',
		dueAt: '삭제 예정일',
		completedAt: '삭제일',
		inProgress: '삭제 중',
		deleteNow: '지금 삭제',
		confirmTitle: '{{name}} 계정을 지금 삭제할까요?',
		confirmMessage:
			'계정과 개인정보가 삭제되고 회원이 더는 취소할 수 없어요. 되돌릴 수 없는 작업이에요.',
		deleted: '계정을 삭제했어요',
		emptyTitle: '요청이 없어요',
		emptyMessage: '탈퇴는 앱 설정이나 웹 탈퇴 페이지에서 요청할 수 있어요.'
	}
})
