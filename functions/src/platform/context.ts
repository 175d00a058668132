import type { Auth } from 'firebase-admin/auth'
import type { Firestore } from 'firebase-admin/firestore'

import type { User } from '@core/account/user'
import type { PushPayload } from '@core/notifications/notification'

export interface Mail {
	to: string
	subject: string
	/** Mail is plain text only, so user input in it is never interpreted as markup. */
	text: string
}

export interface Mailer {
	sendMail(mail: Mail): Promise<void>
}

export interface PushSender {
	send(userId: string, payload: PushPayload): Promise<void>
}

export interface MediaStore {
	/** Signs a write-once PUT request of at most `maxByteLength` bytes. */
	createUploadUrl(
		path: string,
		options: { contentType: string; maxByteLength: number }
	): Promise<{ url: string; headers: Record<string, string> }>
	createDownloadUrl(path: string): Promise<string>
	hasObject(path: string): Promise<boolean>
	readObject(path: string): Promise<Uint8Array>
	copyObject(sourcePath: string, destinationPath: string): Promise<void>
	/** Succeeds when the object is already absent. */
	deleteObject(path: string): Promise<void>
}

export interface FeedResponse {
	body: Buffer
	/** From the Content-Type header, when it states one. */
	charset?: string
	/** The address after redirects. */
	url: string
}

export interface FeedFetcher {
	/** Rejects with a `feed-*` error. */
	fetchFeed(url: string): Promise<FeedResponse>
}

/** Everything that server code reaches outside itself. Each entry point builds one. */
export interface ServerContext {
	auth: Auth
	feedFetcher: FeedFetcher
	firestore: Firestore
	mailer: Mailer
	mediaStore: MediaStore
	pushSender: PushSender
	/** The HMAC key of sign-in codes and of identifiers that must not be reversible. */
	hashSecret: string
	/** Returns the current time in epoch milliseconds. */
	getTime(): number
}

/** The context of an eager read, which starts before the caller's record is loaded. */
export interface ReadContext extends ServerContext {
	caller: Pick<User, 'id'>
}

/** The context of one authenticated and authorised operation. */
export interface RequestContext extends ReadContext {
	caller: User
	sessionNumber: number
}
