import { isMember } from '@core/account/access'
import type { User } from '@core/account/user'
import { computeHotScore } from '@core/community/hot-score'
import type { ReportTarget } from '@core/moderation/report'
import { DAY_MS, MINUTE_MS } from '@core/time/durations'

import { createClub } from '@functions/community/club-changes'
import { joinClub } from '@functions/community/club-membership'
import { createComment } from '@functions/community/create-comment'
import { buildPostRecord, getPostReference } from '@functions/community/post-record'
import { createReport } from '@functions/moderation/create-report'
import type { RequestContext, ServerContext } from '@functions/platform/context'
import { findRecords } from '@functions/platform/documents'

import { buildRequestContext } from '../request-context'
import { ANONYMOUS_POSTS } from './community/anonymous-posts'
import { CLUB_POSTS, SEED_CLUBS } from './community/clubs'
import {
	type SeedClub,
	type SeedContent,
	type SeedPost,
	getSeedMemberId
} from './community/community-content'
import { FIELD_POSTS } from './community/field-posts'
import { seedImage } from './seed-image'
import { SEED_COLLEAGUES, SEED_PEOPLE } from './seed-people'

const CLUB_AGE_MS = 90 * DAY_MS
const EVENT_INTERVAL_MS = 5 * MINUTE_MS

interface SeedContext extends ServerContext {
	members: User[]
}

function buildMemberContext(context: SeedContext, userId: string, time: number): RequestContext {
	const caller = context.members.find(member => member.id === userId)
	if (!caller) throw new Error(`No seeded member has userId=${userId}`)
	return buildRequestContext(context, caller, time)
}

async function seedClub(
	context: SeedContext,
	{ owner, members, ...club }: SeedClub
): Promise<void> {
	const createdAt = context.getTime() - CLUB_AGE_MS
	await createClub(buildMemberContext(context, getSeedMemberId(owner), createdAt), club)
	await Promise.all(
		members.map((member, index) =>
			joinClub(
				buildMemberContext(
					context,
					getSeedMemberId(member),
					createdAt + (index + 1) * DAY_MS
				),
				club
			)
		)
	)
}

async function seedReports(
	context: SeedContext,
	{ author, report }: SeedContent,
	target: ReportTarget,
	contentTime: number
): Promise<void> {
	if (!report) return
	const reporterIds = SEED_COLLEAGUES.map(({ account }) => account.id)
		.filter(id => id !== getSeedMemberId(author))
		.slice(0, report.reporterCount)
	for (const [index, reporterId] of reporterIds.entries()) {
		await createReport(
			buildMemberContext(context, reporterId, contentTime + (index + 1) * EVENT_INTERVAL_MS),
			{
				target,
				reason: report.reason,
				note: index === 0 ? report.note : '',
				revealedEnvelope: null
			}
		)
	}
}

async function seedComments(context: SeedContext, post: SeedPost, postTime: number): Promise<void> {
	for (const [index, comment] of (post.comments ?? []).entries()) {
		const commentId = `comment-${index}`
		const time = postTime + (index + 1) * EVENT_INTERVAL_MS
		await createComment(buildMemberContext(context, getSeedMemberId(comment.author), time), {
			postId: post.id,
			commentId,
			body: comment.body,
			isAnonymous: comment.isAnonymous ?? false,
			repliedCommentId: comment.isReply ? `comment-${index - 1}` : null
		})
		await seedReports(
			context,
			comment,
			{ type: 'comment', id: commentId, parentId: post.id },
			time
		)
	}
}

async function seedPost(context: SeedContext, post: SeedPost): Promise<void> {
	const { id, boardId, title, body, likeCount, isAnonymous = false, imageSvgs = [] } = post
	const authorId = getSeedMemberId(post.author)
	const createdAt = context.getTime() - post.minutesAgo * MINUTE_MS
	const imagePaths = await Promise.all(
		imageSvgs.map(svg => seedImage(context, { purpose: 'post', ownerId: authorId, svg }))
	)
	const record = {
		...buildPostRecord({
			id,
			boardId,
			authorId,
			isAnonymous,
			title,
			body,
			imagePaths,
			createdAt
		}),
		likeCount
	}

	const reference = getPostReference(context.firestore, id)
	const batch = context.firestore
		.batch()
		.create(reference, { ...record, hotScore: computeHotScore(record) })
	for (const { id: userId } of context.members
		.filter(member => member.id !== authorId)
		.slice(0, likeCount))
		batch.create(reference.collection('likes').doc(userId), { userId })
	await batch.commit()

	await seedComments(context, post, createdAt)
	await seedReports(context, post, { type: 'post', id, parentId: null }, createdAt)
}

export async function seedCommunity(serverContext: ServerContext): Promise<void> {
	const users = await findRecords<User>(
		serverContext.firestore,
		SEED_PEOPLE.map(({ account }) => `users/${account.id}`)
	)
	const context = {
		...serverContext,
		members: users.filter(user => user !== null).filter(isMember)
	}
	const anonymousPosts = ANONYMOUS_POSTS.map(post => ({ ...post, isAnonymous: true }))

	await Promise.all(SEED_CLUBS.map(club => seedClub(context, club)))
	await Promise.all(
		[...anonymousPosts, ...FIELD_POSTS, ...CLUB_POSTS].map(post => seedPost(context, post))
	)
}
