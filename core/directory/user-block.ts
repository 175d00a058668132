/** Written by its owner. `id` is the blocked user's id. */
export interface UserBlock {
	id: string
	createdAt: number
}

export function getUserBlockPath(ownerId: string, blockedUserId: string): string {
	return `users/${ownerId}/userBlocks/${blockedUserId}`
}
