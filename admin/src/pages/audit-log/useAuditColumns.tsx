import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useLanguage } from '@core/hooks/useLanguage'
import { type AuditEntryView, OPERATOR_ID } from '@core/members/audit-log'

import { MemberLink } from '@admin/components/review/MemberLink'
import { type Column, DateTime, TextLink } from '@admin/components/ui'

import { getActionLabel } from './action-labels'

/** The collections whose records each belong to one account. */
const ACCOUNT_TARGET_TYPES = ['users', 'credentials', 'recruiterRequests', 'deletionRequests']

export function useAuditColumns(): Record<
	'time' | 'action' | 'target' | 'moderator',
	Column<AuditEntryView>
> {
	const { t } = useTranslation('consoleAuditLog')
	const language = useLanguage()
	const deletedAccount = <span className='text-foreground-muted'>{t('deletedAccount')}</span>

	function renderAction({ action, reason }: AuditEntryView): ReactNode {
		return (
			<>
				<p className='font-semibold'>{getActionLabel(action, language)}</p>
				<p className='whitespace-pre-line text-label text-foreground-muted [overflow-wrap:anywhere]'>
					{reason}
				</p>
			</>
		)
	}

	function renderTarget({
		targetType,
		targetId,
		targetName,
		subjectUserId
	}: AuditEntryView): ReactNode {
		if (targetType === 'reportCases')
			return <TextLink path={`/reports?id=${targetId}`} label={t('viewReport')} />
		if (!ACCOUNT_TARGET_TYPES.includes(targetType)) {
			return (
				targetName ?? (
					<code className='break-all text-caption text-foreground-muted'>{targetId}</code>
				)
			)
		}
		return targetName ? (
			<MemberLink userId={subjectUserId ?? targetId} label={targetName} />
		) : (
			deletedAccount
		)
	}

	function renderModerator({ moderatorId, moderatorName }: AuditEntryView): ReactNode {
		if (moderatorId === OPERATOR_ID) return t('operator')
		return moderatorName ? (
			<TextLink path={`/audit-log?moderatorId=${moderatorId}`} label={moderatorName} />
		) : (
			deletedAccount
		)
	}

	return {
		time: {
			header: t('time'),
			className: 'w-44 text-foreground-muted',
			renderCell: entry => <DateTime time={entry.createdAt} />
		},
		action: { header: t('action'), className: 'min-w-48', renderCell: renderAction },
		target: { header: t('target'), className: 'w-1/4', renderCell: renderTarget },
		moderator: { header: t('moderator'), className: 'w-40', renderCell: renderModerator }
	}
}
