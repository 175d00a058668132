import { useState } from 'react'

import { createId } from '@core/id'

import { useSession } from '@/hooks/useSession'
import { useUnmountSignal } from '@/hooks/useUnmountSignal'
import { submitRegistration } from '@/services/account/registration.service'
import { retryWithBackoff } from '@/services/connection/retry-with-backoff'

import type { RegistrationFormOutput } from './registration.schema'

interface RegistrationSubmission {
	/** The uploaded fraction; `retrying` after a connection failure; null when idle. */
	progress: number | 'retrying' | null
	/** Retries connection failures for as long as the screen is open. */
	submitValues(values: RegistrationFormOutput): Promise<void>
}

export function useRegistrationSubmission(): RegistrationSubmission {
	const session = useSession()
	const getUnmountSignal = useUnmountSignal()
	const [credentialId] = useState(createId)
	const [progress, setProgress] = useState<RegistrationSubmission['progress']>(null)

	async function submitValues({
		details,
		photo,
		certificate
	}: RegistrationFormOutput): Promise<void> {
		const signal = getUnmountSignal()
		const registration = {
			credentialId,
			details,
			photo,
			certificate: details.specialty && certificate
		}
		try {
			await retryWithBackoff(
				() =>
					submitRegistration(session, registration, { signal, onProgress: setProgress }),
				{
					connection: session.connection,
					signal,
					onRetry: () => setProgress('retrying')
				}
			)
		} finally {
			setProgress(null)
		}
	}

	return { progress, submitValues }
}
