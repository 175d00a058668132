import type { CredentialDetails } from '@core/credentials/credential.schema'
import { createId } from '@core/id'

import type { TestAccount } from './accounts'
import { createStoredUpload } from './uploads'

export async function buildCredentialInput(
	{ context, id }: TestAccount,
	details: Partial<CredentialDetails> = {}
) {
	return {
		credentialId: createId(),
		details: {
			name: '김서연',
			role: 'doctor',
			number: '12345',
			specialty: 'surgery',
			school: null,
			affiliation: '한빛대학교병원',
			...details
		},
		imagePath: await createStoredUpload(id, 'credential', { context }),
		certificateImagePath: null,
		termsVersion: '2027-01-01'
	}
}

/** Registers the account's device if it has none, submits a credential, and returns the input. */
export async function submitCredential(
	account: TestAccount,
	details: Partial<CredentialDetails> = {}
) {
	await account.callApi('registerDevice', {
		publicKey: account.keyPair.publicKey,
		shouldReplaceDevice: false
	})
	const input = await buildCredentialInput(account, details)
	await account.callApi('submitCredential', input)
	return input
}
