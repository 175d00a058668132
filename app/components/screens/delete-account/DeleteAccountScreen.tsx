import EyeOff from 'lucide-react-native/icons/eye-off'
import Undo2 from 'lucide-react-native/icons/undo-2'
import Unlink from 'lucide-react-native/icons/unlink'
import UserX from 'lucide-react-native/icons/user-x'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useFormat } from '@core/hooks/useFormat'
import { LIMITS } from '@core/limits'

import { Screen, ScreenFooter, ScreenHeader, ScrollBody } from '@/components/layout'
import { Button, ListRow, Notice, OfflineBanner, RowGroup, SwitchRow } from '@/components/ui'
import { useConfirm } from '@/hooks/useConfirm'
import { useIsOffline } from '@/hooks/useIsOffline'
import { useSession } from '@/hooks/useSession'
import { useToast } from '@/hooks/useToast'

export function DeleteAccountScreen(): ReactElement {
	const { t } = useTranslation(['deletion', 'account'])
	const { formatDate } = useFormat()
	const { showSuccess } = useToast()
	const { callApi, signOut } = useSession()
	const confirm = useConfirm()
	const isOffline = useIsOffline()
	const [shouldEraseContent, setShouldEraseContent] = useState(false)
	const date = formatDate(Date.now() + LIMITS.deletionDelayMs)

	async function requestDeletion(): Promise<void> {
		if (
			!(await confirm({
				title: t('confirmTitle'),
				message: t('confirmMessage', { date }),
				confirmLabel: t('submit'),
				isDestructive: true
			}))
		)
			return
		const { dueAt } = await callApi('requestDeletion', { shouldEraseContent })
		await signOut()
		showSuccess(t('requested', { date: formatDate(dueAt) }))
	}

	return (
		<Screen>
			<ScreenHeader title={t('account:deleteAccount')} />
			{isOffline && <OfflineBanner />}
			<ScrollBody>
				<RowGroup>
					<ListRow
						icon={EyeOff}
						tone='warning'
						title={t('now.title')}
						subtitle={t('now.detail')}
					/>
					<ListRow
						icon={UserX}
						tone='danger'
						title={t('later.title', { date })}
						subtitle={t('later.detail')}
					/>
					<ListRow icon={Unlink} title={t('kept.title')} subtitle={t('kept.detail')} />
				</RowGroup>
				<RowGroup>
					<SwitchRow
						title={t('eraseContent')}
						subtitle={t('eraseContentDetail')}
						value={shouldEraseContent}
						onChange={setShouldEraseContent}
					/>
				</RowGroup>
				<Notice icon={Undo2} message={t('cancellable', { date })} />
			</ScrollBody>
			<ScreenFooter>
				<Button
					variant='danger'
					label={t('submit')}
					disabled={isOffline}
					onPress={requestDeletion}
				/>
			</ScreenFooter>
		</Screen>
	)
}
