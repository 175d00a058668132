import { defineStrings } from '../../i18n/define-strings'

export const boardStrings = defineStrings({
	en: {
		home: {
			anonymousTagline: 'Speak freely among verified peers',
			fieldBoards: 'Field boards',
			allFieldBoards: 'All {{total}}',
			todayPostCount_zero: 'No posts today',
			todayPostCount_one: '{{count}} post today',
			todayPostCount_other: '{{count, number}} posts today',
			yourField: 'Your field',
			readOnly: 'Read only',
			findField: 'Find a field',
			noFieldTitle: 'No field matches'
		},
		board: {
			anonymous: 'Anonymous board',
			kinds: { anonymous: 'Everyone here is anonymous', field: 'Field board', club: 'Club' },
			sorts: { newest: 'Newest', hot: 'Hot' },
			write: 'Write a post',
			emptyTitle: 'No posts yet',
			emptyMessage: 'Ask a question or share what you know.',
			emptyReadOnlyMessage: 'New posts will appear here. Pull down to refresh.'
		},
		lock: {
			title: 'You can read this board',
			specialty: 'Only doctors in {{specialty}} can post here.',
			bannedTitle: 'Your posting is paused'
		},
		search: {
			title: 'Search',
			scopes: { clubs: 'Clubs', posts: 'Posts' },
			placeholders: { clubs: 'Search clubs', posts: 'Search posts' },
			promptTitle: 'Find a post',
			promptMessage: 'Type a word or phrase from its title or text.',
			noPostsTitle: 'No posts match',
			noMatchMessage: 'Try a shorter word or another spelling.'
		},
		myPosts: {
			title: 'My posts',
			subtitle: 'Only you can see this list',
			emptyMessage: 'Your posts, named and anonymous, will be listed here.'
		}
	},
	ko: {
		home: {
			anonymousTagline: '인증된 동료들과 솔직하게 이야기해요',
			fieldBoards: '진료과 게시판',
			allFieldBoards: '전체 {{total}}개',
			todayPostCount_zero: '오늘 새 글 없음',
			todayPostCount_one: '오늘 새 글 {{count}}개',
			todayPostCount_other: '오늘 새 글 {{count, number}}개',
			yourField: '내 진료과',
			readOnly: '읽기 전용',
			findField: '진료과 찾기',
			noFieldTitle: '일치하는 진료과가 없어요'
		},
		board: {
			anonymous: '익명 게시판',
			kinds: {
				anonymous: '모든 글과 댓글이 익명이에요',
				field: '진료과 게시판',
				club: '클럽'
			},
			sorts: { newest: '최신', hot: '인기' },
			write: '글쓰기',
			emptyTitle: '아직 글이 없어요',
			emptyMessage: '궁금한 점을 묻거나 경험을 나눠 보세요.',
			emptyReadOnlyMessage: '아래로 당겨 새 글을 확인해 보세요.'
		},
		lock: {
			title: '읽기만 가능한 게시판이에요',
			specialty: '{{specialty}} 의사만 글을 쓸 수 있어요.',
			bannedTitle: '글쓰기가 제한됐어요'
		},
		search: {
			title: '검색',
			scopes: { clubs: '클럽', posts: '게시글' },
			placeholders: { clubs: '클럽 검색', posts: '게시글 검색' },
			promptTitle: '게시글을 찾아보세요',
			promptMessage: '제목이나 본문에 들어 있는 단어를 입력해 주세요.',
			noPostsTitle: '일치하는 글이 없어요',
			noMatchMessage: '더 짧은 단어나 다른 표현으로 검색해 보세요.'
		},
		myPosts: {
			title: '내가 쓴 글',
			subtitle: '이 목록은 나만 볼 수 있어요',
			emptyMessage: '실명과 익명으로 쓴 글이 모두 여기에 모여요.'
		}
	}
})
