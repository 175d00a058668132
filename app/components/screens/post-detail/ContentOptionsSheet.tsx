import { setStringAsync } from 'expo-clipboard'
import Ban from 'lucide-react-native/icons/ban'
import Copy from 'lucide-react-native/icons/copy'
import Flag from 'lucide-react-native/icons/flag'
import Pencil from 'lucide-react-native/icons/pencil'
import Trash2 from 'lucide-react-native/icons/trash-2'
import UserRound from 'lucide-react-native/icons/user-round'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { PostDetail } from '@core/community/post'
import type { ReportTarget } from '@core/moderation/report'

import { ReportSheet } from '@/components/moderation/ReportSheet'
import { ActionSheet, type SheetAction, type SheetProps } from '@/components/ui'
import { useAuthorBlock } from '@/hooks/community/useAuthorBlock'
import { useCommunityNames } from '@/hooks/community/useCommunityNames'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useToast } from '@/hooks/useToast'

interface ContentOptionsSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title'> {
	content: Pick<PostDetail, 'author' | 'isOwn' | 'body'> & { isAuthorBlocked?: boolean }
	target: ReportTarget
	onEdit(): void
	onDelete(): Promise<void>
}

/** The options of a post or a comment. */
export function ContentOptionsSheet({
	content,
	target,
	onEdit,
	onDelete,
	...sheetProps
}: ContentOptionsSheetProps): ReactElement {
	const { t } = useTranslation(['community', 'common', 'moderation'])
	const { showSuccess } = useToast()
	const navigation = useAppNavigation()
	const { author, isOwn, isAuthorBlocked, body } = content
	const name = useCommunityNames().getAuthorName(author)
	const authorBlock = useAuthorBlock(target.parentId ?? target.id, author)
	const [isReporting, setIsReporting] = useState(false)

	const copyAction: SheetAction = {
		label: t('common:copy'),
		icon: Copy,
		onPress: () => setStringAsync(body).then(() => showSuccess(t('common:copied')))
	}
	const authorActions: SheetAction[] = [
		{ label: t('common:edit'), icon: Pencil, onPress: onEdit },
		{ label: t('common:delete'), icon: Trash2, tone: 'danger', onPress: onDelete }
	]
	const readerActions: (SheetAction | false | null)[] = [
		author.kind === 'named' && {
			label: t('author.viewProfile'),
			icon: UserRound,
			onPress: () => navigation.navigate('MemberProfile', { userId: author.id })
		},
		{
			label: t('moderation:report'),
			icon: Flag,
			tone: 'danger',
			onPress: () => setIsReporting(true)
		},
		!isAuthorBlocked &&
			authorBlock && {
				label: t('block.action', { name }),
				description: author.kind === 'anonymous' ? t('block.threadOnly') : undefined,
				icon: Ban,
				tone: 'danger',
				onPress: authorBlock.blockAuthor
			}
	]

	return (
		<>
			<ActionSheet
				{...sheetProps}
				subtitle={name}
				actions={[copyAction, ...(isOwn ? authorActions : readerActions)]}
			/>
			<ReportSheet
				subject={isReporting ? { target } : null}
				onClose={() => setIsReporting(false)}
			/>
		</>
	)
}
