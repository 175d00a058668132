import Award from 'lucide-react-native/icons/award'
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business'
import GraduationCap from 'lucide-react-native/icons/graduation-cap'
import Plus from 'lucide-react-native/icons/plus'
import Stethoscope from 'lucide-react-native/icons/stethoscope'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { compareResumeEntries } from '@core/jobs/resume'
import {
	RESUME_ENTRY_TYPES,
	type ResumeEntry,
	type ResumeEntryType
} from '@core/jobs/resume.schema'
import { createResumeEntry } from '@core/jobs/starter-resume'
import { LIMITS } from '@core/limits'

import { type IconComponent, ListRow, RowGroup, SectionHeader, type Tone } from '@/components/ui'
import { useResumePeriod } from '@/hooks/jobs/useResumePeriod'
import { useSheetSubject } from '@/hooks/useSheetSubject'
import { useToast } from '@/hooks/useToast'

import { ResumeEntrySheet } from './ResumeEntrySheet'

const ENTRY_TILES: Record<ResumeEntryType, { icon: IconComponent; tone: Tone }> = {
	experience: { icon: BriefcaseBusiness, tone: 'primary' },
	training: { icon: Stethoscope, tone: 'success' },
	education: { icon: GraduationCap, tone: 'info' },
	licence: { icon: Award, tone: 'warning' }
}

interface EditedEntry {
	entry: ResumeEntry
	/** Null for a new entry. */
	index: number | null
}

interface ResumeEntriesFieldProps {
	entries: ResumeEntry[]
	onChange(entries: ResumeEntry[]): void
}

export function ResumeEntriesField({ entries, onChange }: ResumeEntriesFieldProps): ReactElement {
	const { t } = useTranslation('jobs')
	const { showError } = useToast()
	const formatPeriod = useResumePeriod()
	const { subject, openSheet, sheetProps } = useSheetSubject<EditedEntry>()
	const otherEntries = entries.filter((_, index) => index !== subject?.index)

	function addEntry(type: ResumeEntryType): void {
		if (entries.length < LIMITS.resumeEntryCount)
			openSheet({ entry: createResumeEntry(type), index: null })
		else showError(t('resume.entryLimit', { limit: LIMITS.resumeEntryCount }))
	}

	function replaceEditedEntry(replacements: ResumeEntry[]): void {
		// A closing sheet still takes taps, and by then `subject.index` may name another entry.
		if (sheetProps.isOpen)
			onChange([...otherEntries, ...replacements].sort(compareResumeEntries))
	}

	function renderEntry(entry: ResumeEntry, index: number): ReactElement {
		return (
			<ListRow
				key={index}
				{...ENTRY_TILES[entry.type]}
				title={entry.org}
				subtitle={`${entry.note}\n${formatPeriod(entry) ?? t('resume.undated')}`.trim()}
				onPress={() => openSheet({ entry, index })}
			/>
		)
	}

	return (
		<>
			{RESUME_ENTRY_TYPES.map(type => (
				<View key={type} className='gap-2'>
					<SectionHeader label={t(`entryTypes.${type}.title`)} />
					<RowGroup>
						{entries.map(
							(entry, index) => entry.type === type && renderEntry(entry, index)
						)}
						<ListRow
							icon={Plus}
							title={t(`entryTypes.${type}.add`)}
							hasChevron={false}
							onPress={() => addEntry(type)}
						/>
					</RowGroup>
				</View>
			))}
			{subject && (
				<ResumeEntrySheet
					{...sheetProps}
					entry={subject.entry}
					onSubmit={entry => replaceEditedEntry([entry])}
					onRemove={subject.index === null ? null : () => replaceEditedEntry([])}
				/>
			)}
		</>
	)
}
