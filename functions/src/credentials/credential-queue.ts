import type { User } from '@core/account/user'
import type { ApiInput } from '@core/api/operations'
import type { Page } from '@core/api/page'
import type { Credential, CredentialReview } from '@core/credentials/credential'

import type { RequestContext } from '../platform/context'
import { getRecord, listRecords, readPage } from '../platform/documents'
import { getCredentialImagePaths } from './credential-images'

export function listCredentials(
	{ firestore }: RequestContext,
	{ decision, cursor }: ApiInput<'listCredentials'>
): Promise<Page<Credential>> {
	return readPage(firestore.collection('credentials').where('decision', '==', decision), {
		orderBy: { submittedAt: decision === null ? 'asc' : 'desc' },
		cursor
	})
}

/** A student number is unique only within its school. A licence has `school: null`. */
async function findDuplicate(
	{ firestore }: RequestContext,
	{ number, school, userId }: Credential
): Promise<CredentialReview['duplicate']> {
	const matches = await listRecords<Credential>(
		firestore
			.collection('credentials')
			.where('number', '==', number)
			.where('school', '==', school)
	)
	const decisions = matches.filter(match => match.userId !== userId).map(match => match.decision)
	if (decisions.includes('approved')) return 'approved'
	return decisions.includes(null) ? 'pending' : null
}

export async function getCredentialReview(
	context: RequestContext,
	{ credentialId }: ApiInput<'getCredentialReview'>
): Promise<CredentialReview> {
	const { firestore, mediaStore } = context
	const credential = await getRecord<Credential>(firestore.doc(`credentials/${credentialId}`))
	const [user, duplicate, imageUrls] = await Promise.all([
		getRecord<User>(firestore.doc(`users/${credential.userId}`)),
		findDuplicate(context, credential),
		Promise.all(
			getCredentialImagePaths(credential).map(path => mediaStore.createDownloadUrl(path))
		)
	])
	return { credential, email: user.email, duplicate, imageUrls }
}
