import type { ReactElement } from 'react'

import { Chip, ChipRow } from '@/components/ui'

interface StatusChipsProps<Status> {
	statuses: readonly Status[]
	value: Status
	onChange(status: NoInfer<Status>): void
	getLabel(status: Status): string
}

export function StatusChips<Status extends string | null>({
	statuses,
	value,
	onChange,
	getLabel
}: StatusChipsProps<Status>): ReactElement {
	return (
		<ChipRow>
			{statuses.map(status => (
				<Chip
					key={String(status)}
					role='radio'
					label={getLabel(status)}
					isSelected={status === value}
					onPress={() => onChange(status)}
				/>
			))}
		</ChipRow>
	)
}
