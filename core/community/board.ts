import { z } from 'zod'

import { SPECIALTIES, type Specialty } from '../reference/specialties'

/** A board's id says all there is to know about it, so boards need no documents and no seed. */
export type Board =
	| { id: string; kind: 'anonymous'; specialty: null; clubId: null }
	| { id: string; kind: 'field'; specialty: Specialty; clubId: null }
	| { id: string; kind: 'club'; specialty: null; clubId: string }

export const ANONYMOUS_BOARD_ID = 'anonymous'
const FIELD_PREFIX = 'field-'
const CLUB_PREFIX = 'club-'

/** The id of a club, a post or a comment: short enough to be a part of a board id or a cursor. */
export const contentIdSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,99}$/)

export function getFieldBoardId(specialty: Specialty): string {
	return FIELD_PREFIX + specialty
}

export function getClubBoardId(clubId: string): string {
	return CLUB_PREFIX + clubId
}

function findBoard(id: string): Board | null {
	if (id === ANONYMOUS_BOARD_ID) return { id, kind: 'anonymous', specialty: null, clubId: null }

	const specialty = SPECIALTIES.find(candidate => getFieldBoardId(candidate) === id)
	if (specialty) return { id, kind: 'field', specialty, clubId: null }

	const clubId = id.slice(CLUB_PREFIX.length)
	const isClubBoard = id.startsWith(CLUB_PREFIX) && contentIdSchema.safeParse(clubId).success
	return isClubBoard ? { id, kind: 'club', specialty: null, clubId } : null
}

export const boardIdSchema = z
	.string()
	.max(200)
	.refine(id => findBoard(id) !== null, 'Expected anonymous, field-<specialty> or club-<clubId>')

export function getBoard(boardId: string): Board {
	const board = findBoard(boardId)
	if (!board) throw new Error(`boardId=${boardId} does not match boardIdSchema`)
	return board
}

/** Returns the 26 specialties in the statute's order, with `ownSpecialty` moved to the front. */
export function sortSpecialties(ownSpecialty: Specialty | null): Specialty[] {
	return ownSpecialty ? [...new Set([ownSpecialty, ...SPECIALTIES])] : SPECIALTIES
}
