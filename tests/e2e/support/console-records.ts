import { randomInt } from 'node:crypto'

import { createDevServerContext } from '@dev/server-context'
import { type TestAccount, createAccount, createVerifiedDoctor } from '@tests/support/accounts'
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

/** Resolves to the console path of the reports on a post. */
export async function getCasePath({ context }: TestAccount, postId: string) {
	const { docs } = await context.firestore
		.collection('reportCases')
		.where('target.id', '==', postId)
		.get()
	return `/reports?id=${docs[0].id}`
}
