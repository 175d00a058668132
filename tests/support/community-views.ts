import type { Club } from '@core/community/club'
import { getCommentPosition } from '@core/community/comment'
import type { PostDetail } from '@core/community/post'

// API responses for screen tests, which have no server.

export const NO_POSTING_BAN = { getPostingBan: () => ({ endsAt: null }) }

export function buildPostDetail(overrides: Partial<PostDetail> = {}): PostDetail {
	return {
		id: 'post',
		boardId: 'field-internalMedicine',
		clubName: null,
		author: { kind: 'named', id: 'colleague', name: 'Park Jiho', photoPath: null },
		isOwn: false,
		isAuthorBlocked: false,
		title: 'Night shift handover',
		excerpt: 'What does your team write down?',
		body: 'What does your team write down?',
		thumbnail: null,
		images: [],
		imageCount: 0,
		likeCount: 3,
		commentCount: 0,
		isLiked: false,
		isHidden: false,
		isEdited: false,
		ownAnonHandle: null,
		createdAt: Date.now(),
		...overrides
	}
}

export function buildComment(id: string, overrides = {}) {
	const createdAt = Date.now()
	return {
		...getCommentPosition(id, createdAt, null),
		status: 'visible',
		author: { kind: 'anonymous', anonHandle: 2 },
		isOwn: false,
		isPostAuthor: false,
		isEdited: false,
		body: 'We use one page.',
		createdAt,
		...overrides
	}
}

export function buildClub(overrides: Partial<Club> = {}): Club {
	return {
		id: 'hikers',
		name: 'Weekend hikers',
		description: 'One mountain a month.',
		topic: 'outdoors',
		isStudentClub: false,
		memberCount: 12,
		isMember: true,
		isOwner: false,
		...overrides
	}
}
