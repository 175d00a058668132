import { once } from 'node:events'
import { parseArgs } from 'node:util'

import { getEmulatorLogPath } from '../backend/emulators'
import { watchDevFunctions } from '../backend/functions-bundle'
import { resetToSeed } from '../backend/reset-to-seed'
import { startScheduler } from '../backend/scheduler'
import { startBackend } from '../backend/start-backend'
import { startMetro } from '../frontends/app-server'
import { startConsole } from '../frontends/console-server'
import type { InboxMessage } from '../mail/inbox-message'
import { findLanHost, getPublicHost } from '../network-host'
import { getLoopbackUrl, getPorts } from '../ports'
import { MISSING_CHROMIUM_MESSAGE, findChromiumPath } from '../runner/chromium-path'
import { requireFreePorts } from '../runner/prerequisites'
import { runWithServices } from '../runner/run-with-services'
import { waitUntilServing } from '../runner/wait-until-serving'
import { SEED_ACCOUNTS } from '../seed/seed-accounts'

function printMessage({ recipients, subject, code }: InboxMessage): void {
	console.log(`[mail] ${recipients.join(', ')}: ${code ? `sign-in code ${code}` : subject}`)
}

function printSummary(): void {
	const accounts = Object.values(SEED_ACCOUNTS)
	const emailWidth = Math.max(...accounts.map(({ email }) => email.length))
	const logins = accounts.map(
		({ email, name, description }) => `  ${email.padEnd(emailWidth)}  ${name}: ${description}`
	)
	// The preview needs Web Crypto, which browsers offer over HTTP only on loopback.
	console.log(`
Wardroom is running. Ctrl-C stops everything.

  Phone            npm run dev -- --lan, then scan the QR code with a development build
  Browser preview  ${getLoopbackUrl('metro')}
  Web console      ${getLoopbackUrl('console')}
  Mail inbox       http://${getPublicHost()}:${getPorts().inbox}
  Emulator log     ${getEmulatorLogPath()}

Test logins (each sign-in code appears here and in the inbox):

${logins.join('\n')}
`)
}

runWithServices(async services => {
	const { values } = parseArgs({ options: { lan: { type: 'boolean' } } })
	if (values.lan) process.env.WARDROOM_HOST ??= findLanHost()
	if (!findChromiumPath()) console.warn(MISSING_CHROMIUM_MESSAGE)
	await requireFreePorts(['metro', 'console'])

	await startBackend(services, { onMessage: printMessage })
	await resetToSeed()
	services.add(await watchDevFunctions())
	services.add(startScheduler())

	startConsole(services)
	const metro = startMetro(services)
	waitUntilServing(`${getLoopbackUrl('metro')}/status`).then(printSummary)
	// Metro reads Ctrl-C from the raw terminal, so its exit is what ends this command.
	await once(metro, 'exit')
})
