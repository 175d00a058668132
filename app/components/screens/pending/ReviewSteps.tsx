import Check from 'lucide-react-native/icons/check'
import DoorOpen from 'lucide-react-native/icons/door-open'
import Hourglass from 'lucide-react-native/icons/hourglass'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { CredentialSummary } from '@core/credentials/credential'
import { useFormat } from '@core/hooks/useFormat'

import { Badge, ListRow, RowGroup } from '@/components/ui'
import { useMemberSubtitle } from '@/hooks/directory/useMemberSubtitle'

const VISIBLE_DIGIT_COUNT = 3

interface ReviewStepsProps {
	credential: CredentialSummary
	isApproved: boolean
}

export function ReviewSteps({ credential, isApproved }: ReviewStepsProps): ReactElement {
	const { t } = useTranslation('credentials')
	const { formatDayLabel, formatTime } = useFormat()
	const getSubtitle = useMemberSubtitle()
	const { kind, number, submittedAt } = credential
	const maskedNumber = `${t(`numberLabel.${kind}`)} •••${number.slice(-VISIBLE_DIGIT_COUNT)}`
	const reviewTone = isApproved ? 'success' : 'warning'

	return (
		<RowGroup>
			<ListRow
				icon={Check}
				tone='success'
				title={t('pending.submitted')}
				subtitle={`${formatDayLabel(submittedAt)}, ${formatTime(submittedAt)}`}
			/>
			<ListRow
				icon={isApproved ? Check : Hourglass}
				tone={reviewTone}
				title={isApproved ? t('pending.reviewed') : t('pending.underReview')}
				subtitle={`${maskedNumber} · ${getSubtitle({ ...credential, affiliation: '' })}`}
				trailing={
					<Badge
						tone={reviewTone}
						label={isApproved ? t('status.approved') : t('status.pending')}
					/>
				}
			/>
			<ListRow
				icon={DoorOpen}
				tone={isApproved ? 'primary' : 'neutral'}
				title={t('pending.welcome')}
				subtitle={t('pending.welcomeDetail')}
			/>
		</RowGroup>
	)
}
