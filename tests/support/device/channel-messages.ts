/** Returns the Firestore messages in the body of a WebChannel request, and none for any other body. */
export function parseChannelMessages(requestBody: string) {
	return [...new URLSearchParams(requestBody)]
		.filter(([name]) => /^req\d+___data__$/.test(name))
		.map(([, message]) => JSON.parse(message))
}
