import { BriefcaseMedical, ShieldCheck } from 'lucide-react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { MemberSummary } from '@core/members/member'

import { Badge } from '@admin/components/ui'

const STATUS_TONES = {
	none: 'neutral',
	pending: 'warning',
	verified: 'success',
	rejected: 'danger',
	suspended: 'danger',
	deleting: 'neutral'
} as const

export function MemberStatusBadge({ accountStatus, verification }: MemberSummary): ReactElement {
	const { t } = useTranslation('consoleMembers')
	const status = accountStatus === 'active' ? verification : accountStatus
	return <Badge tone={STATUS_TONES[status]} label={t(`status.${status}`)} />
}

export function MemberBadges(member: MemberSummary): ReactElement {
	const { t } = useTranslation('consoleMembers')
	return (
		<>
			{member.isModerator && (
				<Badge tone='primary' icon={ShieldCheck} label={t('moderator')} />
			)}
			{member.isRecruiter && (
				<Badge tone='info' icon={BriefcaseMedical} label={t('recruiter')} />
			)}
			<MemberStatusBadge {...member} />
		</>
	)
}
