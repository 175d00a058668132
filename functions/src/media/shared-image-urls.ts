import type { ApiInput } from '@core/api/operations'

import type { RequestContext } from '../platform/context'
import { findRecords } from '../platform/documents'
import { type UploadRecord, getUploadReference } from './upload-record'

export async function getSharedImageUrls(
	context: RequestContext,
	{ paths }: ApiInput<'getSharedImageUrls'>
): Promise<Record<string, string>> {
	const uploads = await findRecords<UploadRecord>(
		context.firestore,
		paths.map(path => getUploadReference(context, path).path)
	)
	const referencedPaths = uploads.flatMap(upload =>
		upload?.status === 'referenced' ? upload.path : []
	)
	const entries = await Promise.all(
		referencedPaths.map(
			async path => [path, await context.mediaStore.createDownloadUrl(path)] as const
		)
	)
	return Object.fromEntries(entries)
}
