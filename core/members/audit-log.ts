import { z } from 'zod'

import { idSchema } from '../id'
import type { AuditEntry } from '../moderation/audit-entry'

/** The `moderatorId` of an entry that `npm run grant-moderator` wrote. */
export const OPERATOR_ID = 'operator'

const MAX_ACTION_LENGTH = 100

export const auditFiltersSchema = z.object({
	action: z.string().max(MAX_ACTION_LENGTH).nullable().default(null),
	moderatorId: idSchema.nullable().default(null),
	/** Both dates are inclusive, in Seoul time. */
	startDate: z.iso.date().nullable().default(null),
	endDate: z.iso.date().nullable().default(null)
})

export type AuditFilters = z.output<typeof auditFiltersSchema>

/** An entry with the current names behind its ids. A name is null once its record is deleted. */
export interface AuditEntryView extends AuditEntry {
	moderatorName: string | null
	/** The member's name, or the title of published content. A report has none. */
	targetName: string | null
}
