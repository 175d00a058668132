export interface InboxMessage {
	/** The envelope recipients, in lower case. */
	recipients: string[]
	subject: string
	text: string
	/** The six-digit sign-in code, or null for any other mail. */
	code: string | null
	receivedAt: number
}
