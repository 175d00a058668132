import { MailPlus } from 'lucide-react'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { RECRUITER_REQUEST_STATUSES } from '@core/jobs/recruiter-request'

import { QueueFilter } from '@admin/components/review/QueueFilter'
import { Button, PageFrame } from '@admin/components/ui'
import { useUrlChoice } from '@admin/hooks/useUrlChoice'

import { InvitationDialog } from './InvitationDialog'
import { RequestTable } from './RequestTable'
import { StaffTable } from './StaffTable'

const LIST_NAMES = [...RECRUITER_REQUEST_STATUSES, 'staff'] as const

export function RecruitersPage(): ReactElement {
	const { t } = useTranslation(['consoleRecruiters', 'console', 'jobs'])
	const [listName, setListName] = useUrlChoice('list', LIST_NAMES)
	const [isInviting, setIsInviting] = useState(false)
	const options = LIST_NAMES.map(value => ({
		value,
		label: value === 'staff' ? t('staff.title') : t(`jobs:requestStatus.${value}`)
	}))

	return (
		<PageFrame
			title={t('console:pages.recruiters')}
			description={t('description')}
			actions={
				<Button
					icon={MailPlus}
					label={t('invitation.title')}
					onClick={() => setIsInviting(true)}
				/>
			}
			filters={
				<QueueFilter
					queueName='recruiterRequests'
					options={options}
					value={listName}
					onChange={setListName}
				/>
			}
		>
			{listName === 'staff' ? <StaffTable /> : <RequestTable status={listName} />}
			{isInviting && (
				<InvitationDialog
					onInvited={() => setListName('staff')}
					onClose={() => setIsInviting(false)}
				/>
			)}
		</PageFrame>
	)
}
