import { mkdir, rm } from 'node:fs/promises'

import { startFeedServer } from '../feeds/feed-server'
import type { InboxMessage } from '../mail/inbox-message'
import { startMailServer } from '../mail/mail-server'
import { startMediaServer } from '../media/media-server'
import { getBindHost } from '../network-host'
import { type PortName, getPorts } from '../ports'
import { requireEmulatorTools, requireFreePorts } from '../runner/prerequisites'
import type { ServiceGroup } from '../runner/service-group'
import { getMediaDirectory, getRuntimeDirectory } from '../runtime-directory'
import { type JvmProfile, startEmulators } from './emulators'
import { buildDevFunctions } from './functions-bundle'

const BACKEND_PORT_NAMES: PortName[] = [
	'firestore',
	'auth',
	'functions',
	'smtp',
	'inbox',
	'media',
	'feeds',
	'hub',
	'logging',
	'firestoreWebsocket',
	'eventarc',
	'tasks'
]

interface BackendOptions {
	jvmProfile?: JvmProfile
	onMessage?: (message: InboxMessage) => void
}

/** Starts empty emulators and the mail, media and feed fakes. They run until `services` stops. */
export async function startBackend(
	services: ServiceGroup,
	{ jvmProfile = 'startup', onMessage }: BackendOptions = {}
): Promise<void> {
	await requireFreePorts(BACKEND_PORT_NAMES)
	await requireEmulatorTools()
	console.log('Starting the Firebase emulators...')

	await rm(getRuntimeDirectory(), { recursive: true, force: true })
	await mkdir(getMediaDirectory(), { recursive: true })
	await buildDevFunctions()

	const host = getBindHost()
	const ports = getPorts()
	services.add(
		await startMailServer({ host, smtpPort: ports.smtp, inboxPort: ports.inbox, onMessage })
	)
	services.add(
		await startMediaServer({ host, port: ports.media, directory: getMediaDirectory() })
	)
	services.add(await startFeedServer({ host, port: ports.feeds }))
	await startEmulators(services, host, jvmProfile)
}
