import EyeOff from 'lucide-react-native/icons/eye-off'
import { type ReactElement, useEffect } from 'react'
import { useTranslation } from 'react-i18next'

import { LIMITS } from '@core/limits'
import { toKeyVersions } from '@core/messaging/message'

import { MemberSearchList } from '@/components/directory/MemberSearchList'
import { Screen, ScreenHeader } from '@/components/layout'
import { MessageComposer } from '@/components/messaging/MessageComposer'
import { Notice } from '@/components/ui'
import { useMemberSelection } from '@/hooks/messaging/useMemberSelection'
import { useMessenger } from '@/hooks/messaging/useMessenger'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { sendShooter } from '@/services/messaging/send.service'

export function NewShooterScreen(): ReactElement {
	const { t } = useTranslation('messaging')
	const messenger = useMessenger()
	const navigation = useAppNavigation()
	const maxCount = LIMITS.shooterRecipientCount
	const { selectedIds, listProps } = useMemberSelection(
		maxCount,
		t('shooter.limitReached', { maxCount })
	)
	const total = selectedIds.length

	// Lets the composer ask about a changed key before the shooter is queued.
	useEffect(
		() => messenger.contactKeys.recordKeyVersions(toKeyVersions(listProps.selectedProfiles)),
		[messenger, listProps.selectedProfiles]
	)

	function getPlaceholder(): string {
		if (total === 0) return t('shooter.toNobody')
		return total === 1 ? t('shooter.toOne') : t('shooter.toMany', { total })
	}

	return (
		<Screen>
			<ScreenHeader
				title={t('newShooter')}
				subtitle={t('shooter.recipientCount', { total, maxCount })}
			/>
			<MemberSearchList
				{...listProps}
				header={<Notice icon={EyeOff} message={t('shooter.explanation')} />}
			/>
			<MessageComposer
				draftKey='shooter'
				placeholder={getPlaceholder()}
				recipientIds={selectedIds}
				hasUnsavedInput={total > 0}
				onSend={draft => sendShooter(messenger, selectedIds, draft)}
				closeScreen={navigation.goBack}
			/>
		</Screen>
	)
}
