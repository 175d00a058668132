import CornerDownRight from 'lucide-react-native/icons/corner-down-right'
import EyeOff from 'lucide-react-native/icons/eye-off'
import UserRound from 'lucide-react-native/icons/user-round'
import VenetianMask from 'lucide-react-native/icons/venetian-mask'
import X from 'lucide-react-native/icons/x'
import type { ReactElement, Ref } from 'react'
import { useTranslation } from 'react-i18next'
import { type TextInput, View } from 'react-native'

import type { VisibleComment } from '@core/community/comment'
import type { PostDetail } from '@core/community/post'
import { isAnonymityRequired } from '@core/community/posting-policy'
import { LIMITS } from '@core/limits'

import { PostingGate } from '@/components/community/PostingGate'
import { SmallClubWarning } from '@/components/community/SmallClubWarning'
import {
	Avatar,
	ComposerBar,
	ComposerLock,
	Icon,
	IconButton,
	Notice,
	Text,
	Touchable
} from '@/components/ui'
import { useCommunityNames } from '@/hooks/community/useCommunityNames'
import type { PostingAccess } from '@/hooks/community/usePostingAccess'

import type { CommentDraft } from './useCommentDraft'

interface CommentComposerProps {
	post: PostDetail
	access: PostingAccess
	draft: CommentDraft
	inputRef: Ref<TextInput>
}

export function CommentComposer({
	post,
	access,
	draft,
	inputRef
}: CommentComposerProps): ReactElement {
	const { t } = useTranslation('community')
	const { isAnonymous, repliedComment } = draft
	const isRevealingAuthor = !isAnonymous && post.isOwn && post.author.kind === 'anonymous'

	if (post.isHidden) return <ComposerLock icon={EyeOff} title={t('comment.closedTitle')} />

	return (
		<PostingGate access={access}>
			<ComposerBar
				ref={inputRef}
				value={draft.text}
				onChangeText={draft.changeText}
				editable={draft.pendingComment === null}
				placeholder={
					isAnonymous ? t('comment.placeholderAnonymous') : t('comment.placeholderNamed')
				}
				characterLimit={LIMITS.commentLength}
				onSend={draft.sendComment}
				header={
					<>
						{isAnonymous && <SmallClubWarning board={access.board} />}
						{isRevealingAuthor && (
							<Notice tone='warning' message={t('comment.namedWarning')} />
						)}
						{repliedComment && (
							<ReplyPreview
								comment={repliedComment}
								onCancel={() => draft.setRepliedComment(null)}
							/>
						)}
					</>
				}
				leading={
					<Touchable
						role='switch'
						aria-label={t('composer.anonymous')}
						aria-checked={isAnonymous}
						disabled={isAnonymityRequired(access.board)}
						onPress={() => draft.setIsAnonymous(!isAnonymous)}
						className='h-11 w-11 items-center justify-center'
					>
						<Avatar
							icon={isAnonymous ? VenetianMask : UserRound}
							tone={isAnonymous ? 'primary' : 'neutral'}
							size={40}
						/>
					</Touchable>
				}
			/>
		</PostingGate>
	)
}

function ReplyPreview({
	comment,
	onCancel
}: {
	comment: VisibleComment
	onCancel(): void
}): ReactElement {
	const { t } = useTranslation('community')
	const name = useCommunityNames().getAuthorName(comment.author)

	return (
		<View className='-my-1 flex-row items-center gap-3 pl-3'>
			<Icon icon={CornerDownRight} tone='primary' size={18} />
			<View className='flex-1'>
				<Text variant='label' tone='primary' numberOfLines={1}>
					{t('comment.replyTo', { name })}
				</Text>
				<Text variant='caption' tone='muted' numberOfLines={1}>
					{comment.body}
				</Text>
			</View>
			<IconButton
				icon={X}
				variant='plain'
				tone='muted'
				accessibilityLabel={t('comment.cancelReply')}
				onPress={onCancel}
			/>
		</View>
	)
}
