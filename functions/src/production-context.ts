import { initializeApp } from 'firebase-admin/app'
import { getAuth } from 'firebase-admin/auth'
import { getFirestore } from 'firebase-admin/firestore'
import { getStorage } from 'firebase-admin/storage'
import { z } from 'zod'

import { parseConfiguration } from '@core/configuration'

import { createBucketMediaStore } from './media/bucket-media-store'
import { createHttpFeedFetcher } from './news/http-feed-fetcher'
import { createFirestorePushSender } from './notifications/firestore-push-sender'
import type { ServerContext } from './platform/context'
import { createSmtpMailer } from './platform/smtp-mailer'

/** The variables that come from Secret Manager. The others come from `functions/.env`. */
export const SECRET_NAMES = ['HASH_SECRET', 'SMTP_USER', 'SMTP_PASSWORD']

const configurationSchema = z.object({
	HASH_SECRET: z.string().min(32),
	SMTP_USER: z.string().min(1),
	SMTP_PASSWORD: z.string().min(1),
	SMTP_HOST: z.string().min(1),
	SMTP_PORT: z.coerce.number().int().positive(),
	MAIL_FROM_ADDRESS: z.email(),
	MEDIA_BUCKET: z.string().min(1)
})

export function createProductionContext(variables: NodeJS.ProcessEnv): ServerContext {
	const configuration = parseConfiguration(configurationSchema, variables)
	const app = initializeApp()
	const firestore = getFirestore(app)

	return {
		auth: getAuth(app),
		feedFetcher: createHttpFeedFetcher(),
		firestore,
		mailer: createSmtpMailer({
			host: configuration.SMTP_HOST,
			port: configuration.SMTP_PORT,
			auth: { user: configuration.SMTP_USER, pass: configuration.SMTP_PASSWORD },
			fromAddress: configuration.MAIL_FROM_ADDRESS
		}),
		mediaStore: createBucketMediaStore(getStorage(app).bucket(configuration.MEDIA_BUCKET)),
		pushSender: createFirestorePushSender(firestore),
		hashSecret: configuration.HASH_SECRET,
		getTime: Date.now
	}
}
