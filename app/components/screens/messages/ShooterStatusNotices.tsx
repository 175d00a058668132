import Megaphone from 'lucide-react-native/icons/megaphone'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'

import { useFailedEntryActions } from '@/components/messaging/useFailedEntryActions'
import { ActionSheet, Notice } from '@/components/ui'
import { useMemberNames, useNameSummary } from '@/hooks/messaging/useMemberNames'
import { useMessenger } from '@/hooks/messaging/useMessenger'
import type { ShooterResult } from '@/services/messaging/messenger'
import type { OutboxEntry } from '@/services/messaging/outbox-entry'

/** Shooters that are queued or were refused, and the results that the user has not dismissed. */
export function ShooterStatusNotices(): ReactElement {
	const { outbox, shooterResults } = useMessenger()
	const { entries } = useStore(outbox.store)
	const results = useStore(shooterResults)

	return (
		<>
			{entries.map(
				entry =>
					entry.destination.type === 'shooter' && (
						<UnsentShooterNotice
							key={entry.id}
							entry={entry}
							recipientIds={entry.destination.recipientIds}
						/>
					)
			)}
			{Object.entries(results).map(
				([batchId, result]) =>
					result && (
						<ShooterResultNotice
							key={batchId}
							result={result}
							onDismiss={() => shooterResults.setState({ [batchId]: undefined })}
						/>
					)
			)}
		</>
	)
}

function UnsentShooterNotice({
	entry,
	recipientIds
}: {
	entry: OutboxEntry
	recipientIds: string[]
}): ReactElement {
	const { t } = useTranslation('messaging')
	const names = useNameSummary(recipientIds)
	const failure = useFailedEntryActions(entry)
	const [isSheetOpen, setIsSheetOpen] = useState(false)

	if (!failure) return <Notice icon={Megaphone} message={t('shooterStatus.sending', { names })} />
	return (
		<>
			<Notice
				tone='danger'
				title={t('shooterStatus.failed', { names })}
				message={failure.reason}
				action={{ label: t('shooterStatus.review'), onPress: () => setIsSheetOpen(true) }}
			/>
			<ActionSheet
				isOpen={isSheetOpen}
				onClose={() => setIsSheetOpen(false)}
				title={t('status.failed')}
				actions={failure.actions}
			/>
		</>
	)
}

function ShooterResultNotice({
	result: { deliveredCount, unreachedIds },
	onDismiss
}: {
	result: ShooterResult
	onDismiss(): void
}): ReactElement {
	const { t } = useTranslation('messaging')
	const names = useMemberNames(unreachedIds).join(', ')
	const action = { label: t('shooterStatus.dismiss'), onPress: onDismiss }

	function describeDelivery(): string {
		if (deliveredCount === 0) return t('shooterStatus.sentToNobody')
		return deliveredCount === 1
			? t('shooterStatus.sentToOne')
			: t('shooterStatus.sentToMany', { total: deliveredCount })
	}

	if (unreachedIds.length === 0)
		return (
			<Notice tone='success' icon={Megaphone} message={describeDelivery()} action={action} />
		)
	return (
		<Notice
			tone='warning'
			title={describeDelivery()}
			message={t('shooterStatus.unreached', { names })}
			action={action}
		/>
	)
}
