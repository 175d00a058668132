import { signOut } from 'firebase/auth'
import { Lock } from 'lucide-react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { toApiError } from '@core/api/api-error'

import { ConsoleLayout } from '@admin/components/layout/ConsoleLayout'
import { LoadingPage } from '@admin/components/layout/LoadingPage'
import { PublicLayout } from '@admin/components/layout/PublicLayout'
import { Button, EmptyState, ErrorState } from '@admin/components/ui'
import { useApiQuery } from '@admin/hooks/useApiQuery'
import { useAuthUser } from '@admin/hooks/useAuthUser'
import { useConsoleServices } from '@admin/hooks/useConsoleServices'

import { SignInForm } from './SignInForm'

function SignedInGate(): ReactElement {
	const { t } = useTranslation(['console', 'account'])
	const { auth } = useConsoleServices()
	const { data: moderator, error, refetch } = useApiQuery('getCurrentModerator', {})
	const isRefused = error !== null && toApiError(error).code === 'permission-denied'

	if (moderator && !isRefused) return <ConsoleLayout moderator={moderator} />
	if (!error) return <LoadingPage />
	return (
		<PublicLayout title={t('name')}>
			{isRefused ? (
				<EmptyState
					icon={Lock}
					tone='warning'
					title={t('refusal.title')}
					message={t('refusal.message')}
				/>
			) : (
				<ErrorState error={error} onRetry={refetch} />
			)}
			<Button
				variant='secondary'
				label={t('account:signOut')}
				onClick={() => signOut(auth)}
				className='w-full'
			/>
		</PublicLayout>
	)
}

/** Chooses what to show. The server checks the rights again in every operation. */
export function ModeratorGate(): ReactElement {
	const { t } = useTranslation('console')
	const user = useAuthUser()
	if (user === undefined) return <LoadingPage />
	if (user) return <SignedInGate />
	return (
		<PublicLayout title={t('signIn.title')}>
			<SignInForm title={t('signIn.title')} message={t('signIn.message')} />
		</PublicLayout>
	)
}
