import type { Author } from '@core/community/post'
import type { Profile } from '@core/directory/profile'
import { getUserBlockPath } from '@core/directory/user-block'

import type { ReadContext } from '../platform/context'
import { findRecords } from '../platform/documents'
import type { Authorship, ListedPost } from './post-record'

type Thread = Pick<ListedPost, 'anonymousBlocks'>

/** All that a response says about who wrote a post or a comment. */
interface Attribution {
	author: Author
	isOwn: boolean
	isAuthorBlocked: boolean
}

export type AttributeContent = (content: Authorship, thread: Thread) => Attribution

export function isHandleBlocked(
	{ anonymousBlocks }: Thread,
	blockerId: string,
	anonHandle: number
): boolean {
	return anonymousBlocks.some(
		block => block.blockerId === blockerId && block.anonHandle === anonHandle
	)
}

/**
 * Reads the profiles and blocks of the named authors of `contents`. Nothing is read about an
 * anonymous author, so neither a response nor its latency can depend on that account's state.
 */
export async function loadAttributions(
	{ caller, firestore }: ReadContext,
	contents: Authorship[]
): Promise<AttributeContent> {
	const namedContents = contents.filter(content => !content.isAnonymous)
	const authorIds = [...new Set(namedContents.flatMap(content => content.authorId ?? []))]
	const profilePaths = authorIds.map(id => `profiles/${id}`)
	const blockPaths = authorIds.map(id => getUserBlockPath(caller.id, id))
	const records = await findRecords<Pick<Profile, 'id' | 'name' | 'photoPath'>>(
		firestore,
		[...profilePaths, ...blockPaths],
		['name', 'photoPath']
	)
	const profiles = records.slice(0, profilePaths.length)
	const blockedIds = records.slice(profilePaths.length).map(block => block?.id)

	return ({ authorId, anonHandle }, thread) => {
		const isOwn = authorId === caller.id
		if (anonHandle !== null) {
			return {
				author: { kind: 'anonymous', anonHandle },
				isOwn,
				isAuthorBlocked: isHandleBlocked(thread, caller.id, anonHandle)
			}
		}

		const profile = profiles.find(candidate => candidate?.id === authorId)
		return {
			author: profile
				? {
						kind: 'named',
						id: profile.id,
						name: profile.name,
						photoPath: profile.photoPath
					}
				: { kind: authorId === null ? 'deleted' : 'unavailable' },
			isOwn,
			isAuthorBlocked: blockedIds.some(id => id === authorId)
		}
	}
}
