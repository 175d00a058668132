import { z } from 'zod'

/** The comment on each kind names the record that `targetId` identifies. */
const NOTIFICATION_KINDS = [
	'message', // conversation
	'comment', // post
	'reply', // post
	'postHidden', // post
	'applicationStatus', // job posting
	'newApplication', // job posting
	'credentialDecision', // credential
	'recruiterDecision', // user
	'eventReminder' // event; scheduled by the device, never sent by the server
] as const

export type NotificationKind = (typeof NOTIFICATION_KINDS)[number]

/** A push carries no text and no name: the device words it from `kind`. */
export const pushPayloadSchema = z.object({
	kind: z.enum(NOTIFICATION_KINDS),
	targetId: z.string(),
	/** The time of the event, not of the delivery, so that a repeated send changes nothing. */
	createdAt: z.number()
})

export type PushPayload = z.output<typeof pushPayloadSchema>

/** `users/{uid}/notifications/{id}`. */
export interface AppNotification extends PushPayload {
	id: string
}

/** Pushes of one kind for one target share an id, so the newest replaces the others. */
export function getNotificationId({
	kind,
	targetId
}: Pick<PushPayload, 'kind' | 'targetId'>): string {
	return `${kind}_${targetId}`
}
