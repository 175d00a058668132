import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { createId } from '@core/id'
import { type MemberAction, type MemberDetail, getDisplayName } from '@core/members/member'

import { ReasonDialog } from '@admin/components/review/ReasonDialog'
import { useApiAction } from '@admin/hooks/useApiAction'

import { EmailDialog, HospitalDialog, PlainActionDialog, PointsDialog } from './MemberFormDialogs'

interface MemberActionDialogProps {
	action: MemberAction
	member: MemberDetail
	onClose(): void
}

export function MemberActionDialog({
	action,
	member,
	onClose
}: MemberActionDialogProps): ReactElement {
	const { t } = useTranslation('consoleMembers')
	const runAction = useApiAction()
	// One id for the life of the dialog, so that a retry cannot adjust the points twice.
	const [entryId] = useState(createId)
	const { label, detail, done } = t(`actions.${action}`, { returnObjects: true })
	const dialogProps = {
		title: `${label} · ${getDisplayName(member)}`,
		description: detail,
		submitLabel: label,
		onClose
	}
	const userId = member.id

	switch (action) {
		case 'changeMemberEmail':
			return (
				<EmailDialog
					{...dialogProps}
					onSubmit={values => runAction(action, { ...values, userId }, done)}
				/>
			)
		case 'adjustMemberPoints':
			return (
				<PointsDialog
					{...dialogProps}
					balance={member.pointBalance}
					onSubmit={values => runAction(action, { ...values, userId, entryId }, done)}
				/>
			)
		case 'grantRecruiterRights':
			return (
				<HospitalDialog
					{...dialogProps}
					onSubmit={values => runAction(action, { ...values, userId }, done)}
				/>
			)
		case 'revokeRecruiterRights':
		case 'revokeVerification':
		case 'suspendMember':
			return (
				<ReasonDialog
					{...dialogProps}
					hint={t('mailedReasonHint')}
					onSubmit={reason => runAction(action, { userId, reason }, done)}
				/>
			)
		case 'grantModeratorRights':
		case 'revokeModeratorRights':
		case 'restoreMember':
			return (
				<PlainActionDialog
					{...dialogProps}
					onSubmit={() => runAction(action, { userId }, done)}
				/>
			)
	}
}
