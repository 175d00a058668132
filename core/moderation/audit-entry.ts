/** `auditLogs/{id}`: append-only. It names people by id only, so that it can outlive their accounts. */
export interface AuditEntry {
	id: string
	moderatorId: string
	/** The name of the operation. */
	action: string
	/** The collection of the record that the moderator acted on. */
	targetType: string
	targetId: string
	/** The moderator's own words, where the operation asks for them. */
	reason: string | null
	/** The member whom `reason` describes. Deleting that account erases `reason`. */
	subjectUserId: string | null
	createdAt: number
}
