import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { toApiError } from '@core/api/api-error'
import { LIMITS } from '@core/limits'

import { MemberSearchList } from '@/components/directory/MemberSearchList'
import { Screen, ScreenFooter, ScreenHeader } from '@/components/layout'
import { Button } from '@/components/ui'
import { useMemberSelection } from '@/hooks/messaging/useMemberSelection'
import { useDiscardGuard } from '@/hooks/useDiscardGuard'
import { useToast } from '@/hooks/useToast'

interface GroupMemberPickerProps {
	title: string
	/** Those already in the group. They count towards its limit. */
	memberIds: string[]
	header: ReactNode
	isHeaderDirty?: boolean
	submitLabel: string
	/** Call `allowLeave` before navigating away. */
	onSubmit(userIds: string[], allowLeave: () => void): Promise<void>
}

export function GroupMemberPicker({
	title,
	memberIds,
	header,
	isHeaderDirty = false,
	submitLabel,
	onSubmit
}: GroupMemberPickerProps): ReactElement {
	const { t } = useTranslation(['messaging', 'errors'])
	const { showError } = useToast()
	const maxCount = LIMITS.groupMemberCount
	const { selectedIds, listProps } = useMemberSelection(
		maxCount - memberIds.length,
		t('errors:group-full', { maxCount })
	)
	const { allowLeave } = useDiscardGuard(isHeaderDirty || selectedIds.length > 0)
	const total = new Set([...memberIds, ...selectedIds]).size

	function showRefusal(error: unknown): void {
		const refusedProfile = listProps.selectedProfiles.find(
			({ id }) => id === toApiError(error).parameters.userId
		)
		showError(refusedProfile ? t('group.cannotAdd', { name: refusedProfile.name }) : error)
	}

	return (
		<Screen>
			<ScreenHeader title={title} subtitle={t('group.selectionCount', { total, maxCount })} />
			<MemberSearchList {...listProps} header={header} excludedUserIds={memberIds} />
			<ScreenFooter>
				<Button
					label={submitLabel}
					disabled={selectedIds.length === 0}
					onPress={() => onSubmit(selectedIds, allowLeave).catch(showRefusal)}
				/>
			</ScreenFooter>
		</Screen>
	)
}
