import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { useFormat } from '@core/hooks/useFormat'

import { Chip, ChipRow, FilterChip, Text } from '@/components/ui'
import { usePostingOptions } from '@/hooks/jobs/usePostingOptions'
import type { PostingSearch } from '@/hooks/jobs/usePostingSearch'
import { MAX_COUNTED_POSTINGS } from '@/services/jobs/posting.service'

interface PostingFilterBarProps {
	search: PostingSearch
	onChange(changes: Partial<PostingSearch>): void
	/** Undefined until it is known. */
	postingCount: number | undefined
}

export function PostingFilterBar({
	search,
	onChange,
	postingCount
}: PostingFilterBarProps): ReactElement {
	const { t } = useTranslation('jobs')
	const { formatNumber } = useFormat()
	const options = usePostingOptions()

	function getCaption(): string | null {
		if (search.isSavedOnly) return t('list.savedCaption')
		if (postingCount === undefined) return null
		return postingCount < MAX_COUNTED_POSTINGS
			? t('list.postingCount', { count: postingCount })
			: t('list.postingCountCapped', { total: formatNumber(postingCount) })
	}

	return (
		<>
			<ChipRow>
				<FilterChip
					label={t('fields.department')}
					options={options.department}
					value={search.department}
					onChange={department => onChange({ department })}
				/>
				<FilterChip
					label={t('fields.region')}
					options={options.region}
					value={search.region}
					onChange={region => onChange({ region })}
				/>
				<FilterChip
					label={t('list.size')}
					options={options.hospitalSize}
					value={search.hospitalSize}
					onChange={hospitalSize => onChange({ hospitalSize })}
				/>
				<Chip
					role='checkbox'
					label={t('list.saved')}
					isSelected={search.isSavedOnly}
					onPress={() => onChange({ isSavedOnly: !search.isSavedOnly })}
				/>
			</ChipRow>
			<Text
				accessibilityLiveRegion='polite'
				variant='caption'
				tone='muted'
				className='-my-1 min-h-4'
			>
				{getCaption()}
			</Text>
		</>
	)
}
