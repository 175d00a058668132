import { randomInt } from 'node:crypto'

import { createDevServerContext } from '@dev/server-context'
import { createAccount, createVerifiedDoctor } from '@tests/support/accounts'
import { createPost } from '@tests/support/community'
import { submitCredential } from '@tests/support/credentials'

export function createDoctor(overrides = {}) {
	return createVerifiedDoctor(createDevServerContext(), overrides)
}

export async function createApplicant(
	name: string,
	{ submittedAt = Date.now(), number = String(randomInt(100_000, 1_000_000)) } = {}
) {
	const context = { ...createDevServerContext(), getTime: () => submittedAt }
	const account = await createAccount(context)
	const { credentialId } = await submitCredential(account, {
		name,
		number
	})
	return { ...account, credentialId, reviewPath: `/credentials?id=${credentialId}` }
}

export async function createAnonymousPost(overrides = {}) {
	const author = await createDoctor()
	return { author, postId: await createPost(author, { isAnonymous: true, ...overrides }) }
}

/** Resolves to the console path of the reports on a post or a message. */
export async function getCasePath(targetId: string) {
	const { docs } = await createDevServerContext()
		.firestore.collection('reportCases')
		.where('target.id', '==', targetId)
		.get()
	return `/reports?id=${docs[0].id}`
}
