import { defineStrings } from '../../i18n/define-strings'

export const clubStrings = defineStrings({
	en: {
		clubs: 'Clubs',
		myClubs: 'My clubs',
		allMyClubs: 'All my clubs',
		browse: 'Browse all clubs',
		create: 'Create a club',
		edit: 'Edit club',
		studentClub: 'Student club',
		doctorsOnly: 'Doctors only',
		members: 'Members',
		memberCount_one: '{{count}} member',
		memberCount_other: '{{count, number}} members',
		owner: 'Owner',
		join: 'Join',
		joinNamed: 'Join {{name}}',
		joined: 'Joined',
		leave: 'Leave club',
		leaveTitle: 'Leave {{name}}?',
		leaveMessages: {
			member: 'Your posts stay, and you can still read the board.',
			owner: 'The longest-standing member becomes the owner. Your posts stay.',
			lastMember:
				'You are the last member, so the club will no longer be listed. Its posts stay.'
		},
		emptyTitle: 'No clubs yet',
		noMatchTitle: 'No clubs match',
		emptyMessage: 'Start one around an interest that colleagues share.',
		noMembersTitle: 'No members to show',
		noMembersMessage: 'Members appear here when they join.',
		form: {
			name: 'Name',
			description: 'Description',
			descriptionPlaceholder: 'Who is it for, and what do you talk about?',
			topic: 'Topic',
			studentClubHint:
				'Students can join and post, as well as doctors. This cannot be changed later.',
			submit: 'Create club'
		},
		topics: {
			social: 'Social',
			study: 'Study',
			research: 'Research',
			career: 'Career',
			outdoors: 'Outdoors',
			sports: 'Sports',
			family: 'Family',
			arts: 'Arts',
			travel: 'Travel',
			finance: 'Finance'
		}
	},
	ko: {
		clubs: '클럽',
		myClubs: '내 클럽',
		allMyClubs: '내 클럽 모두 보기',
		browse: '클럽 둘러보기',
		create: '클럽 만들기',
		edit: '클럽 수정',
		studentClub: '학생 클럽',
		doctorsOnly: '의사 전용',
		members: '회원',
		memberCount_one: '회원 {{count}}명',
		memberCount_other: '회원 {{count, number}}명',
		owner: '클럽장',
		join: '가입',
		joinNamed: '{{name}} 가입',
		joined: '가입함',
		leave: '클럽 나가기',
		leaveTitle: '{{name}}에서 나갈까요?',
		leaveMessages: {
			member: '내가 쓴 글은 그대로 남고, 게시판은 계속 읽을 수 있어요.',
			owner: '가장 오래된 회원이 클럽장이 돼요. 내가 쓴 글은 그대로 남아요.',
			lastMember: '마지막 회원이라 클럽이 목록에서 사라져요. 글은 그대로 남아요.'
		},
		emptyTitle: '아직 클럽이 없어요',
		noMatchTitle: '일치하는 클럽이 없어요',
		emptyMessage: '동료들과 나눌 관심사로 클럽을 만들어 보세요.',
		noMembersTitle: '표시할 회원이 없어요',
		noMembersMessage: '가입한 회원이 여기에 보여요.',
		form: {
			name: '이름',
			description: '소개',
			descriptionPlaceholder: '누구와 어떤 이야기를 나누는 클럽인가요?',
			topic: '주제',
			studentClubHint:
				'의사뿐 아니라 학생도 가입하고 글을 쓸 수 있어요. 만든 뒤에는 바꿀 수 없어요.',
			submit: '만들기'
		},
		topics: {
			social: '친목',
			study: '공부',
			research: '연구',
			career: '진로',
			outdoors: '아웃도어',
			sports: '운동',
			family: '가족',
			arts: '문화·예술',
			travel: '여행',
			finance: '재테크'
		}
	}
})
