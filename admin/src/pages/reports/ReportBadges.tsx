import { EyeOff, ShieldAlert } from 'lucide-react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { ReportReason } from '@core/moderation/report'

import { Badge } from '@admin/components/ui'

export function ReasonBadge({ reason }: { reason: ReportReason }): ReactElement {
	const { t } = useTranslation('moderation')
	const label = t(`reasons.${reason}`)
	if (reason === 'privacy') return <Badge tone='danger' icon={ShieldAlert} label={label} />
	return <Badge label={label} />
}

export function HiddenBadge(): ReactElement {
	const { t } = useTranslation('moderation')
	return <Badge tone='warning' icon={EyeOff} label={t('queue.hidden')} />
}
