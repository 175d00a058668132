import { type App, getApps, initializeApp } from 'firebase-admin/app'
import { getAuth } from 'firebase-admin/auth'
import { getFirestore } from 'firebase-admin/firestore'

import { createHttpFeedFetcher } from '@functions/news/http-feed-fetcher'
import { createFirestorePushSender } from '@functions/notifications/firestore-push-sender'
import type { ServerContext } from '@functions/platform/context'
import { createSmtpMailer } from '@functions/platform/smtp-mailer'

import { retryClosedTransactions } from './backend/emulator-transactions'
import { getEmulatorEnvironment } from './emulator-environment'
import { createLocalMediaStore } from './media/local-media-store'
import { getPublicHost } from './network-host'
import { LOOPBACK_HOST, getPorts } from './ports'
import { DEV_PROJECT_ID } from './project-id'
import { createRecordingPushSender } from './push/recording-push-sender'
import { getMediaDirectory } from './runtime-directory'

const DEV_HASH_SECRET = 'wardroom-dev-hash-secret-for-emulators-only'

function createAdminApp(projectId: string): App {
	const app = initializeApp({ projectId }, projectId)
	retryClosedTransactions(getFirestore(app))
	return app
}

/** Another `demo-*` `projectId` is an empty Firestore database on which no trigger runs. */
export function createDevServerContext({ projectId = DEV_PROJECT_ID } = {}): ServerContext {
	Object.assign(process.env, getEmulatorEnvironment())
	const app = getApps().find(({ name }) => name === projectId) ?? createAdminApp(projectId)
	const firestore = getFirestore(app)
	const ports = getPorts()

	return {
		auth: getAuth(app),
		feedFetcher: createHttpFeedFetcher({ allowedAddresses: [LOOPBACK_HOST] }),
		firestore,
		mailer: createSmtpMailer({
			host: LOOPBACK_HOST,
			port: ports.smtp,
			requireTLS: false,
			fromAddress: 'no-reply@wardroom.test'
		}),
		mediaStore: createLocalMediaStore({
			baseUrl: `http://${getPublicHost()}:${ports.media}`,
			directory: getMediaDirectory()
		}),
		pushSender: createRecordingPushSender(createFirestorePushSender(firestore)),
		hashSecret: DEV_HASH_SECRET,
		getTime: Date.now
	}
}
