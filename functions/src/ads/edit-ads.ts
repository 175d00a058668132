import { type Ad, type AdWithImageUrl, getAdPath } from '@core/ads/ad'
import type { ApiInput } from '@core/api/operations'
import type { Page } from '@core/api/page'
import { getSeoulDate } from '@core/time/seoul-date'

import { prepareUploadAttachment } from '../media/upload-attachment'
import { releaseUploads } from '../media/upload-removal'
import { appendAuditEntry } from '../moderation/audit-log'
import type { RequestContext } from '../platform/context'
import { findRecord, readPage } from '../platform/documents'

export async function listAds(
	context: RequestContext,
	{ hasEnded, cursor }: ApiInput<'listAds'>
): Promise<Page<AdWithImageUrl>> {
	const query = context.firestore
		.collection('ads')
		.where('activeTo', hasEnded ? '<' : '>=', getSeoulDate(context.getTime()))
	const page = await readPage<Ad>(query, {
		orderBy: { activeTo: hasEnded ? 'desc' : 'asc' },
		cursor
	})
	const items = await Promise.all(
		page.items.map(async ad => ({
			...ad,
			imageUrl: await context.mediaStore.createDownloadUrl(ad.imagePath)
		}))
	)
	return { ...page, items }
}

export function saveAd(
	context: RequestContext,
	{ adId, details }: ApiInput<'saveAd'>
): Promise<void> {
	const target = context.firestore.doc(getAdPath(adId))
	return context.firestore.runTransaction(async transaction => {
		const previous = await findRecord<Ad>(target, transaction)
		if (previous?.imagePath !== details.imagePath) {
			const attachImage = await prepareUploadAttachment(context, 'ad', [details.imagePath])
			attachImage(transaction)
			if (previous) releaseUploads(context, transaction, [previous.imagePath])
		}
		transaction.set(target, details satisfies Omit<Ad, 'id'>)
		appendAuditEntry(context, transaction, { action: 'saveAd', target })
	})
}

export function deleteAd(context: RequestContext, { adId }: ApiInput<'deleteAd'>): Promise<void> {
	const target = context.firestore.doc(getAdPath(adId))
	return context.firestore.runTransaction(async transaction => {
		const ad = await findRecord<Ad>(target, transaction)
		if (!ad) return
		transaction.delete(target)
		releaseUploads(context, transaction, [ad.imagePath])
		appendAuditEntry(context, transaction, { action: 'deleteAd', target })
	})
}
