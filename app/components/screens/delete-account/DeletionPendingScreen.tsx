import { useQuery } from '@tanstack/react-query'
import UserX from 'lucide-react-native/icons/user-x'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { useFormat } from '@core/hooks/useFormat'

import { Button, StatusView } from '@/components/ui'
import { useSession } from '@/hooks/useSession'
import { useToast } from '@/hooks/useToast'

export function DeletionPendingScreen(): ReactElement {
	const { t } = useTranslation(['deletion', 'account'])
	const { formatDate } = useFormat()
	const { showSuccess } = useToast()
	const { callApi, signOut } = useSession()
	const request = useQuery({
		queryKey: ['deletionRequest'],
		queryFn: () => callApi('getDeletionRequest', {})
	}).data

	async function cancelDeletion(): Promise<void> {
		await callApi('cancelDeletion', {})
		showSuccess(t('pending.cancelled'))
	}

	return (
		<StatusView
			icon={UserX}
			tone='warning'
			title={t('pending.title')}
			message={
				request ? t('pending.message', { date: formatDate(request.dueAt) }) : undefined
			}
			actions={
				<>
					<Button label={t('pending.cancel')} onPress={cancelDeletion} />
					<Button label={t('account:signOut')} variant='ghost' onPress={signOut} />
				</>
			}
		/>
	)
}
