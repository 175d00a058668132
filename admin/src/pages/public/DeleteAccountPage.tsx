import { signOut } from 'firebase/auth'
import { CalendarCheck } from 'lucide-react'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useFormat } from '@core/hooks/useFormat'

import { PublicLayout } from '@admin/components/layout/PublicLayout'
import { EmptyState } from '@admin/components/ui'
import { useAuthUser } from '@admin/hooks/useAuthUser'
import { useConsoleServices } from '@admin/hooks/useConsoleServices'
import { SignInForm } from '@admin/pages/sign-in/SignInForm'

import { DeletionForm } from './DeletionForm'

/** Always asks for a code, so that it never deletes an account that this tab happens to be signed in to. */
export function DeleteAccountPage(): ReactElement {
	const { t } = useTranslation(['deletion', 'account', 'console'])
	const { formatDate } = useFormat()
	const { auth, callApi } = useConsoleServices()
	const user = useAuthUser()
	const [verifiedEmail, setVerifiedEmail] = useState<string | null>(null)
	const [dueAt, setDueAt] = useState<number | null>(null)

	async function requestDeletion(options: { shouldEraseContent: boolean }): Promise<void> {
		const request = await callApi('requestDeletion', options)
		setDueAt(request.dueAt)
		await signOut(auth)
	}

	async function keepAccount(): Promise<void> {
		setVerifiedEmail(null)
		await signOut(auth)
	}

	function renderStep(): ReactElement {
		if (dueAt !== null) {
			const date = formatDate(dueAt)
			return (
				<EmptyState
					icon={CalendarCheck}
					tone='success'
					title={t('requested', { date })}
					message={t('console:publicDeletion.cancellable', { date })}
				/>
			)
		}
		if (user && verifiedEmail)
			return (
				<DeletionForm
					email={verifiedEmail}
					onSubmit={requestDeletion}
					onCancel={keepAccount}
				/>
			)
		return (
			<SignInForm
				title={t('console:publicDeletion.title')}
				message={t('console:publicDeletion.message')}
				onSignedIn={setVerifiedEmail}
			/>
		)
	}

	return <PublicLayout title={t('account:deleteAccount')}>{renderStep()}</PublicLayout>
}
