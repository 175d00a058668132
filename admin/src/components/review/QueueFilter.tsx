import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { QueueName } from '@core/moderation/moderation-overview'

import { ChipGroup, type Option } from '@admin/components/ui'
import { useOverviewQuery } from '@admin/hooks/useOverviewQuery'

interface QueueFilterProps<Status> {
	queueName: QueueName
	/** The first option is the queue itself, and shows its size. */
	options: Option<Status>[]
	value: Status
	onChange(value: Status): void
}

export function QueueFilter<Status>({
	queueName,
	options,
	...props
}: QueueFilterProps<Status>): ReactElement {
	const { t } = useTranslation('console')
	const itemCount = useOverviewQuery().data?.[queueName].itemCount
	return (
		<ChipGroup
			{...props}
			label={t('status')}
			options={options.map(({ value, label }, index) => ({
				value,
				label: index === 0 && itemCount ? `${label} ${itemCount}` : label
			}))}
		/>
	)
}
