import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Notice } from '@/components/ui'
import type { ApplyRefusal } from '@/hooks/jobs/useApplicationRefusal'

/** Says why the button below it is disabled. */
export function RefusalNotice({ refusal }: { refusal: ApplyRefusal }): ReactElement {
	const { t } = useTranslation(['jobs', 'errors'])
	return (
		<Notice
			tone='neutral'
			message={refusal === 'offline' ? t('detail.offline') : t(`errors:${refusal}`)}
		/>
	)
}
