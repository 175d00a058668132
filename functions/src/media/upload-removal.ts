import type { DocumentReference, QueryDocumentSnapshot } from 'firebase-admin/firestore'

import { hasPurpose } from '@core/media/media-path'

import type { ServerContext } from '../platform/context'
import { processInBatches } from '../platform/documents'
import { type UploadRecord, getUploadReference, toUploadRecord } from './upload-record'

/** A `Transaction` or a `WriteBatch`. */
interface SetWriter {
	set(reference: DocumentReference, upload: UploadRecord): unknown
}

/** Marks uploads unreferenced in the caller's commit, so that the scheduled cleanup covers a failed deletion. */
export function releaseUploads(context: ServerContext, writer: SetWriter, paths: string[]): void {
	for (const path of paths) {
		writer.set(getUploadReference(context, path), {
			path,
			ownerId: null,
			status: 'released',
			expiresAt: context.getTime()
		})
	}
}

export async function deleteUpload(context: ServerContext, path: string): Promise<void> {
	// The record goes last: it is how the scheduled cleanup finds the object.
	await context.mediaStore.deleteObject(path)
	await getUploadReference(context, path).delete()
}

/** Deletes released uploads now. It never rejects, since the caller's operation is already committed. */
export async function deleteUploads(context: ServerContext, paths: string[]): Promise<void> {
	await Promise.all(
		paths.map(path =>
			deleteUpload(context, path).catch(error =>
				console.error(
					`Deleting the upload at path=${path} failed; the scheduled cleanup retries it`,
					error
				)
			)
		)
	)
}

/** Reads the candidates again in a transaction: one may have been attached since the query. */
function releaseExpiredUploads(
	context: ServerContext,
	candidates: QueryDocumentSnapshot[]
): Promise<string[]> {
	return context.firestore.runTransaction(async transaction => {
		const snapshots = await transaction.getAll(...candidates.map(({ ref }) => ref))
		const paths = snapshots
			.flatMap(snapshot => toUploadRecord(snapshot) ?? [])
			.filter(({ expiresAt }) => expiresAt !== null && expiresAt <= context.getTime())
			.map(({ path }) => path)
		releaseUploads(context, transaction, paths)
		return paths
	})
}

export function deleteUnreferencedUploads(context: ServerContext): Promise<void> {
	const expiredUploads = context.firestore
		.collection('uploads')
		.where('expiresAt', '<=', context.getTime())
	return processInBatches(expiredUploads, async snapshots =>
		deleteUploads(context, await releaseExpiredUploads(context, snapshots))
	)
}

/** Posts, ads and colleagues' message histories remain after their author's account is deleted. */
function outlivesAccount({ path, status }: UploadRecord): boolean {
	return status === 'referenced' && !hasPurpose(path, 'credential') && !hasPurpose(path, 'avatar')
}

/** Deletes a user's uploads. Those that a remaining record uses are kept, and unlinked from the user. */
export function eraseUserUploads(context: ServerContext, userId: string): Promise<void> {
	const { firestore } = context

	return processInBatches(
		firestore.collection('uploads').where('ownerId', '==', userId),
		async snapshots => {
			const batch = firestore.batch()
			const erasedPaths: string[] = []
			for (const snapshot of snapshots) {
				const upload = snapshot.data() as UploadRecord
				if (outlivesAccount(upload)) batch.update(snapshot.ref, { ownerId: null })
				else erasedPaths.push(upload.path)
			}
			releaseUploads(context, batch, erasedPaths)
			await batch.commit()
			await deleteUploads(context, erasedPaths)
		}
	)
}
