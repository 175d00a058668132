import { type RefObject, useRef } from 'react'
import type { TextInput } from 'react-native'
import { useStore } from 'zustand'

import { useMessenger } from '@/hooks/messaging/useMessenger'

const COMPOSITION_COMMIT_WINDOW_MS = 50
const ENDS_IN_HANGUL = /[ㄱ-ㅣ가-힣]$/

interface DraftInput {
	text: string
	changeText(text: string): void
	/** Empties the input and returns its latest text, which may be newer than `text`. */
	takeText(): string
	/** Puts back text that could not be queued, before anything typed since. */
	restoreText(text: string): void
}

export function useDraftInput(draftKey: string, inputRef: RefObject<TextInput | null>): DraftInput {
	const { drafts } = useMessenger()
	const text = useStore(drafts, state => state[draftKey] ?? '')
	// A Korean keyboard commits the syllable being composed after the input is cleared, which
	// reports the end of the sent message as new input.
	const composingTextRef = useRef('')

	function getLatestText(): string {
		return drafts.getState()[draftKey] ?? ''
	}

	function saveText(newText: string): void {
		drafts.setState({ [draftKey]: newText === '' ? undefined : newText })
	}

	return {
		text,
		changeText(newText) {
			const isLateCommit = newText !== '' && composingTextRef.current.endsWith(newText)
			if (isLateCommit) inputRef.current?.clear()
			else saveText(newText)
		},
		takeText() {
			const latestText = getLatestText()
			if (ENDS_IN_HANGUL.test(latestText)) {
				composingTextRef.current = latestText
				setTimeout(() => (composingTextRef.current = ''), COMPOSITION_COMMIT_WINDOW_MS)
			}
			inputRef.current?.clear()
			saveText('')
			drafts.flushSave()
			return latestText
		},
		restoreText: unsentText => saveText(unsentText + getLatestText())
	}
}
