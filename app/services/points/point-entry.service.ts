import { collection } from 'firebase/firestore'

import type { Cursor, Page } from '@core/api/page'
import type { PointEntry } from '@core/points/point-entry'

import { fetchPage } from '../firestore/documents'
import type { Session } from '../session/session'

export function fetchPointEntries(
	{ firestore, userId }: Session,
	cursor: Cursor | null
): Promise<Page<PointEntry>> {
	return fetchPage(collection(firestore, 'users', userId, 'pointEntries'), {
		orderBy: { createdAt: 'desc' },
		cursor
	})
}
