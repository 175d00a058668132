import { useRef, useState } from 'react'
import { Keyboard } from 'react-native'

import {
	type CommentPosition,
	type VisibleComment,
	getCommentPosition
} from '@core/community/comment'
import type { PostDetail } from '@core/community/post'
import { createId } from '@core/id'

import { useCommentChanges } from '@/hooks/community/useCommentChanges'
import { useConfirmPersonalData } from '@/hooks/community/useConfirmPersonalData'
import { useDiscardGuard } from '@/hooks/useDiscardGuard'

export interface PendingComment extends CommentPosition {
	status: 'sending'
	body: string
}

export interface CommentDraft {
	/** Empty while the comment is being sent. The text comes back if sending fails. */
	text: string
	isAnonymous: boolean
	repliedComment: VisibleComment | null
	pendingComment: PendingComment | null
	changeText(text: string): void
	setIsAnonymous(isAnonymous: boolean): void
	setRepliedComment(comment: VisibleComment | null): void
	sendComment(): Promise<void>
}

export function useCommentDraft(post: PostDetail): CommentDraft {
	const { addComment } = useCommentChanges(post.id)
	const confirmPersonalData = useConfirmPersonalData()
	const [text, setText] = useState('')
	const [anonymityChoice, setIsAnonymous] = useState<boolean | null>(null)
	const [repliedComment, setRepliedComment] = useState<VisibleComment | null>(null)
	const [pendingComment, setPendingComment] = useState<PendingComment | null>(null)
	// Resending an unchanged comment reuses its id, since the failed attempt may have been committed.
	const failedAttemptRef = useRef<{ fingerprint: string; commentId: string } | null>(null)
	const isAnonymous =
		anonymityChoice ?? (post.author.kind === 'anonymous' || post.ownAnonHandle !== null)
	useDiscardGuard(text.trim() !== '')

	async function sendComment(): Promise<void> {
		if (!(await confirmPersonalData(text))) return
		const fields = { body: text, isAnonymous, repliedCommentId: repliedComment?.id ?? null }
		const fingerprint = JSON.stringify(fields)
		const failedAttempt = failedAttemptRef.current
		const commentId =
			failedAttempt?.fingerprint === fingerprint ? failedAttempt.commentId : createId()

		Keyboard.dismiss()
		setPendingComment({
			...getCommentPosition(commentId, Date.now(), repliedComment),
			status: 'sending',
			body: text
		})
		try {
			await addComment({ ...fields, commentId })
			failedAttemptRef.current = null
			setText('')
			setRepliedComment(null)
		} catch (error) {
			failedAttemptRef.current = { fingerprint, commentId }
			throw error
		} finally {
			setPendingComment(null)
		}
	}

	return {
		text: pendingComment ? '' : text,
		isAnonymous,
		repliedComment,
		pendingComment,
		changeText(newText) {
			// A Korean keyboard reports the syllable that was being composed after the input is emptied.
			if (!pendingComment) setText(newText)
		},
		setIsAnonymous,
		setRepliedComment,
		sendComment
	}
}
