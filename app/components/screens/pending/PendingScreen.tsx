import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useFormat } from '@core/hooks/useFormat'

import { Button, Notice, StatusView, Text } from '@/components/ui'
import { useCurrentUser } from '@/hooks/useCurrentUser'
import { useIsOffline } from '@/hooks/useIsOffline'
import { useSession } from '@/hooks/useSession'
import { refreshAccount } from '@/services/account/account.service'

import { AccountLinks } from '../account-status/AccountLinks'
import { RejectedView } from './RejectedView'
import { ReviewSteps } from './ReviewSteps'

export function PendingScreen(): ReactElement {
	const { t } = useTranslation(['credentials', 'common', 'errors'])
	const { formatTime } = useFormat()
	const session = useSession()
	const isOffline = useIsOffline()
	const { verification, rejectReason, latestCredential } = useCurrentUser()
	const [checkedAt, setCheckedAt] = useState<number | null>(null)
	const isApproved = verification === 'verified'

	async function checkStatus(): Promise<void> {
		await refreshAccount(session)
		setCheckedAt(Date.now())
	}

	if (verification === 'rejected') return <RejectedView reason={rejectReason} />

	return (
		<StatusView
			icon={ShieldCheck}
			tone={isApproved ? 'success' : 'primary'}
			title={
				isApproved
					? t('pending.approvedTitle')
					: t(`pending.title.${latestCredential?.kind ?? 'licence'}`)
			}
			message={isApproved ? t('pending.approvedMessage') : t('pending.message')}
			actions={
				<>
					{checkedAt !== null && (
						<Text
							accessibilityLiveRegion='polite'
							variant='caption'
							tone='muted'
							className='text-center'
						>
							{t('pending.lastChecked', { time: formatTime(checkedAt) })}
						</Text>
					)}
					<Button icon={RefreshCw} label={t('common:refresh')} onPress={checkStatus} />
					<AccountLinks />
				</>
			}
		>
			{isOffline && <Notice tone='warning' message={t('errors:offline')} />}
			{latestCredential && (
				<ReviewSteps credential={latestCredential} isApproved={isApproved} />
			)}
		</StatusView>
	)
}
