import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { useFormat } from '@core/hooks/useFormat'
import { type MemberDetail, getDisplayName } from '@core/members/member'

import { DetailSkeleton } from '@admin/components/review/DetailSkeleton'
import { useQualificationFacts } from '@admin/components/review/useQualificationFacts'
import { DateTime, DetailPane, FactList, QueryView, Section, Table } from '@admin/components/ui'
import { useApiQuery } from '@admin/hooks/useApiQuery'
import { useAuditColumns } from '@admin/pages/audit-log/useAuditColumns'

import { MemberActionList } from './MemberActionList'
import { MemberBadges } from './MemberBadges'

function MemberView({ member }: { member: MemberDetail }): ReactElement {
	const { t } = useTranslation('consoleMembers')
	const { formatNumber } = useFormat()
	const { time, action, moderator } = useAuditColumns()
	const facts = [
		...useQualificationFacts(member, member.latestCredential),
		{ label: t('joinedAt'), value: <DateTime isDateOnly time={member.createdAt} /> },
		{ label: t('points'), value: `${formatNumber(member.pointBalance)} P` },
		{ label: t('recruitsFor'), value: member.recruiterHospitalName }
	]

	return (
		<DetailPane
			title={getDisplayName(member)}
			subtitle={member.name && member.email}
			badges={<MemberBadges {...member} />}
		>
			<FactList facts={facts} />
			{member.availableActions.length > 0 && (
				<Section title={t('manage')}>
					<MemberActionList member={member} />
				</Section>
			)}
			{member.history.length > 0 && (
				<Section title={t('history')}>
					<Table
						label={t('history')}
						columns={[time, action, moderator]}
						rows={member.history}
					/>
				</Section>
			)}
		</DetailPane>
	)
}

export function MemberPane({ userId }: { userId: string }): ReactElement {
	const query = useApiQuery('getMemberDetail', { userId })
	return (
		<QueryView query={query} skeleton={<DetailSkeleton />}>
			{member => <MemberView member={member} />}
		</QueryView>
	)
}
