import type { Transaction } from 'firebase-admin/firestore'
import { createHash, subtle } from 'node:crypto'

import type { Report, ReportSnapshot } from '@core/moderation/report'

import { REFERENCED_FIELDS, buildPendingUpload, getUploadReference } from '../media/upload-record'
import type { ServerContext } from '../platform/context'
import { findRecord } from '../platform/documents'
import { computeKeyedHash } from '../platform/keyed-hash'
import { retryOnConflict } from '../platform/retry-on-conflict'

const IV_BYTE_LENGTH = 12

/** Until its report commits, a copy is a pending upload, which the scheduled cleanup finds. */
function reserveEvidencePath(context: ServerContext, path: string): Promise<void> {
	const reference = getUploadReference(context, path)
	return retryOnConflict(async () => {
		if (!(await findRecord(reference)))
			await reference.create(buildPendingUpload(context, path, null))
	})
}

export function attachEvidence(
	context: ServerContext,
	transaction: Transaction,
	paths: string[]
): void {
	for (const path of paths) {
		transaction.set(getUploadReference(context, path), {
			path,
			ownerId: null,
			...REFERENCED_FIELDS
		})
	}
}

/** Copies the images that still exist. Reports on one target share each copy. */
export async function copyEvidenceImages(
	context: ServerContext,
	caseId: string,
	imagePaths: string[]
): Promise<string[]> {
	const evidencePaths = await Promise.all(
		imagePaths.map(async path => {
			if (!(await context.mediaStore.hasObject(path))) return null
			const evidencePath = `evidence/${computeKeyedHash(context, 'evidence', caseId, path)}`
			if (!(await context.mediaStore.hasObject(evidencePath))) {
				await reserveEvidencePath(context, evidencePath)
				await context.mediaStore.copyObject(path, evidencePath)
			}
			return evidencePath
		})
	)
	return evidencePaths.filter(path => path !== null)
}

export function getEvidencePaths(reports: Report[]): string[] {
	return [...new Set(reports.flatMap(report => report.snapshot.imagePaths))]
}

/** Resolves to null when the file is not the one that the envelope describes. */
async function decryptToDataUri(
	sealed: Uint8Array<ArrayBuffer>,
	{ key, digest }: NonNullable<ReportSnapshot['imageEncryption']>
): Promise<string | null> {
	if (createHash('sha256').update(sealed).digest('base64') !== digest) return null
	try {
		const cryptoKey = await subtle.importKey(
			'raw',
			Buffer.from(key, 'base64'),
			'AES-GCM',
			false,
			['decrypt']
		)
		const jpeg = await subtle.decrypt(
			{ name: 'AES-GCM', iv: sealed.subarray(0, IV_BYTE_LENGTH) },
			cryptoKey,
			sealed.subarray(IV_BYTE_LENGTH)
		)
		return `data:image/jpeg;base64,${Buffer.from(jpeg).toString('base64')}`
	} catch {
		return null
	}
}

/** A message's image is decrypted for each request, so that no readable copy is ever stored. */
export async function getEvidenceImageUrls(
	{ mediaStore }: ServerContext,
	{ imagePaths, imageEncryption }: ReportSnapshot
): Promise<string[]> {
	const urls = await Promise.all(
		imagePaths.map(async path =>
			imageEncryption
				? decryptToDataUri(
						new Uint8Array(await mediaStore.readObject(path)),
						imageEncryption
					)
				: mediaStore.createDownloadUrl(path)
		)
	)
	return urls.filter(url => url !== null)
}
