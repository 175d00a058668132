import type { ReactElement } from 'react'
import { renderToStaticMarkup } from 'react-dom/server'

import type { InboxMessage } from './inbox-message'

const REFRESH_INTERVAL_SECONDS = 5

const STYLESHEET = `
	:root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif }
	body { max-width: 40rem; margin: 2rem auto; padding: 0 1rem }
	article { border-top: 1px solid GrayText; padding: 1rem 0 }
	h2 { font-size: 1rem; margin: 0 }
	code { display: block; font-size: 2rem; user-select: all }
	p { white-space: pre-wrap; overflow-wrap: anywhere }
`

function InboxPage({ messages }: { messages: InboxMessage[] }): ReactElement {
	return (
		<html lang='en'>
			<head>
				<title>Wardroom dev inbox</title>
				<meta name='viewport' content='width=device-width, initial-scale=1' />
				<meta httpEquiv='refresh' content={String(REFRESH_INTERVAL_SECONDS)} />
				<style>{STYLESHEET}</style>
			</head>
			<body>
				<h1>Wardroom dev inbox</h1>
				{messages.length === 0 && <p>No mail yet. Request a sign-in code in the app.</p>}
				{messages.map((message, index) => (
					<article key={index}>
						<h2>{message.subject}</h2>
						<small>
							{message.recipients.join(', ')} ·{' '}
							{new Date(message.receivedAt).toLocaleTimeString()}
						</small>
						{message.code && <code>{message.code}</code>}
						<p>{message.text}</p>
					</article>
				))}
			</body>
		</html>
	)
}

export function renderInboxPage(messages: InboxMessage[]): string {
	return `<!doctype html>${renderToStaticMarkup(<InboxPage messages={messages} />)}`
}
