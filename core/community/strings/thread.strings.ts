import { defineStrings } from '../../i18n/define-strings'

export const threadStrings = defineStrings({
	en: {
		author: {
			anonHandle: 'Anon {{anonHandle}}',
			postAuthor: 'Author',
			own: 'You',
			edited: '{{time}} · edited',
			viewProfile: 'View profile'
		},
		post: {
			title: 'Post',
			likeCount_one: '{{count}} like',
			likeCount_other: '{{count, number}} likes',
			commentCount_one: '{{count}} comment',
			commentCount_other: '{{count, number}} comments',
			photo: 'Photo {{number}}',
			hidden: 'Hidden',
			hiddenTitle: 'Hidden until a moderator reviews it',
			hiddenMessage: 'Several members reported this post. Only you can see it for now.',
			deleteTitle: 'Delete this post?',
			deleteMessage: 'Its photos and comments are deleted too. This cannot be undone.',
			deleted: 'Post deleted'
		},
		comment: {
			title: 'Comment',
			emptyTitle: 'No comments yet',
			emptyMessage: 'Replies to this post will appear here.',
			placeholderAnonymous: 'Comment anonymously',
			placeholderNamed: 'Comment with my name',
			namedWarning: 'Your post is anonymous. A comment under your name could give you away.',
			reply: 'Reply',
			replyTo: 'Reply to {{name}}',
			cancelReply: 'Cancel the reply',
			options: 'Options for the comment by {{name}}',
			sending: 'Sending…',
			placeholders: {
				deleted: 'This comment was deleted.',
				blocked: 'You blocked the author of this comment.'
			},
			closedTitle: 'Comments are paused during the review',
			editTitle: 'Edit comment',
			deleteTitle: 'Delete this comment?'
		},
		block: {
			action: 'Block {{name}}',
			threadOnly: 'In this thread only',
			message:
				'You will not see or be notified of what they write in this thread. To protect anonymity, other threads are not affected.',
			postNotice: 'You blocked the author of this post.',
			hiddenPost: 'A post under review',
			rowSubtitle: 'Anon {{anonHandle}} in this thread',
			emptyTitle: 'No anonymous authors blocked',
			emptyMessage:
				'Block one from the menu of a post or comment. It applies to that thread only.'
		}
	},
	ko: {
		author: {
			anonHandle: '익명 {{anonHandle}}',
			postAuthor: '글쓴이',
			own: '나',
			edited: '{{time}} · 수정됨',
			viewProfile: '프로필 보기'
		},
		post: {
			title: '게시글',
			likeCount_one: '좋아요 {{count}}개',
			likeCount_other: '좋아요 {{count, number}}개',
			commentCount_one: '댓글 {{count}}개',
			commentCount_other: '댓글 {{count, number}}개',
			photo: '사진 {{number}}',
			hidden: '숨김',
			hiddenTitle: '운영자가 검토할 때까지 숨겨져요',
			hiddenMessage: '여러 회원이 이 글을 신고했어요. 지금은 나만 볼 수 있어요.',
			deleteTitle: '이 글을 삭제할까요?',
			deleteMessage: '사진과 댓글도 함께 삭제되고 되돌릴 수 없어요.',
			deleted: '글을 삭제했어요'
		},
		comment: {
			title: '댓글',
			emptyTitle: '아직 댓글이 없어요',
			emptyMessage: '이 글에 달린 댓글이 여기에 보여요.',
			placeholderAnonymous: '익명으로 댓글 쓰기',
			placeholderNamed: '실명으로 댓글 쓰기',
			namedWarning: '익명으로 쓴 내 글이에요. 실명 댓글로 작성자가 드러날 수 있어요.',
			reply: '답글',
			replyTo: '{{name}} 님에게 답글',
			cancelReply: '답글 취소',
			options: '{{name}} 님의 댓글 메뉴',
			sending: '올리는 중…',
			placeholders: { deleted: '삭제된 댓글이에요.', blocked: '차단한 작성자의 댓글이에요.' },
			closedTitle: '검토 중에는 댓글을 쓸 수 없어요',
			editTitle: '댓글 수정',
			deleteTitle: '이 댓글을 삭제할까요?'
		},
		block: {
			action: '{{name}} 차단',
			threadOnly: '이 글에서만 적용돼요',
			message:
				'이 글에서 상대방이 쓴 내용과 알림이 보이지 않아요. 익명성을 지키기 위해 다른 글에는 적용되지 않아요.',
			postNotice: '차단한 작성자의 글이에요.',
			hiddenPost: '검토 중인 글',
			rowSubtitle: '이 글의 익명 {{anonHandle}}',
			emptyTitle: '차단한 익명 작성자가 없어요',
			emptyMessage: '글이나 댓글의 메뉴에서 차단할 수 있어요. 차단은 그 글에서만 적용돼요.'
		}
	}
})
