import { useCallback, useState } from 'react'

export interface SheetVisibility {
	isOpen: boolean
	onClose(): void
}

interface SheetSubject<Subject> {
	/** Kept after the sheet closes, since a sheet animates out and then runs its action. */
	subject: Subject | null
	openSheet(subject: Subject): void
	sheetProps: SheetVisibility
}

/** The state of one sheet that serves every row of a list. `openSheet` is stable. */
export function useSheetSubject<Subject>(): SheetSubject<Subject> {
	const [{ subject, isOpen }, setState] = useState<{ subject: Subject | null; isOpen: boolean }>({
		subject: null,
		isOpen: false
	})
	const openSheet = useCallback(
		(newSubject: Subject) => setState({ subject: newSubject, isOpen: true }),
		[]
	)
	return {
		subject,
		openSheet,
		sheetProps: { isOpen, onClose: () => setState({ subject, isOpen: false }) }
	}
}
