import GraduationCap from 'lucide-react-native/icons/graduation-cap'
import type { ReactElement } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import type { z } from 'zod'

import { CLUB_TOPICS, type Club } from '@core/community/club'
import { newClubSchema } from '@core/community/community.schema'
import { canJoinClub } from '@core/community/posting-policy'
import { useZodForm } from '@core/hooks/useZodForm'
import { LIMITS } from '@core/limits'

import { CLUB_TOPIC_ICONS } from '@/components/community/community-icons'
import { FormBody, Screen, ScreenFooter, ScreenHeader } from '@/components/layout'
import {
	Button,
	Chip,
	ChipRow,
	Field,
	FormSwitchRow,
	FormTextField,
	RowGroup
} from '@/components/ui'
import { useConfirmPersonalData } from '@/hooks/community/useConfirmPersonalData'
import { useCurrentUser } from '@/hooks/useCurrentUser'
import { useDiscardGuard } from '@/hooks/useDiscardGuard'

interface ClubFormProps {
	/** The club to edit, or null for a new one. */
	club: Club | null
	onSubmit(values: z.output<typeof newClubSchema>): Promise<unknown>
	/** Leaves the screen, once `onSubmit` has resolved. */
	onSaved(): void
}

export function ClubForm({ club, onSubmit, onSaved }: ClubFormProps): ReactElement {
	const { t } = useTranslation(['community', 'common'])
	const confirmPersonalData = useConfirmPersonalData()
	const isStudentClubRequired = !canJoinClub(useCurrentUser(), { isStudentClub: false })
	const { control, formState, handleSubmit } = useZodForm(newClubSchema, {
		defaultValues: club ?? {
			name: '',
			description: '',
			topic: 'social',
			isStudentClub: isStudentClubRequired
		}
	})
	const { field: topicField } = useController({ control, name: 'topic' })
	const { allowLeave } = useDiscardGuard(formState.isDirty)

	const submitForm = handleSubmit(async values => {
		if (!(await confirmPersonalData(values.name, values.description))) return
		await onSubmit(values)
		allowLeave()
		onSaved()
	})

	return (
		<Screen>
			<ScreenHeader title={club ? t('club.edit') : t('club.create')} />
			<FormBody>
				<FormTextField
					control={control}
					name='name'
					label={t('club.form.name')}
					characterLimit={LIMITS.clubNameLength}
				/>
				<FormTextField
					control={control}
					name='description'
					label={t('club.form.description')}
					placeholder={t('club.form.descriptionPlaceholder')}
					characterLimit={LIMITS.clubDescriptionLength}
					multiline
				/>
				<Field label={t('club.form.topic')}>
					<ChipRow isWrapping>
						{CLUB_TOPICS.map(topic => (
							<Chip
								key={topic}
								role='radio'
								icon={CLUB_TOPIC_ICONS[topic].icon}
								label={t(`club.topics.${topic}`)}
								isSelected={topic === topicField.value}
								onPress={() => topicField.onChange(topic)}
							/>
						))}
					</ChipRow>
				</Field>
				{!club && (
					<RowGroup>
						<FormSwitchRow
							control={control}
							name='isStudentClub'
							icon={GraduationCap}
							tone='primary'
							title={t('club.studentClub')}
							subtitle={t('club.form.studentClubHint')}
							disabled={isStudentClubRequired}
						/>
					</RowGroup>
				)}
			</FormBody>
			<ScreenFooter>
				<Button
					label={club ? t('common:save') : t('club.form.submit')}
					onPress={submitForm}
				/>
			</ScreenFooter>
		</Screen>
	)
}
