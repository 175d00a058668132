import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { ApplicationStatus } from '@core/jobs/application'

import { Badge, type Tone } from '@/components/ui'

const STATUS_TONES: Record<ApplicationStatus, Tone> = {
	submitted: 'neutral',
	reviewing: 'info',
	interview: 'primary',
	accepted: 'success',
	rejected: 'danger',
	withdrawn: 'neutral'
}

export function ApplicationStatusBadge({ status }: { status: ApplicationStatus }): ReactElement {
	const { t } = useTranslation('jobs')
	return <Badge tone={STATUS_TONES[status]} label={t(`applicationStatus.${status}`)} />
}
