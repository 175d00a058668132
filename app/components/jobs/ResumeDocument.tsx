import BadgeCheck from 'lucide-react-native/icons/badge-check'
import { Fragment, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { ResumeSnapshot } from '@core/jobs/resume'
import { RESUME_ENTRY_TYPES, type ResumeEntry } from '@core/jobs/resume.schema'

import { Avatar, Card, Icon, RowGroup, SectionHeader, Text } from '@/components/ui'
import { useMemberSubtitle } from '@/hooks/directory/useMemberSubtitle'
import { useResumePeriod } from '@/hooks/jobs/useResumePeriod'

import { ContactRows } from './ContactRows'

function EntryRow({ entry }: { entry: ResumeEntry }): ReactElement {
	const formatPeriod = useResumePeriod()
	const period = formatPeriod(entry)
	return (
		<View className='gap-0.5 py-3'>
			<Text weight='semibold'>{entry.org}</Text>
			{entry.note !== '' && <Text variant='secondary'>{entry.note}</Text>}
			{period !== null && (
				<Text variant='caption' tone='muted'>
					{period}
				</Text>
			)}
		</View>
	)
}

interface ResumeDocumentProps {
	resume: ResumeSnapshot
	ownerId: string
}

/** The one rendering of a resume, so that an applicant previews exactly what a recruiter reads. */
export function ResumeDocument({ resume, ownerId }: ResumeDocumentProps): ReactElement {
	const { t } = useTranslation(['jobs', 'directory'])
	const getSubtitle = useMemberSubtitle()
	const sections = RESUME_ENTRY_TYPES.map(type => ({
		type,
		entries: resume.entries.filter(entry => entry.type === type)
	})).filter(({ entries }) => entries.length > 0)

	return (
		<>
			<Card className='gap-3'>
				<View className='flex-row items-center gap-3'>
					<Avatar name={resume.name} seed={ownerId} size={56} />
					<View className='flex-1 gap-0.5'>
						<Text role='heading' variant='title'>
							{resume.name}
						</Text>
						<View className='flex-row items-center gap-1'>
							<Icon
								icon={BadgeCheck}
								size={15}
								tone='primary'
								accessibilityLabel={t('directory:verified')}
							/>
							<Text variant='secondary' tone='muted' className='shrink'>
								{getSubtitle(resume)}
							</Text>
						</View>
					</View>
				</View>
				{resume.introduction !== '' && <Text>{resume.introduction}</Text>}
			</Card>
			<ContactRows contact={resume} />
			{sections.map(({ type, entries }) => (
				<Fragment key={type}>
					<SectionHeader label={t(`entryTypes.${type}.title`)} className='mt-1' />
					<RowGroup>
						{entries.map((entry, index) => (
							<EntryRow key={index} entry={entry} />
						))}
					</RowGroup>
				</Fragment>
			))}
		</>
	)
}
