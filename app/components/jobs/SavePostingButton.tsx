import Bookmark from 'lucide-react-native/icons/bookmark'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { IconButton } from '@/components/ui'
import { useToggleSavedPosting } from '@/hooks/jobs/useToggleSavedPosting'
import type { PostingListing } from '@/services/jobs/posting.service'

interface SavePostingButtonProps {
	posting: PostingListing
	variant?: 'filled' | 'plain'
	className?: string
}

export function SavePostingButton({ posting, ...props }: SavePostingButtonProps): ReactElement {
	const { t } = useTranslation('jobs')
	const toggleSaved = useToggleSavedPosting()
	const { isSaved, title } = posting

	return (
		<IconButton
			{...props}
			icon={Bookmark}
			isFilled={isSaved}
			tone={isSaved ? 'primary' : 'muted'}
			accessibilityLabel={t(isSaved ? 'list.unsave' : 'list.save', { title })}
			onPress={() => toggleSaved(posting)}
		/>
	)
}
