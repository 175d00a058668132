import type { CredentialDetails } from '@core/credentials/credential.schema'
import { LEGAL_VERSION } from '@core/legal/legal-documents'

import type { PickedImage } from '@/libs/image/picked-image'

import { uploadImage } from '../media/upload.service'
import type { Session } from '../session/session'
import { registerDeviceKey } from './device-key.service'

export interface Registration {
	credentialId: string
	details: CredentialDetails
	photo: PickedImage
	certificate: PickedImage | null
}

/** Makes one attempt. Every step is idempotent, so the caller may repeat it. */
export async function submitRegistration(
	session: Session,
	{ credentialId, details, photo, certificate }: Registration,
	uploadOptions: { signal: AbortSignal; onProgress(fraction: number): void }
): Promise<void> {
	if (session.account.getState().user?.publicKey === null) {
		await registerDeviceKey(session, { shouldReplaceDevice: false })
	}
	const imagePath = await uploadImage(session, 'credential', photo, uploadOptions)
	const certificateImagePath =
		certificate && (await uploadImage(session, 'credential', certificate, uploadOptions))
	await session.callApi('submitCredential', {
		credentialId,
		details,
		imagePath,
		certificateImagePath,
		termsVersion: LEGAL_VERSION
	})
}
