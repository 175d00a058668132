import UserRound from 'lucide-react-native/icons/user-round'
import VenetianMask from 'lucide-react-native/icons/venetian-mask'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { Board } from '@core/community/board'
import { isAnonymityRequired } from '@core/community/posting-policy'

import { SmallClubWarning } from '@/components/community/SmallClubWarning'
import { Notice, RowGroup, SwitchRow } from '@/components/ui'

interface AnonymityFieldProps {
	board: Board
	/** A published post keeps its choice. */
	isPublished: boolean
	value: boolean
	onChange(isAnonymous: boolean): void
}

export function AnonymityField({
	board,
	isPublished,
	value,
	onChange
}: AnonymityFieldProps): ReactElement {
	const { t } = useTranslation('community')

	if (isPublished) {
		return (
			<Notice
				tone='primary'
				icon={value ? VenetianMask : UserRound}
				message={value ? t('composer.staysAnonymous') : t('composer.staysNamed')}
			/>
		)
	}
	if (isAnonymityRequired(board))
		return <Notice tone='primary' icon={VenetianMask} message={t('composer.alwaysAnonymous')} />
	return (
		<>
			<RowGroup>
				<SwitchRow
					icon={VenetianMask}
					tone='primary'
					title={t('composer.anonymous')}
					subtitle={t('composer.anonymousHint')}
					value={value}
					onChange={onChange}
				/>
			</RowGroup>
			{value && <SmallClubWarning board={board} />}
		</>
	)
}
